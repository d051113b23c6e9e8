import { describe, expect, it } from 'vitest';

import { FakeClock } from '../../test/fake-clock.js';
import { SampleMarketProvider } from './sample-market-provider.js';

const DURING_SESSION = '2026-07-10T15:02:00Z';
const AFTER_CLOSE = '2026-07-10T21:00:00Z';
const SESSION_START = new Date('2026-07-10T13:30:00Z');
const PAST_YEAR = { from: '2025-07-10', to: '2026-07-10' };

function createProvider(time) {
  return new SampleMarketProvider(new FakeClock(time), 1000);
}

const provider = createProvider(AFTER_CLOSE);
const listings = await provider.fetchListings('US');
const symbols = listings.map((listing) => listing.symbol);
const [symbol] = symbols;

describe('daily bars', () => {
  it('are positive, with the open and close inside the range', async () => {
    const histories = await Promise.all(
      symbols.map((each) => provider.fetchDailyBars(each, PAST_YEAR)),
    );

    const invalidBars = histories
      .flat()
      .filter(
        ({ open, high, low, close }) =>
          !(low > 0 && low <= Math.min(open, close) && high >= Math.max(open, close)),
      );

    expect(invalidBars).toEqual([]);
  });

  it('are the same years later', async () => {
    const laterBars = await createProvider('2030-03-05T15:00:00Z').fetchDailyBars(
      symbol,
      PAST_YEAR,
    );

    expect(laterBars).toEqual(await provider.fetchDailyBars(symbol, PAST_YEAR));
  });

  it('do not depend on the requested range', async () => {
    const yearBars = await provider.fetchDailyBars(symbol, PAST_YEAR);

    const weekBars = await provider.fetchDailyBars(symbol, { ...PAST_YEAR, from: '2026-07-06' });

    expect(weekBars).toEqual(yearBars.slice(-5));
  });

  it('skip weekends and holidays', async () => {
    const bars = await provider.fetchDailyBars(symbol, { from: '2026-07-02', to: '2026-07-06' });

    expect(bars.map(({ date }) => date)).toEqual(['2026-07-02', '2026-07-06']);
  });

  it('end before a session that is in progress', async () => {
    const bars = await createProvider(DURING_SESSION).fetchDailyBars(symbol, PAST_YEAR);

    expect(bars.at(-1).date).toBe('2026-07-09');
  });

  it('are adjusted for some reverse splits and not for others', async () => {
    const adjustmentStates = new Set();
    for (const split of await provider.fetchSplits({ ...PAST_YEAR, from: '2026-01-01' })) {
      const bars = await provider.fetchDailyBars(split.symbol, { ...PAST_YEAR, to: split.date });
      adjustmentStates.add(bars.at(-1).open > 4 * bars.at(-2).close ? 'unadjusted' : 'adjusted');
    }

    expect(adjustmentStates).toEqual(new Set(['adjusted', 'unadjusted']));
  });

  it('reject an unknown symbol', async () => {
    await expect(provider.fetchDailyBars('UNKNOWN.US', PAST_YEAR)).rejects.toMatchObject({
      kind: 'notFound',
    });
  });
});

describe('quotes', () => {
  it('move during a session', async () => {
    const [earlierQuote] = await createProvider(DURING_SESSION).fetchQuotes([symbol]);
    const [laterQuote] = await createProvider('2026-07-10T18:00:00Z').fetchQuotes([symbol]);

    expect(laterQuote.price).not.toBe(earlierQuote.price);
    expect(laterQuote.volume).toBeGreaterThan(earlierQuote.volume);
  });

  it('equal the end-of-day bars after the close', async () => {
    const bars = await provider.fetchEndOfDayBars('US');

    const quotes = await provider.fetchQuotes(bars.map((bar) => bar.symbol));

    expect(quotes).toMatchObject(
      bars.map(({ open, high, low, close, volume }) => ({ open, high, low, price: close, volume })),
    );
  });

  it('are older than a week for some illiquid stocks', async () => {
    const quotes = await provider.fetchQuotes(symbols);

    expect(quotes.some(({ quotedAt }) => quotedAt < new Date('2026-07-01'))).toBe(true);
  });
});

describe('intraday bars', () => {
  it("add up to the session's quote", async () => {
    const liveProvider = createProvider(DURING_SESSION);

    const bars = await liveProvider.fetchIntradayBars(symbol, '5m', SESSION_START);

    expect(await liveProvider.fetchQuotes([symbol])).toMatchObject([
      {
        open: bars[0].open,
        high: Math.max(...bars.map(({ high }) => high)),
        low: Math.min(...bars.map(({ low }) => low)),
        price: bars.at(-1).close,
        volume: bars.reduce((sum, { volume }) => sum + volume, 0),
      },
    ]);
  });

  it.each([
    ['5m', 78],
    ['1h', 7],
  ])('divide a US session at %s into %i bars', async (interval, expected) => {
    expect(await provider.fetchIntradayBars(symbol, interval, SESSION_START)).toHaveLength(
      expected,
    );
  });

  it('do not exist for a grey-market stock', async () => {
    const listing = listings.find(({ exchange }) => exchange === 'GREY');

    expect(await provider.fetchIntradayBars(listing.symbol, '5m', SESSION_START)).toEqual([]);
  });
});

describe('fundamentals', () => {
  it('include every rating and stocks without coverage', async () => {
    const fundamentals = await Promise.all(symbols.map((each) => provider.fetchFundamentals(each)));

    const ratings = new Set(fundamentals.map(({ consensus }) => consensus?.rating ?? null));

    expect(ratings).toEqual(new Set(['strongBuy', 'buy', 'hold', 'sell', 'strongSell', null]));
  });
});
