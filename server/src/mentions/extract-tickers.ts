import { getRequiredEvidence } from './required-evidence.js';
import { EVIDENCE, getContextEvidence } from './ticker-evidence.js';
import { tokenizeText, type Token } from './tokenize.js';

/** Returns the spelling that `knownTickers` uses, since a share class follows a dot or a hyphen. */
function findKnownTicker(word: string, knownTickers: ReadonlySet<string>): string | undefined {
  const ticker = word.toUpperCase();
  return [ticker.replace('-', '.'), ticker.replace('.', '-')].find((spelling) =>
    knownTickers.has(spelling),
  );
}

/** A ticker that is marked as foreign once means that listing throughout the text. */
function findForeignWords(tokens: Token[]): Set<string> {
  return new Set(
    tokens.filter(({ marker }) => marker === 'foreignExchange').map(({ word }) => word),
  );
}

/** Returns each of `knownTickers` that `text` mentions, once, in order of first mention. */
export function extractTickers(text: string, knownTickers: ReadonlySet<string>): string[] {
  const tokens = tokenizeText(text);
  const foreignWords = findForeignWords(tokens);
  const candidates = tokens.flatMap((token, index) => {
    const ticker = findKnownTicker(token.word, knownTickers);
    const isForeign = foreignWords.has(token.word) && token.marker !== 'usExchange';
    if (ticker === undefined || isForeign) {
      return [];
    }
    return { ticker, index, requiredEvidence: getRequiredEvidence(token, index, tokens) };
  });
  const tickerIndexes = new Set(
    candidates
      .filter(({ requiredEvidence }) => requiredEvidence === EVIDENCE.none)
      .map(({ index }) => index),
  );
  const mentions = candidates.filter(
    ({ index, requiredEvidence }) =>
      getContextEvidence(tokens, index, tickerIndexes) >= requiredEvidence,
  );
  return [...new Set(mentions.map(({ ticker }) => ticker))];
}
