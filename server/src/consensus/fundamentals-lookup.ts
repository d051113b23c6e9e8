import { createFetchCache } from '../cache/fetch-cache.js';
import type { Clock } from '../clock.js';
import type { CoreDependencies } from '../dependencies.js';
import {
  NO_FUNDAMENTALS,
  type Fundamentals,
  type MarketDataProvider,
} from '../providers/market-data-provider.js';
import { replaceNotFound } from '../providers/not-found.js';
import { DAY_MS } from '../time.js';

const MAX_CACHED_SYMBOL_COUNT = 20_000;

/** Pass only a listed symbol, because the provider bills an unknown one too. */
type FundamentalsLookup = (symbol: string) => Promise<Fundamentals>;

export interface FundamentalsDependencies extends CoreDependencies {
  lookUpFundamentals: FundamentalsLookup;
}

/** Create one per process, so that the consensus and the float share one provider request. */
export function createFundamentalsLookup(
  provider: MarketDataProvider,
  clock: Clock,
): FundamentalsLookup {
  const fetchCached = createFetchCache<Fundamentals>({
    clock,
    maxEntryCount: MAX_CACHED_SYMBOL_COUNT,
    ttlMs: DAY_MS,
  });
  return (symbol) =>
    fetchCached(symbol, () => replaceNotFound(provider.fetchFundamentals(symbol), NO_FUNDAMENTALS));
}
