import { createWordSet } from './english-words.js';
import type { Token } from './tokenize.js';

/** How strongly the text around a token says that it is a ticker, in ascending order. */
export const EVIDENCE = { none: 0, weak: 1, strong: 2, explicit: 3 } as const;

export type Evidence = (typeof EVIDENCE)[keyof typeof EVIDENCE];

const STRONG_WORDS_BEFORE = createWordSet(
  'ticker symbol bought sold buying selling holding shorting',
);
const STRONG_WORDS_AFTER = createWordSet('stock shares calls puts warrants earnings holders gang');
const WEAK_WORDS_BEFORE = createWordSet(
  'on in into with about like buy sell hold own have some more',
);
const WEAK_WORDS_AFTER = createWordSet('is was has will up down at going just');
const LIST_CONJUNCTIONS = createWordSet('and or vs');

const LIST_SEPARATOR_PATTERN = /^\s*[,/+&|]\s*$/;
const SENTENCE_SEPARATOR_PATTERN = /[.!?\n]/;

/** Returns the index of the item before (`step` -1) or after (1) the token in a list, or null. */
function findListNeighborIndex(tokens: Token[], index: number, step: -1 | 1): number | null {
  if (LIST_CONJUNCTIONS.has(tokens[index + step]?.word ?? '')) {
    return index + 2 * step;
  }
  const separator = tokens[Math.max(index, index + step)]?.separator ?? '';
  return LIST_SEPARATOR_PATTERN.test(separator) ? index + step : null;
}

/** `tickerIndexes` holds the indexes of the tokens that are tickers whatever their context. */
export function getContextEvidence(
  tokens: Token[],
  index: number,
  tickerIndexes: ReadonlySet<number | null>,
): Evidence {
  const wordBefore = tokens[index - 1]?.word ?? '';
  const wordAfter = tokens[index + 1]?.word ?? '';
  const separatorBefore = tokens[index]?.separator ?? '';
  const isListedWithTicker =
    tickerIndexes.has(findListNeighborIndex(tokens, index, -1)) ||
    tickerIndexes.has(findListNeighborIndex(tokens, index, 1));
  if (
    isListedWithTicker ||
    STRONG_WORDS_BEFORE.has(wordBefore) ||
    STRONG_WORDS_AFTER.has(wordAfter)
  ) {
    return EVIDENCE.strong;
  }
  const startsPhrase =
    index === 0 ||
    SENTENCE_SEPARATOR_PATTERN.test(separatorBefore) ||
    /[(#]$/.test(separatorBefore);
  if (startsPhrase || WEAK_WORDS_BEFORE.has(wordBefore) || WEAK_WORDS_AFTER.has(wordAfter)) {
    return EVIDENCE.weak;
  }
  return EVIDENCE.none;
}
