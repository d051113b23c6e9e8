import { eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { DailyBar } from '../providers/market-data-provider.js';
import { decodeBars } from './bar-encoding.js';
import { equalsAny } from './bulk-sql.js';
import { groupBy, listSymbols } from './collections.js';
import { removeDuplicateSplits, type SplitRecord } from './split-records.js';
import { repairSplits } from './split-repair.js';
import { listings, liveQuotes, priceHistories, splits } from './tables.js';

export type LiveQuote = typeof liveQuotes.$inferSelect;

export interface PriceHistory {
  symbol: string;
  /** Closed sessions only, before split repair. */
  bars: DailyBar[];
  isBackfilled: boolean;
}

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
    history: {
      symbol: listing.symbol,
      bars: history ? decodeBars(history.bars) : [],
      isBackfilled: history?.isBackfilled ?? false,
    },
    liveQuote,
    splits: removeDuplicateSplits(
      (splitsBySymbol.get(listing.symbol) ?? []).map(({ symbol, ...split }) => split),
    ),
  }));
}

/** Returns the live quote, unless a traded daily bar of its session or a later one replaces it. */
export function findCurrentLiveQuote({ liveQuote, history }: StoredStock): LiveQuote | null {
  const lastBar = history.bars.at(-1);
  if (liveQuote === null || lastBar === undefined) {
    return liveQuote;
  }
  const isCurrent =
    liveQuote.sessionDate === lastBar.date
      ? lastBar.volume === 0
      : liveQuote.sessionDate > lastBar.date;
  return isCurrent ? liveQuote : null;
}

function convertToBar({ sessionDate, price, open, high, low, volume }: LiveQuote): DailyBar {
  const prices = [price, open, high, low].filter((value) => value !== null);
  return {
    date: sessionDate,
    open: open ?? price,
    high: Math.max(...prices),
    low: Math.min(...prices),
    close: price,
    volume,
  };
}

/** Returns the split-repaired bars, with the current live quote as the last one. */
export function buildRepairedBars(stock: StoredStock): DailyBar[] {
  const liveQuote = findCurrentLiveQuote(stock);
  if (liveQuote === null) {
    return repairSplits(stock.history.bars, stock.splits);
  }
  const earlierBars = stock.history.bars.filter(({ date }) => date !== liveQuote.sessionDate);
  return repairSplits([...earlierBars, convertToBar(liveQuote)], stock.splits);
}

/** Returns the bars that the stock's quote is derived from, or none for an unknown symbol. */
export async function loadDailyBars(database: NodePgDatabase, symbol: string): Promise<DailyBar[]> {
  const [stock] = await loadStocks(database, [symbol]);
  return stock ? buildRepairedBars(stock) : [];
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
