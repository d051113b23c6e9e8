import {
  createWordSet,
  getFrequencyRank,
  isDictionaryWord,
  isNounOrVerb,
} from './english-words.js';
import { JARGON } from './jargon.js';
import { EVIDENCE, type Evidence } from './ticker-evidence.js';
import type { Token } from './tokenize.js';

const MAX_FUNCTION_WORD_RANK = 300;
const MAX_COMMON_WORD_RANK = 5000;
const MAX_FAMILIAR_WORD_RANK = 10_000;

const COMPANY_NAME_WORDS = createWordSet(`inc corp corporation ltd group holdings capital technology
  technologies therapeutics pharmaceuticals entertainment energy resources industries international`);

function continuesCompanyName(token: Token | undefined): boolean {
  return (
    token?.separator === ' ' && token.letterCase !== 'lower' && COMPANY_NAME_WORDS.has(token.word)
  );
}

function isUpperCaseWord(token: Token | undefined): boolean {
  return token?.letterCase === 'upper' && token.word.length > 1 && isDictionaryWord(token.word);
}

/** Returns true when the token is part of an upper-case phrase, where its case means nothing. */
function isInUpperCasePhrase(tokens: Token[], index: number): boolean {
  const nextToken = tokens[index + 1];
  return (
    (isUpperCaseWord(tokens[index - 1]) && tokens[index]?.separator.trim() === '') ||
    (isUpperCaseWord(nextToken) && nextToken?.separator.trim() === '')
  );
}

/** For an upper-case token in ordinary prose, which is a ticker, an abbreviation or emphasis. */
function getRequiredEvidenceWithCase(word: string): Evidence {
  if (word.length > 1 && getFrequencyRank(word) > MAX_COMMON_WORD_RANK) {
    return EVIDENCE.none;
  }
  return word.length > 2 && isNounOrVerb(word) ? EVIDENCE.weak : EVIDENCE.strong;
}

/** For a token whose case does not distinguish it from the words around it. */
function getRequiredEvidenceWithoutCase({ word, letterCase }: Token): Evidence {
  const rank = getFrequencyRank(word);
  if (word.length === 1 || rank <= MAX_COMMON_WORD_RANK) {
    return EVIDENCE.explicit;
  }
  if (word.length === 2 || isDictionaryWord(word)) {
    return EVIDENCE.strong;
  }
  if (letterCase === 'upper') {
    return EVIDENCE.none;
  }
  if (rank <= MAX_FAMILIAR_WORD_RANK) {
    return EVIDENCE.strong;
  }
  return Number.isFinite(rank) ? EVIDENCE.weak : EVIDENCE.none;
}

/** The more likely the token is to be ordinary language, the more evidence it needs. */
export function getRequiredEvidence(token: Token, index: number, tokens: Token[]): Evidence {
  if (token.marker !== null) {
    return EVIDENCE.none;
  }
  const isFunctionWord = getFrequencyRank(token.word) <= MAX_FUNCTION_WORD_RANK;
  if (isFunctionWord || JARGON.has(token.word) || continuesCompanyName(tokens[index + 1])) {
    return EVIDENCE.explicit;
  }
  return token.letterCase === 'upper' && !isInUpperCasePhrase(tokens, index)
    ? getRequiredEvidenceWithCase(token.word)
    : getRequiredEvidenceWithoutCase(token);
}
