import { and, like, or, sql, type SQL } from 'drizzle-orm';

import type { Page, PageRequest } from '../http/pagination.js';
import { sortDescending, type QuoteReader } from '../quotes/quote-reader.js';
import type { Quote } from '../quotes/schemas.js';
import { quotes } from '../quotes/tables.js';
import { buildSymbolKey, buildWordPrefixQuery, buildWordQuery } from './search-keys.js';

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
  const escapedText = text.replace(/[\\%_]/g, '\\$&');
  return like(quotes.symbolKey, sql`${buildSymbolKey(escapedText)} || '%'`);
}

function buildNameCondition(text: string): SQL {
  const query =
    text.length >= MIN_NAME_PREFIX_LENGTH ? buildWordPrefixQuery(text) : buildWordQuery(text);
  return sql`${quotes.nameWords} @@ ${query}`;
}

function buildRelevanceOrder(text: string): SQL[] {
  const key = buildSymbolKey(text);
  const rank = sql`case
    when ${quotes.symbolKey} = ${key} then 1
    when ${quotes.tickerKey} = ${key} and ${quotes.country} = 'US' then 2
    when ${quotes.tickerKey} = ${key} then 3
    when ${buildSymbolPrefixCondition(text)} then 4
    else 5
  end`;
  return [rank, sortDescending(quotes.dollarVolume)];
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
    sql`${buildSymbolKey(text)} in (${quotes.symbolKey}, ${quotes.tickerKey})`,
  );
  const { items } = await reader.findPage(
    { where, orderBy: buildRelevanceOrder(text) },
    { limit: 1, offset: 0 },
  );
  return items[0] ?? null;
}
