import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars, SESSION_DATE } from '../../test/bar-builders.js';
import {
  AFTER_NEXT_SESSION,
  buildDelayedQuote,
  buildEndOfDayBar,
  DURING_NEXT_SESSION,
  findQuoteRow,
  ingestStocks,
  loadCloses,
  NEXT_SESSION_DATE,
} from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { storeEndOfDayBars } from './end-of-day.js';
import { storeLiveQuotes } from './live-quotes.js';
import { loadLatestSessionDates } from './load-status.js';

const dependencies = await setUpTestDependencies();

beforeEach(async () => {
  await ingestStocks(dependencies, [{ bars: buildBars([1, 2]) }]);
  dependencies.clock.setTime(DURING_NEXT_SESSION);
});

function storeQuote(fields) {
  return storeLiveQuotes(dependencies, [buildDelayedQuote(fields)]);
}

function storeClosingBar(fields) {
  dependencies.clock.setTime(AFTER_NEXT_SESSION);
  return storeEndOfDayBars(dependencies, 'US', [buildEndOfDayBar(fields)]);
}

describe('storeLiveQuotes', () => {
  it('measures the live price against the last close', async () => {
    await storeQuote({ price: 3 });

    expect(await findQuoteRow(dependencies)).toMatchObject({
      changePct: 50,
      sessionDate: NEXT_SESSION_DATE,
      quotedAt: new Date(DURING_NEXT_SESSION),
    });
  });

  it("makes the session's latest quote the last bar", async () => {
    await storeQuote({ price: 3, quotedAt: '2026-07-13T14:00:00Z' });

    await storeQuote({ price: 4 });

    expect(await loadCloses(dependencies)).toEqual([1, 2, 4]);
  });

  it("does not advance the exchange's latest session", async () => {
    await storeQuote({ price: 3 });

    expect((await loadLatestSessionDates(dependencies.database)).get('NASDAQ')).toBe(SESSION_DATE);
  });

  it.each([
    ['a price of 0', { price: 0 }],
    ['a price that is not a number', { price: NaN }],
    ['no volume', { volume: 0 }],
    ['an older time', { quotedAt: '2026-07-13T14:00:00Z' }],
    ['a time in the future', { quotedAt: '2026-07-14T15:00:00Z' }],
  ])('keeps the previous quote after a refresh with %s', async (_description, fields) => {
    await storeQuote({ price: 0.12 });

    await storeQuote({ price: 5, ...fields });

    expect((await findQuoteRow(dependencies)).price).toBe(0.12);
  });

  it('takes a quote from before the open for the previous session', async () => {
    await storeQuote({ price: 2, quotedAt: '2026-07-13T12:00:00Z' });

    expect(await findQuoteRow(dependencies)).toMatchObject({
      sessionDate: SESSION_DATE,
      changePct: 100,
    });
  });

  it('reports an open of 0 as unknown', async () => {
    await storeQuote({ open: 0 });

    expect(await findQuoteRow(dependencies)).toMatchObject({
      open: null,
      gapPct: null,
      dayRangePct: null,
    });
  });

  it('widens the day range to include the price', async () => {
    await storeQuote({ price: 3, open: 2, high: 2.5, low: 2 });

    expect((await findQuoteRow(dependencies)).dayHigh).toBe(3);
  });

  it("is replaced by the session's closing bar", async () => {
    await storeQuote({ price: 3 });

    await storeClosingBar({ close: 4 });

    expect(await loadCloses(dependencies)).toEqual([1, 2, 4]);
  });

  it('is not replaced by a closing bar without volume', async () => {
    await storeQuote({ price: 3 });

    await storeClosingBar({ close: 2, volume: 0 });

    expect(await loadCloses(dependencies)).toEqual([1, 2, 3]);
  });

  it("measures the next session against this session's quote while its bar is missing", async () => {
    await storeQuote({ price: 4 });
    dependencies.clock.setTime('2026-07-14T15:00:00Z');

    await storeQuote({ price: 3, quotedAt: '2026-07-14T15:00:00Z' });

    expect((await findQuoteRow(dependencies)).changePct).toBe(-25);
  });
});
