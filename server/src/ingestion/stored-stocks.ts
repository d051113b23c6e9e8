import { eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { groupBy, listSymbols } from '../collections.js';
import { equalsAny } from '../database/bulk-sql.js';
import { removeDuplicateSplits, type SplitRecord } from './split-records.js';
import { listings, liveQuotes, priceHistories, splits } from './tables.js';

/** Bounds the number of price histories that are in memory at once. */
export const STOCKS_PER_BATCH = 250;

export type LiveQuote = typeof liveQuotes.$inferSelect;

/** Its bars stay encoded until they are used, so that few exist as objects at once. */
export type PriceHistory = typeof priceHistories.$inferSelect;

/** Everything that the provider has sent about one stock. */
export interface StoredStock {
  listing: typeof listings.$inferSelect;
  history: PriceHistory;
  liveQuote: LiveQuote | null;
  /** In date order, scheduled splits included. */
  splits: SplitRecord[];
}

/** Leaves out the symbols that have no listing. */
export async function loadStocks(
  database: NodePgDatabase,
  symbols: string[],
): Promise<StoredStock[]> {
  const rows = await database
    .select({ listing: listings, history: priceHistories, liveQuote: liveQuotes })
    .from(listings)
    .leftJoin(priceHistories, eq(priceHistories.symbol, listings.symbol))
    .leftJoin(liveQuotes, eq(liveQuotes.symbol, listings.symbol))
    .where(equalsAny(listings.symbol, symbols));
  const splitRows = await database
    .select()
    .from(splits)
    .where(equalsAny(splits.symbol, symbols))
    .orderBy(splits.date);
  const splitsBySymbol = groupBy(splitRows, ({ symbol }) => symbol);
  return rows.map(({ listing, history, liveQuote }) => ({
    listing,
    history: history ?? { symbol: listing.symbol, bars: Buffer.alloc(0), isBackfilled: false },
    liveQuote,
    splits: removeDuplicateSplits(
      (splitsBySymbol.get(listing.symbol) ?? []).map(({ symbol, ...split }) => split),
    ),
  }));
}

export async function loadMarketSymbols(
  database: NodePgDatabase,
  market: string,
): Promise<string[]> {
  const rows = await database
    .select({ symbol: listings.symbol })
    .from(listings)
    .where(eq(listings.market, market));
  return listSymbols(rows);
}
