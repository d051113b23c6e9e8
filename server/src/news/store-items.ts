import { sql } from 'drizzle-orm';

import { equalsAny } from '../database/bulk-sql.js';
import type { Database } from '../database/client.js';
import { insertNewRows } from '../database/insert-new-rows.js';
import type { CoreDependencies } from '../dependencies.js';
import { CAP_TIER_LIMITS_USD } from '../filter-rows/cap-tiers.js';
import { quotes } from '../quotes/tables.js';
import { dropCopies, getTitleKey } from './deduplicate.js';
import { newsItems, type NewsItemRow } from './tables.js';

const MAX_PENNY_PRICE_USD = 5;
const MAX_TITLE_LENGTH = 300;

export type FetchedNewsItem = Omit<NewsItemRow, 'titleKey' | 'isInMainFeed'>;

/** Maps each listed one of `symbols` to whether it is a low-priced or small-cap stock. */
async function classifySymbols(
  database: Database,
  symbols: string[],
): Promise<Map<string, boolean>> {
  const rows = await database
    .select({
      symbol: quotes.symbol,
      isSmall: sql<boolean>`(${quotes.priceUsd} <= ${MAX_PENNY_PRICE_USD}
        or ${quotes.marketCap} < ${CAP_TIER_LIMITS_USD.small}) is true`,
    })
    .from(quotes)
    .where(equalsAny(quotes.symbol, symbols));
  return new Map(rows.map(({ symbol, isSmall }) => [symbol, isSmall]));
}

function createRow(
  item: FetchedNewsItem,
  isSmallBySymbol: Map<string, boolean>,
  now: Date,
): NewsItemRow {
  const title = item.title
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH);
  const symbols = [...new Set(item.symbols)];
  const smallSymbols = symbols.filter((symbol) => isSmallBySymbol.get(symbol) === true);
  const largeSymbols = symbols.filter((symbol) => isSmallBySymbol.get(symbol) === false);
  return {
    ...item,
    title,
    titleKey: getTitleKey(title),
    symbols: [...smallSymbols, ...largeSymbols],
    isInMainFeed: smallSymbols.length > 0,
    // A future date would pin the item to the top of the feed.
    publishedAt: item.publishedAt > now ? now : item.publishedAt,
  };
}

/** Stores the items that are about a listed stock and are not copies of another item. */
export async function storeNewsItems(
  { database, clock }: CoreDependencies,
  items: FetchedNewsItem[],
): Promise<void> {
  const isSmallBySymbol = await classifySymbols(
    database,
    items.flatMap(({ symbols }) => symbols),
  );
  const rows = items
    .map((item) => createRow(item, isSmallBySymbol, clock.now()))
    .filter(({ title, symbols }) => title !== '' && symbols.length > 0);
  const titleKeys = rows.map(({ titleKey }) => titleKey);
  const storedRows = await database
    .select()
    .from(newsItems)
    .where(equalsAny(newsItems.titleKey, titleKeys));
  await insertNewRows(database, newsItems, dropCopies(rows, storedRows));
}
