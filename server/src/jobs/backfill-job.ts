import type { Database } from '../database/client.js';
import { findSymbolsWithoutHistory } from '../ingestion/daily-bars.js';
import { isInitialLoadComplete, markInitialLoadComplete } from '../ingestion/load-status.js';
import { vacuumQuotes } from '../quotes/maintenance.js';
import { recomputeSignalStatistics } from '../signal-statistics/recompute.js';
import { MINUTE_MS } from '../time.js';
import { loadHistoryBatch } from './history-batch.js';
import { loadFailedSymbols, storeHistoryFailure } from './history-failures.js';
import { loadMarketSessionDates } from './market-sessions.js';
import type { Job, JobDependencies } from './scheduler/job.js';
import { scheduleAtInterval } from './scheduler/schedules.js';

/** A killed worker requests at most this many histories a second time. */
const BATCH_SIZE = 100;

/** What one run skips after a failure. The next run tries it again. */
interface Failures {
  symbols: Set<string>;
  markets: Set<string>;
}

interface PendingHistories {
  market: string;
  symbols: string[];
  /** True when each of `symbols` failed in an earlier run. */
  isRetry: boolean;
}

/**
 * Returns markets in table order, which starts with the US. A market qualifies once it has a
 * session, because from then on its end-of-day job leaves no gap after a fetched history.
 */
async function listAvailableMarkets(database: Database, failures: Failures): Promise<string[]> {
  const sessionDates = await loadMarketSessionDates(database);
  return [...sessionDates.keys()].filter((market) => !failures.markets.has(market));
}

async function findPendingHistories(
  database: Database,
  markets: string[],
  failures: Failures,
): Promise<PendingHistories | null> {
  const failedSymbols = await loadFailedSymbols(database);
  for (const market of markets) {
    const allSymbols = await findSymbolsWithoutHistory(database, market);
    const symbols = new Set(allSymbols.filter((symbol) => !failures.symbols.has(symbol)));
    const newSymbols = [...symbols].filter((symbol) => !failedSymbols.has(symbol));
    if (newSymbols.length > 0) {
      return { market, symbols: newSymbols, isRetry: false };
    }
    // Retries come last, or symbols that always fail would end every run before the others.
    if (symbols.size > 0) {
      return {
        market,
        symbols: [...failedSymbols].filter((symbol) => symbols.has(symbol)),
        isRetry: true,
      };
    }
  }
  return null;
}

async function completeInitialLoad(dependencies: JobDependencies): Promise<void> {
  const { database, logger } = dependencies;
  if (!(await isInitialLoadComplete(database))) {
    await vacuumQuotes(database);
    await recomputeSignalStatistics(dependencies);
    await markInitialLoadComplete(database);
    logger.info('The US market is loaded, so the API is ready');
  }
}

async function loadNextBatch(
  dependencies: JobDependencies,
  { market, symbols }: PendingHistories,
  failures: Failures,
  signal: AbortSignal,
): Promise<void> {
  const { logger } = dependencies;
  const batch = symbols.slice(0, BATCH_SIZE);
  const { errorsBySymbol, isMarketFailing } = await loadHistoryBatch(dependencies, batch, signal);
  for (const [symbol, error] of errorsBySymbol) {
    failures.symbols.add(symbol);
    logger.warn({ symbol }, error.message);
    await storeHistoryFailure(dependencies, symbol);
  }
  if (isMarketFailing) {
    failures.markets.add(market);
  } else {
    logger.info({ market, remainingCount: symbols.length - batch.length }, 'Backfill progress');
  }
}

/** Loads the history of every new listing and recently split stock. */
export const backfillJob: Job = {
  name: 'backfill',
  schedule: scheduleAtInterval(MINUTE_MS),
  async run(dependencies, { signal }) {
    const { database } = dependencies;
    const failures: Failures = { symbols: new Set(), markets: new Set() };
    for (;;) {
      const markets = await listAvailableMarkets(database, failures);
      const pendingHistories = await findPendingHistories(database, markets, failures);
      const hasNewUsSymbols = pendingHistories?.market === 'US' && !pendingHistories.isRetry;
      if (markets.includes('US') && !hasNewUsSymbols) {
        await completeInitialLoad(dependencies);
      }
      if (!pendingHistories) {
        break;
      }
      await loadNextBatch(dependencies, pendingHistories, failures, signal);
    }
    if (failures.symbols.size > 0) {
      throw new Error(`The history request failed for ${failures.symbols.size} symbols`);
    }
  },
};
