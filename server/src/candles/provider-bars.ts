import { createFetchCache } from '../cache/fetch-cache.js';
import type { CoreDependencies } from '../dependencies.js';
import { normalizeBars } from '../ingestion/normalize-bars.js';
import type {
  DailyBar,
  IntradayBar,
  IntradayInterval,
  MarketDataProvider,
} from '../providers/market-data-provider.js';
import { replaceNotFound } from '../providers/not-found.js';
import { ProviderError } from '../providers/provider-error.js';
import type { QuoteRow } from '../quotes/tables.js';
import { addDays, DAY_MS, MINUTE_MS } from '../time.js';

/** An entry holds up to 1,500 bars. */
const MAX_CACHED_SERIES_COUNT = 200;
/** Five years, and half a year for the indicators to warm up. */
const LONG_HISTORY_DAY_COUNT = 2010;
/** The range, the indicators' warm-up, and a margin for weekends and holidays. */
const INTRADAY_DAY_COUNTS: Record<IntradayInterval, number> = { '5m': 7, '1h': 35 };

export interface CandleDependencies extends CoreDependencies {
  marketDataProvider: MarketDataProvider;
}

/** Bars that are not stored. They are normalized, and empty when the provider fails. */
export interface ProviderBars {
  fetchLongHistory: (quote: QuoteRow) => Promise<DailyBar[]>;
  fetchIntradayBars: (quote: QuoteRow, interval: IntradayInterval) => Promise<IntradayBar[]>;
}

/** ISO times sort as dates do, so the rules for daily bars apply unchanged. */
function normalizeIntradayBars(bars: IntradayBar[]): IntradayBar[] {
  const datedBars = bars.map(({ startTime, ...bar }) => ({
    ...bar,
    date: startTime.toISOString(),
  }));
  return normalizeBars(datedBars).map(({ date, ...bar }) => ({
    ...bar,
    startTime: new Date(date),
  }));
}

export function createProviderBars({
  marketDataProvider: provider,
  clock,
  logger,
}: CandleDependencies): ProviderBars {
  function createBarCache<Bar>(
    ttlMs: number,
  ): (key: string, fetchBars: () => Promise<Bar[]>) => Promise<Bar[]> {
    const fetchCached = createFetchCache<Bar[]>({
      clock,
      ttlMs,
      maxEntryCount: MAX_CACHED_SERIES_COUNT,
    });
    return async (key, fetchBars) => {
      try {
        return await fetchCached(key, () => replaceNotFound(fetchBars(), []));
      } catch (error) {
        if (!(error instanceof ProviderError)) {
          throw error;
        }
        logger.warn({ kind: error.kind }, 'Candle request failed; serving stored bars');
        return [];
      }
    };
  }

  const fetchCachedDailyBars = createBarCache<DailyBar>(DAY_MS);
  const fetchCachedIntradayBars = createBarCache<IntradayBar>(5 * MINUTE_MS);

  return {
    fetchLongHistory: ({ symbol, sessionDate }) =>
      fetchCachedDailyBars(symbol, async () => {
        const range = { from: addDays(sessionDate, -LONG_HISTORY_DAY_COUNT), to: sessionDate };
        return normalizeBars(await provider.fetchDailyBars(symbol, range));
      }),
    fetchIntradayBars: ({ symbol, sessionDate }, interval) =>
      fetchCachedIntradayBars(`${interval} ${symbol}`, async () => {
        const from = new Date(addDays(sessionDate, -INTRADAY_DAY_COUNTS[interval]));
        return normalizeIntradayBars(await provider.fetchIntradayBars(symbol, interval, from));
      }),
  };
}
