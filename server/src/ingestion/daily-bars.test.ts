import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit, repeatValue } from '../../test/bar-builders.js';
import {
  buildEndOfDayBar,
  buildListing,
  DURING_NEXT_SESSION,
  findQuoteRow,
  ingestStocks,
  loadCloses,
  NEXT_SESSION_DATE,
  TEST_SYMBOL,
} from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { findSymbolsWithoutHistory, resetHistories, storeDailyBars } from './daily-bars.js';
import { storeEndOfDayBars } from './end-of-day.js';
import { storeListings } from './listings.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

beforeEach(() =>
  storeListings(dependencies, { market: 'US', listings: [buildListing()], isSample: false }),
);

function storeBars(bars, symbol = TEST_SYMBOL) {
  return storeDailyBars(dependencies, [{ symbol, bars }]);
}

describe('storeDailyBars', () => {
  it('replaces the earlier bars, which the provider may have rescaled', async () => {
    await storeBars(buildBars([1, 2, 3]));

    await storeBars(buildBars([20, 30]));

    expect(await loadCloses(dependencies)).toEqual([20, 30]);
  });

  it('keeps the stored bars after the last fetched date', async () => {
    await storeBars(buildBars([1, 2, 3]));

    await storeBars(buildBars([4, 5], '2026-07-09'));

    expect(await loadCloses(dependencies)).toEqual([4, 5, 3]);
  });

  it.each([
    ['an empty', []],
    ['a truncated', [9]],
  ])('keeps the stored bars for %s history', async (_description, closes) => {
    await storeBars(buildBars([1, 2, 3]));

    await storeBars(buildBars(closes));

    expect(await loadCloses(dependencies)).toEqual([1, 2, 3]);
  });

  it("keeps the stored price scale until a split's first session has a bar", async () => {
    const splits = [buildReverseSplit(10, NEXT_SESSION_DATE)];
    await ingestStocks(dependencies, [{ bars: buildBars([1, 2]), splits }]);
    clock.setTime(DURING_NEXT_SESSION);

    await storeBars(buildBars([10, 20]));

    expect(await loadCloses(dependencies)).toEqual([1, 2]);
  });

  it('scales back a last bar that was restated before its split was on record', async () => {
    const splits = [buildReverseSplit(10, NEXT_SESSION_DATE)];
    await ingestStocks(dependencies, [{ bars: buildBars([2, 20]), splits }]);
    clock.setTime(DURING_NEXT_SESSION);

    await storeBars(buildBars([20, 20]));

    expect(await loadCloses(dependencies)).toEqual([2, 2]);
  });

  it('drops the bar of a session in progress', async () => {
    clock.setTime(DURING_NEXT_SESSION);

    await storeBars(buildBars([1, 2], NEXT_SESSION_DATE));

    expect(await loadCloses(dependencies)).toEqual([1]);
  });

  it('keeps the latest 400 bars', async () => {
    await storeBars(buildBars([1, ...repeatValue(2, 400)]));

    expect(await loadCloses(dependencies)).toEqual(repeatValue(2, 400));
  });

  it.each(['UNLISTED.US', 'TEST.NOWHERE'])('ignores the unknown symbol %s', async (symbol) => {
    await storeBars(buildBars([1]), symbol);

    expect(await findQuoteRow(dependencies, symbol)).toBeUndefined();
  });

  it("leaves the stock stale until its exchange's session is complete", async () => {
    await storeBars(buildBars([1, 2]));

    expect(await findQuoteRow(dependencies)).toMatchObject({ price: 2, isStale: true });
  });
});

describe('findSymbolsWithoutHistory', () => {
  it('lists a new listing', async () => {
    expect(await findSymbolsWithoutHistory(database, 'US')).toEqual([TEST_SYMBOL]);
  });

  it('lists a stock that has only an end-of-day bar', async () => {
    await storeEndOfDayBars(dependencies, 'US', [buildEndOfDayBar({ date: '2026-07-10' })]);

    expect(await findSymbolsWithoutHistory(database, 'US')).toEqual([TEST_SYMBOL]);
  });

  it('omits a stock for which the provider has no bars', async () => {
    await storeBars([]);

    expect(await findSymbolsWithoutHistory(database, 'US')).toEqual([]);
  });

  it('lists a stock again after resetHistories', async () => {
    await storeBars(buildBars([1]));

    await resetHistories(database, [TEST_SYMBOL]);

    expect(await findSymbolsWithoutHistory(database, 'US')).toEqual([TEST_SYMBOL]);
  });
});
