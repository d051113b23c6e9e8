// Each function normalizes both a stored value and the search text, so the two always agree.

/** The length is bounded because PostgreSQL refuses a search word of 2 kB. */
const WORD_PATTERN = /[\p{Letter}\p{Number}&%_]{1,100}/gu;

/** Makes `brk.b`, `BRK/B`, `BRK B` and `BRK-B` equal, and also `0700` and `700`. */
export function getSymbolKey(text: string): string {
  return text
    .toUpperCase()
    .replace(/[./ ]/g, '-')
    .replace(/^0+(?=.)/, '');
}

/** Returns lower-case words without accents. A word never holds a quote, colon or backslash. */
export function extractWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase();
  return plainText.match(WORD_PATTERN) ?? [];
}
