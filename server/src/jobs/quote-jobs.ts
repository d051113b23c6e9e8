import { and, eq, notInArray } from 'drizzle-orm';

import { groupBy, listSymbols, splitIntoBatches } from '../collections.js';
import type { Database } from '../database/client.js';
import { getMarketCode } from '../exchanges/exchanges.js';
import { loadTradingCalendar } from '../exchanges/holiday-queries.js';
import { OTC_EXCHANGE_CODES } from '../exchanges/market-table.js';
import { storeLiveQuotes } from '../ingestion/live-quotes.js';
import { listings } from '../ingestion/tables.js';
import type { MarketDataProvider } from '../providers/market-data-provider.js';
import { vacuumQuotes } from '../quotes/maintenance.js';
import { findRequestedSymbols } from '../requested-symbols/queries.js';
import { HOUR_MS } from '../time.js';
import { getListingsJobName } from './listings-job.js';
import { findActiveOtcSymbols, findOtcSweepSymbols } from './otc-rotation.js';
import type { Job, JobDependencies } from './scheduler/job.js';
import { scheduleAtInterval } from './scheduler/schedules.js';
import { findCurrentSweep, scheduleSweeps, SWEEP_INTERVAL_MS } from './sweep-schedule.js';

/** A failure loses at most this many quotes that were already billed. */
const BATCH_SIZE = 200;
const MAX_REQUEST_AGE_MS = HOUR_MS;
/** The budget accrues hourly, and this share spreads it over the hour's runs. */
const BUDGET_SHARE_PER_RUN = SWEEP_INTERVAL_MS / HOUR_MS;

/** Requests every batch, each of one market, and then throws the first failure. */
async function refreshQuotes(
  dependencies: JobDependencies,
  provider: MarketDataProvider,
  symbols: string[],
  signal: AbortSignal,
): Promise<void> {
  const batches = [...groupBy(symbols, getMarketCode).values()].flatMap((marketSymbols) =>
    splitIntoBatches(marketSymbols, BATCH_SIZE),
  );
  const errors: unknown[] = [];
  for (const batch of batches) {
    signal.throwIfAborted();
    try {
      await storeLiveQuotes(dependencies, await provider.fetchQuotes(batch));
    } catch (error) {
      errors.push(error);
    }
  }
  await vacuumQuotes(dependencies.database);
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Returns the symbols that every US sweep covers. */
async function findSweptSymbols(database: Database): Promise<Set<string>> {
  const listedStocks = await database
    .select({ symbol: listings.symbol })
    .from(listings)
    .where(and(eq(listings.market, 'US'), notInArray(listings.exchange, OTC_EXCHANGE_CODES)));
  return new Set([...listSymbols(listedStocks), ...(await findActiveOtcSymbols(database))]);
}

// The quote jobs are not retried: a repeated run would spend the calls of a later sweep.

export const usListedQuotesJob: Job = {
  name: 'quotes:us-listed',
  schedule: scheduleSweeps('US'),
  prerequisites: [getListingsJobName('US')],
  isRetried: false,
  async run(dependencies) {
    const delayedQuotes = await dependencies.getProvider('usSession').fetchUsListedQuotes();
    await storeLiveQuotes(dependencies, delayedQuotes);
    await vacuumQuotes(dependencies.database);
  },
};

export const usOtcQuotesJob: Job = {
  name: 'quotes:us-otc',
  schedule: scheduleSweeps('US'),
  prerequisites: [getListingsJobName('US')],
  isRetried: false,
  async run(dependencies, { signal }) {
    const { database, clock } = dependencies;
    const sweep = findCurrentSweep('US', clock.now(), await loadTradingCalendar(database));
    if (sweep) {
      const symbols = await findOtcSweepSymbols(database, sweep.index);
      await refreshQuotes(dependencies, dependencies.getProvider('usSession'), symbols, signal);
    }
  },
};

export const requestedQuotesJob: Job = {
  name: 'quotes:requested',
  schedule: scheduleAtInterval(SWEEP_INTERVAL_MS),
  isRetried: false,
  async run(dependencies, { signal }) {
    const { database, clock } = dependencies;
    const now = clock.now();
    const calendar = await loadTradingCalendar(database);
    const sweptSymbols = await findSweptSymbols(database);
    const availableCalls = await dependencies.getAvailableCalls('requestedQuotes');
    const since = new Date(now.getTime() - MAX_REQUEST_AGE_MS);
    const symbols = (await findRequestedSymbols(database, since))
      .filter((symbol) => !sweptSymbols.has(symbol))
      .filter((symbol) => findCurrentSweep(getMarketCode(symbol), now, calendar) !== null)
      .slice(0, Math.floor(availableCalls * BUDGET_SHARE_PER_RUN));
    await refreshQuotes(dependencies, dependencies.getProvider('requestedQuotes'), symbols, signal);
  },
};
