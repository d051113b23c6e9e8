import { beforeEach, vi } from 'vitest';

import { candlesRoute } from '../src/candles/routes.js';
import { storeDailyBars } from '../src/ingestion/daily-bars.js';
import { storeListings } from '../src/ingestion/listings.js';
import { storeLiveQuotes } from '../src/ingestion/live-quotes.js';
import { storeSplits } from '../src/ingestion/splits.js';
import { createTestClient } from './test-client.js';
import { setUpTestDependencies } from './test-dependencies.js';

const symbol = 'TEST.US';

export function buildFlatBar(price: number) {
  return { open: price, high: price, low: price, close: price, volume: 1000 };
}

/** Takes the closes by date. */
export function buildDailyBars(closes: Record<string, number>) {
  return Object.entries(closes).map(([date, close]) => ({ date, ...buildFlatBar(close) }));
}

/** Returns a `[time, close]` pair for each candle. */
export function listCloses(candles) {
  return candles.map(({ time, close }) => [time, close]);
}

/** Before each test, lists one stock and creates GET /candles with an empty provider and cache. */
export async function setUpCandleClient() {
  const dependencies = await setUpTestDependencies();
  const provider = { fetchDailyBars: vi.fn(), fetchIntradayBars: vi.fn() };
  let client;

  beforeEach(async () => {
    provider.fetchDailyBars.mockReset().mockResolvedValue([]);
    provider.fetchIntradayBars.mockReset().mockResolvedValue([]);
    client = createTestClient([candlesRoute], { ...dependencies, marketDataProvider: provider });
    const listing = { symbol, ticker: 'TEST', exchange: 'NASDAQ', name: 'Test', currency: 'USD' };
    await storeListings(dependencies, { market: 'US', listings: [listing], isSample: false });
  });

  return {
    provider,
    requestCandles: (range, query = {}) =>
      client.get('/candles').query({ symbol, range, ...query }),
    storeCloses: (closes) =>
      storeDailyBars(dependencies, [{ symbol, bars: buildDailyBars(closes) }]),
    storeReverseSplit: (date, oldShares) =>
      storeSplits(dependencies, { from: date, to: date }, [
        { symbol, date, newShares: 1, oldShares },
      ]),
    storeLivePrice: (time, price) =>
      storeLiveQuotes(dependencies, [
        { symbol, quotedAt: new Date(time), price, ...buildFlatBar(price) },
      ]),
  };
}
