import { and, between, eq } from 'drizzle-orm';

import { listSymbols } from '../collections.js';
import type { Database } from '../database/client.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import { getHistoryRange, resetHistories } from '../ingestion/daily-bars.js';
import { runMarketTransactions } from '../ingestion/market-transaction.js';
import { storeSplits } from '../ingestion/splits.js';
import { splits } from '../ingestion/tables.js';
import { recomputeQuotes } from '../ingestion/update-stocks.js';
import { quotes } from '../quotes/tables.js';
import { addDays } from '../time.js';
import type { Job } from './scheduler/job.js';
import { scheduleDaily } from './scheduler/schedules.js';

/** Puts a split on record before its market opens, in whichever time zone that is. */
const LOOKAHEAD_DAY_COUNT = 7;
/** The provider may publish or correct a split some days after it takes effect. */
const LOOKBACK_DAY_COUNT = 30;

/** Such a gap is usually a split that the provider applies to its history but does not list. */
function findUnverifiedGapStocks(database: Database): Promise<{ symbol: string }[]> {
  return database
    .select({ symbol: quotes.symbol })
    .from(quotes)
    .where(and(eq(quotes.hasUnverifiedGap, true), eq(quotes.isStale, false)));
}

export const splitsJob: Job = {
  name: 'splits',
  schedule: scheduleDaily('US', '08:30'),
  async run(dependencies, { lastSuccessAt }) {
    const { database, clock } = dependencies;
    const now = clock.now();
    const today = getMarketDate('US', now);
    const lastRunDate = lastSuccessAt
      ? getMarketDate('US', lastSuccessAt)
      : getHistoryRange(now).from;
    const range = {
      from: addDays(lastRunDate, -LOOKBACK_DAY_COUNT),
      to: addDays(today, LOOKAHEAD_DAY_COUNT),
    };
    const fetchedSplits = await dependencies.getProvider('scheduled').fetchSplits(range);
    await storeSplits(dependencies, range, fetchedSplits);

    // A history is fetched on the split's date and again on the next, by when the provider has
    // restated it.
    const splitStocks = await database
      .select({ symbol: splits.symbol })
      .from(splits)
      .where(between(splits.date, lastRunDate, today));
    const stocks = [...splitStocks, ...(await findUnverifiedGapStocks(database))];
    await runMarketTransactions(dependencies, stocks, async (transaction, marketStocks) => {
      await resetHistories(transaction.database, listSymbols(marketStocks));
      await recomputeQuotes(transaction, listSymbols(marketStocks));
    });
  },
};
