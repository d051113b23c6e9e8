export interface Token {
  /** The token in lower case, without a leading `$` or `#` and without an ending such as `'s`. */
  word: string;
  letterCase: 'upper' | 'title' | 'lower';
  /** How the author marked the token as a symbol: with `$`, or with an exchange. */
  marker: 'cashtag' | 'usExchange' | 'foreignExchange' | null;
  /** The text between the previous token and this one. */
  separator: string;
}

const NON_PROSE_PATTERNS = [
  /(?:https?:\/\/|www\.)[^\s\])]+/gi,
  /(?<![\w-])[\w-]+\.(?:com|org|net|gov|io)\b\S*/gi,
  /\b[ru]\/[\w-]+/g, // Subreddit and user references.
  /&(?:amp;)?#?\w+;/g, // HTML entities.
];

const FOREIGN_EXCHANGES = 'tsx[.-]?v|tsx|tse|cse|cnsx|cve|neo|lse|lon|aim|asx|fse|fra|fwb|etr|hkex';
const FOREIGN_SUFFIXES = 'to|v|vn|cn|ne|l|ax|f|de|hk|ol|st';

const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<dollarSign>\$)?`,
    String.raw`(?<word>[\p{sc=Latin}\d]+(?:[.-][abc]\b)?)`, // With a share class, as in BRK.B.
    String.raw`(?<foreignSuffix>(?:\.(?:${FOREIGN_SUFFIXES})|[.:-](?:ca|${FOREIGN_EXCHANGES}))\b)?`,
    String.raw`(?:['’]\p{sc=Latin}+)?`,
  ].join(''),
  'giu',
);

/** The ending of a plural abbreviation, as in `EVs`. */
const PLURAL_ENDING_PATTERN = /(?<=[A-Z]{2})s$/;

const US_PREFIX_PATTERN = /\b(?:nasdaq|nyse|amex|arca|otc|pink)[a-z]{0,8}(?: american)?\s?:\s*$/i;
const FOREIGN_PREFIX_PATTERN = new RegExp(String.raw`\b(?:${FOREIGN_EXCHANGES})\s?:\s*$`, 'i');
const MAX_PREFIX_LENGTH = 20;

function getLetterCase(text: string): Token['letterCase'] {
  if (text === text.toLowerCase()) {
    return 'lower';
  }
  return text === text.toUpperCase() ? 'upper' : 'title';
}

function getMarker({ input, index, groups }: RegExpExecArray): Token['marker'] {
  const prefix = input.slice(Math.max(0, index - MAX_PREFIX_LENGTH), index);
  if (groups?.foreignSuffix !== undefined || FOREIGN_PREFIX_PATTERN.test(prefix)) {
    return 'foreignExchange';
  }
  if (US_PREFIX_PATTERN.test(prefix)) {
    return 'usExchange';
  }
  return groups?.dollarSign === undefined ? null : 'cashtag';
}

/** Splits Reddit Markdown into words, leaving out links and references. */
export function tokenizeText(text: string): Token[] {
  const prose = NON_PROSE_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), text);
  const tokens: Token[] = [];
  let previousEndIndex = 0;
  for (const match of prose.matchAll(TOKEN_PATTERN)) {
    const word = (match.groups?.word ?? '').replace(PLURAL_ENDING_PATTERN, '');
    tokens.push({
      word: word.toLowerCase(),
      letterCase: getLetterCase(word),
      marker: getMarker(match),
      separator: prose.slice(previousEndIndex, match.index),
    });
    previousEndIndex = match.index + match[0].length;
  }
  return tokens;
}
