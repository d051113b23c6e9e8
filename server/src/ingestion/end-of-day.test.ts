import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit, SESSION_DATE } from '../../test/bar-builders.js';
import {
  AFTER_NEXT_SESSION,
  buildEndOfDayBar,
  findQuoteRow,
  ingestStocks,
  loadCloses,
  NEXT_SESSION_DATE,
} from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { storeEndOfDayBars } from './end-of-day.js';
import { loadLatestSessionDates } from './load-status.js';

const dependencies = await setUpTestDependencies();

const OTHER_NASDAQ_STOCKS = [{ symbol: 'A.US' }, { symbol: 'B.US' }];

beforeEach(async () => {
  const pinkStock = { symbol: 'P.US', exchange: 'PINK' };
  await ingestStocks(dependencies, [
    { bars: buildBars([1, 2]) },
    ...OTHER_NASDAQ_STOCKS,
    pinkStock,
  ]);
  dependencies.clock.setTime(AFTER_NEXT_SESSION);
});

function storeBars(bars) {
  return storeEndOfDayBars(dependencies, 'US', bars.map(buildEndOfDayBar));
}

async function loadSessionDate(exchange) {
  return (await loadLatestSessionDates(dependencies.database)).get(exchange);
}

describe('storeEndOfDayBars', () => {
  it('derives the quote from the new bar', async () => {
    await storeBars([{ close: 3, marketCap: 5_000_000 }]);

    expect(await findQuoteRow(dependencies)).toMatchObject({
      price: 3,
      changePct: 50,
      marketCap: 5_000_000,
      sessionDate: NEXT_SESSION_DATE,
      quotedAt: new Date('2026-07-13T20:00:00Z'),
    });
  });

  it('replaces a bar with its correction', async () => {
    await storeBars([{ close: 3 }]);

    await storeBars([{ close: 4 }]);

    expect(await loadCloses(dependencies)).toEqual([1, 2, 4]);
  });

  it('inserts the bar of a missed date in order', async () => {
    await storeBars([{ date: '2026-07-08', close: 3 }]);

    expect(await loadCloses(dependencies)).toEqual([3, 1, 2]);
  });

  it('keeps a stored bar when its correction has no positive close', async () => {
    await storeBars([{ date: SESSION_DATE, close: 0 }]);

    expect(await loadCloses(dependencies)).toEqual([1, 2]);
  });

  it('leaves the quote and its fetch time as they are when repeated', async () => {
    await storeBars([{ close: 3 }]);
    const expected = await findQuoteRow(dependencies);
    dependencies.clock.setTime('2026-07-14T10:00:00Z');

    await storeBars([{ close: 3 }]);

    expect(await findQuoteRow(dependencies)).toEqual(expected);
  });

  it.each([
    ['no bar', []],
    ['a zero-volume bar', [{ volume: 0 }]],
  ])('makes a stock with %s in the new session stale', async (_description, bars) => {
    await storeBars([...OTHER_NASDAQ_STOCKS, ...bars]);

    expect(await findQuoteRow(dependencies)).toMatchObject({
      isStale: true,
      changePct: null,
      lastTradeDate: SESSION_DATE,
    });
  });

  it.each([
    ['restated', 6.75],
    ['as traded', 2.25],
  ])('keeps the price scale on a split morning when the last bar is %s', async (_state, close) => {
    await ingestStocks(dependencies, [{ splits: [buildReverseSplit(3, '2026-07-14')] }]);
    dependencies.clock.setTime('2026-07-14T10:30:00Z');

    await storeBars([{ close }]);

    expect(await findQuoteRow(dependencies)).toMatchObject({ price: 2.25, changePct: 12.5 });
  });
});

describe("an exchange's latest session", () => {
  it('advances with a complete load', async () => {
    await storeBars(OTHER_NASDAQ_STOCKS);

    expect(await loadSessionDate('NASDAQ')).toBe(NEXT_SESSION_DATE);
  });

  it('stays while only another exchange of the market has rows', async () => {
    await storeBars(OTHER_NASDAQ_STOCKS);

    expect(await loadSessionDate('PINK')).toBe(SESSION_DATE);
  });

  it.each([
    ['an empty load', []],
    ['a truncated load', [{}]],
    ['an earlier session', OTHER_NASDAQ_STOCKS.map((stock) => ({ ...stock, date: '2026-07-09' }))],
    ['a future date', OTHER_NASDAQ_STOCKS.map((stock) => ({ ...stock, date: '2026-07-14' }))],
    [
      'one newer row',
      [{}, ...OTHER_NASDAQ_STOCKS.map((stock) => ({ ...stock, date: SESSION_DATE }))],
    ],
  ])('stays for %s', async (_description, bars) => {
    await storeBars(bars);

    expect(await loadSessionDate('NASDAQ')).toBe(SESSION_DATE);
  });

  it('advances with a small load once it is over a week old', async () => {
    dependencies.clock.setTime('2026-07-20T21:00:00Z');

    await storeBars([{ date: '2026-07-20' }]);

    expect(await loadSessionDate('NASDAQ')).toBe('2026-07-20');
  });
});
