import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { indexBySymbol, listSymbols } from '../collections.js';
import { equalsAny } from '../database/bulk-sql.js';
import type { CoreDependencies } from '../dependencies.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import type { DailyBar, DateRange } from '../providers/market-data-provider.js';
import { addDays, formatUtcDate } from '../time.js';
import { decodeBars } from './bar-encoding.js';
import { selectClosedBars } from './market-context.js';
import { runMarketTransactions, type MarketTransaction } from './market-transaction.js';
import { mergeBars } from './merge-bars.js';
import { normalizeBars } from './normalize-bars.js';
import { convertToStoredScale } from './split-repair.js';
import type { StoredStock } from './stored-stocks.js';
import { listings, priceHistories } from './tables.js';
import { isTruncated } from './truncation.js';
import { updateStocks } from './update-stocks.js';

/** Holds at least 300 sessions in every market. */
const HISTORY_DAY_COUNT = 480;

export interface FetchedHistory {
  symbol: string;
  bars: DailyBar[];
}

/** Returns the dates to request. It ends a day after the UTC date, which eastern markets reach. */
export function getHistoryRange(now: Date): DateRange {
  const today = formatUtcDate(now);
  return { from: addDays(today, -HISTORY_DAY_COUNT), to: addDays(today, 1) };
}

export async function findSymbolsWithoutHistory(
  database: NodePgDatabase,
  market: string,
): Promise<string[]> {
  const rows = await database
    .select({ symbol: listings.symbol })
    .from(listings)
    .leftJoin(priceHistories, eq(priceHistories.symbol, listings.symbol))
    .where(and(eq(listings.market, market), sql`${priceHistories.isBackfilled} is not true`))
    .orderBy(listings.symbol);
  return listSymbols(rows);
}

/** Makes `findSymbolsWithoutHistory` return `symbols` again. Their stored bars stay in use. */
export async function resetHistories(database: NodePgDatabase, symbols: string[]): Promise<void> {
  await database
    .update(priceHistories)
    .set({ isBackfilled: false })
    .where(equalsAny(priceHistories.symbol, symbols));
}

function replaceBars(
  { history, splits }: StoredStock,
  fetchedBars: DailyBar[],
  today: string,
): Buffer {
  const storedBars = decodeBars(history.bars);
  const lastBar = fetchedBars.at(-1);
  if (lastBar === undefined || isTruncated(fetchedBars.length, storedBars.length)) {
    return history.bars;
  }
  // A quote lists a split from its first session on. A price restated earlier would fire alerts.
  const hasPendingSplit = splits.some(({ date }) => date > lastBar.date && date <= today);
  const lastStoredBar = storedBars.at(-1);
  if (hasPendingSplit && lastStoredBar) {
    return mergeBars(storedBars, [convertToStoredScale(lastStoredBar, storedBars, splits, today)]);
  }
  const laterBars = storedBars.filter(({ date }) => date > lastBar.date);
  return mergeBars(laterBars, fetchedBars);
}

/**
 * Replaces each stock's bars up to the last fetched date, because the provider may have rescaled
 * them. A history that is empty, is truncated or ends before an effective split only counts as
 * fetched, and the stored bars stay.
 */
export async function replaceHistories(
  transaction: MarketTransaction,
  histories: FetchedHistory[],
): Promise<void> {
  const historiesBySymbol = indexBySymbol(histories);
  const today = getMarketDate(transaction.market, transaction.now);
  await updateStocks(transaction, listSymbols(histories), (stock) => {
    const fetchedBars = historiesBySymbol.get(stock.listing.symbol)?.bars ?? [];
    const bars = replaceBars(
      stock,
      normalizeBars(selectClosedBars(fetchedBars, transaction)),
      today,
    );
    return { history: { ...stock.history, bars, isBackfilled: true } };
  });
}

/** Runs `replaceHistories` for stocks of any markets, in one transaction per market. */
export async function storeDailyBars(
  dependencies: CoreDependencies,
  histories: FetchedHistory[],
): Promise<void> {
  await runMarketTransactions(dependencies, histories, replaceHistories);
}
