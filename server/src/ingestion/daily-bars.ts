import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { CoreDependencies } from '../dependencies.js';
import { addDays } from '../exchanges/local-time.js';
import type { DailyBar, DateRange } from '../providers/market-data-provider.js';
import { decodeBars } from './bar-encoding.js';
import { equalsAny } from './bulk-sql.js';
import { indexBySymbol, listSymbols } from './collections.js';
import { createClosedSessionFilter } from './market-context.js';
import { runMarketTransactions } from './market-transaction.js';
import { mergeBars } from './merge-bars.js';
import { normalizeBars } from './normalize-bars.js';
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
  const today = now.toISOString().slice(0, 10);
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

function replaceBars(encodedBars: Buffer, fetchedBars: DailyBar[]): Buffer {
  const storedBars = decodeBars(encodedBars);
  const lastBar = fetchedBars.at(-1);
  if (lastBar === undefined || isTruncated(fetchedBars.length, storedBars.length)) {
    return encodedBars;
  }
  const laterBars = storedBars.filter(({ date }) => date > lastBar.date);
  return mergeBars(laterBars, fetchedBars);
}

/**
 * Replaces each stock's bars up to the last fetched date, because the provider may have rescaled
 * them. An empty or truncated history keeps the stored bars, and only counts as fetched.
 */
export async function storeDailyBars(
  dependencies: CoreDependencies,
  histories: FetchedHistory[],
): Promise<void> {
  const historiesBySymbol = indexBySymbol(histories);
  await runMarketTransactions(dependencies, histories, async (transaction, marketHistories) => {
    const isClosedSession = createClosedSessionFilter(transaction);
    await updateStocks(transaction, listSymbols(marketHistories), ({ history }) => {
      const fetchedBars = historiesBySymbol.get(history.symbol)?.bars ?? [];
      const bars = replaceBars(history.bars, normalizeBars(fetchedBars.filter(isClosedSession)));
      return { history: { ...history, bars, isBackfilled: true } };
    });
  });
}
