import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit, repeatValue } from '../../test/bar-builders.js';
import {
  buildDelayedQuote,
  DURING_NEXT_SESSION,
  ingestStocks,
  loadCloses,
  NEXT_SESSION_DATE,
  TEST_SYMBOL,
} from '../../test/market-ingestion.js';
import { getSymbols } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { moversRoute } from '../movers/routes.js';
import { moverKindSchema } from '../movers/schemas.js';
import { quotesRoute } from '../quotes/routes.js';
import { screenerRoute } from '../screener/routes.js';
import { storeFxRates } from './fx-rates.js';
import { storeLiveQuotes } from './live-quotes.js';

const dependencies = await setUpTestDependencies();

const MOVER_KINDS = moverKindSchema.options;

function createClient() {
  return createTestClient([quotesRoute, moversRoute, screenerRoute], dependencies);
}

async function fetchQuote(symbol = TEST_SYMBOL) {
  const response = await createClient().get('/quotes').query({ symbols: symbol });
  return response.body.items[0];
}

/** Returns the movers lists that hold TEST_SYMBOL. */
async function findMoverKinds() {
  const client = createClient();
  const responses = await Promise.all(
    MOVER_KINDS.map((kind) => client.get('/movers').query({ kind })),
  );
  return MOVER_KINDS.filter((_, index) => getSymbols(responses[index]).includes(TEST_SYMBOL));
}

async function screenSymbols(filter) {
  return getSymbols(await createClient().post('/screener').send(filter));
}

describe('close 0.02, a 1-for-100 split overnight, live price 1.80', () => {
  beforeEach(async () => {
    const bars = buildBars(repeatValue({ close: 0.02, high: 0.04, low: 0.01 }, 20));
    await ingestStocks(dependencies, [
      { bars, splits: [buildReverseSplit(100, NEXT_SESSION_DATE)] },
    ]);
    dependencies.clock.setTime(DURING_NEXT_SESSION);
    await storeLiveQuotes(dependencies, [buildDelayedQuote({ price: 1.8 })]);
  });

  it('is a loser at -10%', async () => {
    expect((await fetchQuote()).changePct).toBeCloseTo(-10, 9);
    expect(await findMoverKinds()).toContain('losers');
  });

  it('has a rescaled 52-week range and average volume', async () => {
    expect(await fetchQuote()).toMatchObject({ high52: 4, low52: 1, avgVolume20: 1000 });
  });
});

describe('close 0.50, open 2.00, no split on record', () => {
  function ingestGap(volume) {
    return ingestStocks(dependencies, [
      { bars: buildBars([...repeatValue(0.5, 20), { close: 2, volume }]) },
    ]);
  }

  it('is a gainer at +300% on 40 times the average volume', async () => {
    await ingestGap(4_000_000);

    expect((await fetchQuote()).changePct).toBe(300);
    expect(await findMoverKinds()).toContain('gainers');
  });

  it('is unverified and in no movers list on average volume', async () => {
    await ingestGap(100_000);

    expect(await fetchQuote()).toMatchObject({ changePct: null, hasUnverifiedGap: true });
    expect(await findMoverKinds()).toEqual([]);
  });

  it.each([100_000, 4_000_000])('leaves the history untouched at volume %d', async (volume) => {
    await ingestGap(volume);

    expect(await loadCloses(dependencies)).toEqual([...repeatValue(0.5, 20), 2]);
  });
});

describe('currencies', () => {
  it('passes 250 GBX through a maximum price of $5', async () => {
    await storeFxRates(dependencies, [{ currency: 'GBP', unitsPerUsd: 0.8 }]);
    await ingestStocks(dependencies, [
      { symbol: 'BA.LSE', currency: 'GBX', bars: buildBars([250]) },
    ]);

    expect(await screenSymbols({ maxPrice: 5 })).toEqual(['BA.LSE']);
  });

  it('puts a cap of 60 billion KRW at 1,500 per USD in the nano tier', async () => {
    await storeFxRates(dependencies, [{ currency: 'KRW', unitsPerUsd: 1500 }]);
    await ingestStocks(dependencies, [{ symbol: '001.KO', currency: 'KRW', marketCap: 60e9 }]);

    expect(await screenSymbols({ capTiers: ['nano'] })).toEqual(['001.KO']);
  });
});

describe('inactive stocks', () => {
  it('keeps a +80% trade of three weeks ago out of the movers, with its date', async () => {
    await ingestStocks(dependencies, [
      { bars: buildBars([1, 1.8], '2026-06-19') },
      { symbol: 'ACTIVE.US' },
    ]);

    expect(await findMoverKinds()).toEqual([]);
    expect(await fetchQuote()).toMatchObject({ changePct: null, sessionDate: '2026-06-19' });
  });

  it('gives 15 closes of 0.0001 no RSI, overbought state or 52-week extreme', async () => {
    await ingestStocks(dependencies, [{ bars: buildBars(repeatValue(0.0001, 15)) }]);

    const kinds = await findMoverKinds();

    expect((await fetchQuote()).rsi14).toBeNull();
    expect(kinds.filter((kind) => ['overbought', 'newHighs', 'newLows'].includes(kind))).toEqual(
      [],
    );
  });
});

describe('provider values', () => {
  it.each([
    [6_200_000_000, 6_200_000_000],
    [1250.5, 1251],
  ])('serves a volume of %d as %d', async (volume, expected) => {
    await ingestStocks(dependencies, [{ bars: buildBars([{ close: 1, volume }]) }]);

    expect((await fetchQuote()).volume).toBe(expected);
  });

  it.each(['NA', 'NAN', 'TRUE', 'NULL', 'M&M', `O'"\\{X}`])(
    'keeps the ticker %s as text',
    async (ticker) => {
      await ingestStocks(dependencies, [{ symbol: `${ticker}.US` }]);

      expect((await fetchQuote(`${ticker}.US`)).ticker).toBe(ticker);
    },
  );

  it('keeps one ticker in two markets apart', async () => {
    await ingestStocks(dependencies, [
      { symbol: 'BA.US', bars: buildBars([1]) },
      { symbol: 'BA.LSE', bars: buildBars([2]) },
    ]);

    expect(await fetchQuote('BA.US')).toMatchObject({ exchange: 'NASDAQ', price: 1 });
    expect(await fetchQuote('BA.LSE')).toMatchObject({ exchange: 'LSE', price: 2 });
  });
});
