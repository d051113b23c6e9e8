import { describe, expect, it, vi } from 'vitest';

import { isInitialLoadComplete } from '../src/ingestion/load-status.js';
import { signalStatistics } from '../src/signal-statistics/tables.js';
import { buildBars, buildReverseSplit, buildTrend } from '../test/bar-builders.js';
import {
  AFTER_NEXT_SESSION,
  buildListing,
  findQuoteRow,
  NEXT_SESSION_DATE,
} from '../test/market-ingestion.js';
import { setUpTestDependencies } from '../test/test-dependencies.js';
import { loadMarkets } from './load-markets.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

const symbol = 'TEST.LSE';

function createProvider(bars = buildBars([20, 250])) {
  return {
    isSample: false,
    fetchListings: async () => [buildListing({ symbol, currency: 'GBX' })],
    fetchCompanyProfiles: async () => [
      { symbol, sector: 'Energy', industry: null, marketCap: null },
    ],
    fetchDailyBars: vi.fn(async () => bars),
    fetchEndOfDayBars: async () => [{ symbol, marketCap: null, ...bars.at(-1) }],
    fetchSplits: async () => [{ symbol, ...buildReverseSplit(10) }],
    fetchSymbolRenames: async () => [],
    fetchFxRates: async () => [{ currency: 'GBP', unitsPerUsd: 0.8 }],
    fetchHolidays: async () => [],
  };
}

function loadLondon(provider) {
  return loadMarkets(dependencies, provider, ['LSE']);
}

async function failFirstLoad(provider) {
  provider.fetchDailyBars.mockRejectedValueOnce(new Error('Provider failed'));
  await expect(loadLondon(provider)).rejects.toThrow('Provider failed');
}

describe('loadMarkets', () => {
  it('combines the profile, bars, split and FX rate into a quote', async () => {
    await loadLondon(createProvider());

    expect(await findQuoteRow(dependencies, symbol)).toMatchObject({
      sector: 'Energy',
      changePct: 25,
      priceUsd: 3.125,
    });
  });

  it('computes the signal statistics', async () => {
    const risingCloses = buildTrend(100, 1.01, 60);

    await loadLondon(createProvider(buildBars(risingCloses)));

    expect((await database.select().from(signalStatistics))[0]).toMatchObject({
      country: 'GB',
      gainRate: 1,
    });
  });

  it('leaves the initial load incomplete after a failure', async () => {
    await failFirstLoad(createProvider());

    expect(await isInitialLoadComplete(database)).toBe(false);
  });

  it('completes the initial load on the next call', async () => {
    const provider = createProvider();
    await failFirstLoad(provider);

    await loadLondon(provider);

    expect(await isInitialLoadComplete(database)).toBe(true);
  });

  it('requests no history for a market that is current', async () => {
    await loadLondon(createProvider());
    const provider = createProvider();

    await loadLondon(provider);

    expect(provider.fetchDailyBars).not.toHaveBeenCalled();
  });

  it('loads a market again once it has a new session', async () => {
    await loadLondon(createProvider());
    clock.setTime(AFTER_NEXT_SESSION);

    await loadLondon(createProvider(buildBars([20, 250, 300], NEXT_SESSION_DATE)));

    expect((await findQuoteRow(dependencies, symbol)).price).toBe(300);
  });
});
