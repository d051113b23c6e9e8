import { and, like, or, sql, type SQL } from 'drizzle-orm';

import { extractWords, getSymbolKey } from '../filter-rows/search-keys.js';
import { filterRows } from '../filter-rows/tables.js';
import type { Page, PageRequest } from '../http/pagination.js';
import { sortDescending, type QuoteReader } from '../quotes/quote-reader.js';
import type { Quote } from '../quotes/schemas.js';

/** Shorter text starts a word in too many names, so it matches only whole words, as in "3M". */
const MIN_NAME_PREFIX_LENGTH = 3;

/** Converts full-width characters and removes the `$` of a cashtag. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/^\$(?=\S)/, '');
}

function buildSymbolPrefixCondition(text: string): SQL {
  const escapedKey = getSymbolKey(text).replace(/[\\%_]/g, '\\$&');
  return like(filterRows.symbolKey, `${escapedKey}%`);
}

/** Each word is quoted, so no character of `text` acts as a tsquery operator. */
function buildNameCondition(text: string): SQL | undefined {
  const words = extractWords(text);
  const matchesPrefixes = words.join('').length >= MIN_NAME_PREFIX_LENGTH;
  const query = words.map((word) => (matchesPrefixes ? `'${word}':*` : `'${word}'`)).join(' & ');
  return words.length > 0 ? sql`${filterRows.nameWords} @@ ${query}::tsquery` : undefined;
}

function buildRelevanceOrder(text: string): SQL[] {
  const key = getSymbolKey(text);
  const rank = sql`case
    when ${filterRows.symbolKey} = ${key} then 1
    when ${filterRows.tickerKey} = ${key} and ${filterRows.country} = 'US' then 2
    when ${filterRows.tickerKey} = ${key} then 3
    when ${buildSymbolPrefixCondition(text)} then 4
    else 5
  end`;
  return [rank, sortDescending(filterRows.dollarVolume)];
}

/** Matches the start of a symbol, or the words of a name. */
export function searchQuotes(
  reader: QuoteReader,
  searchText: string,
  page: PageRequest,
): Promise<Page<Quote>> {
  const text = normalizeSearchText(searchText);
  const where = or(buildSymbolPrefixCondition(text), buildNameCondition(text));
  return reader.findPage({ where, orderBy: buildRelevanceOrder(text) }, page);
}

/** Returns the most relevant stock whose whole ticker or symbol is `searchText`. */
export async function findQuoteByTicker(
  reader: QuoteReader,
  searchText: string,
): Promise<Quote | null> {
  const text = normalizeSearchText(searchText);
  const where = and(
    buildSymbolPrefixCondition(text),
    sql`${getSymbolKey(text)} in (${filterRows.symbolKey}, ${filterRows.tickerKey})`,
  );
  const { items } = await reader.findPage(
    { where, orderBy: buildRelevanceOrder(text) },
    { limit: 1, offset: 0 },
  );
  return items[0] ?? null;
}
