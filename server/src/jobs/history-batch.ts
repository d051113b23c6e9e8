import pLimit from 'p-limit';

import { getHistoryRange, storeDailyBars, type FetchedHistory } from '../ingestion/daily-bars.js';
import { replaceNotFound } from '../providers/not-found.js';
import { ACCOUNT_ERROR_KINDS, ProviderError } from '../providers/provider-error.js';
import type { JobDependencies } from './scheduler/job.js';

const CONCURRENT_REQUEST_COUNT = 5;
/** This many failures in a row indicate a fault of the market, not of single symbols. */
const MAX_CONSECUTIVE_FAILURES = 20;

interface BatchResult {
  errorsBySymbol: Map<string, ProviderError>;
  /** True when the batch was abandoned after too many failures in a row. */
  isMarketFailing: boolean;
}

/**
 * Fetches and stores the histories of `symbols`. On an account error or an abort, it stores the
 * histories that have arrived and then rejects.
 */
export async function loadHistoryBatch(
  dependencies: JobDependencies,
  symbols: string[],
  signal: AbortSignal,
): Promise<BatchResult> {
  const provider = dependencies.getProvider('backfill');
  const range = getHistoryRange(dependencies.clock.now());
  const histories: FetchedHistory[] = [];
  const result: BatchResult = { errorsBySymbol: new Map(), isMarketFailing: false };
  const fatalErrors: unknown[] = [];
  let consecutiveFailureCount = 0;

  async function fetchHistory(symbol: string): Promise<void> {
    if (signal.aborted || fatalErrors.length > 0 || result.isMarketFailing) {
      return;
    }
    try {
      // The provider bills an unknown symbol. An empty history keeps it from being requested again.
      const bars = await replaceNotFound(provider.fetchDailyBars(symbol, range), []);
      histories.push({ symbol, bars });
      consecutiveFailureCount = 0;
    } catch (error) {
      if (error instanceof ProviderError && !ACCOUNT_ERROR_KINDS.includes(error.kind)) {
        result.errorsBySymbol.set(symbol, error);
        consecutiveFailureCount += 1;
        result.isMarketFailing ||= consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES;
      } else {
        fatalErrors.push(error);
      }
    }
  }

  const limitConcurrency = pLimit(CONCURRENT_REQUEST_COUNT);
  await Promise.all(symbols.map((symbol) => limitConcurrency(fetchHistory, symbol)));
  await storeDailyBars(dependencies, histories);
  signal.throwIfAborted();
  if (fatalErrors.length > 0) {
    throw fatalErrors[0];
  }
  return result;
}
