import { beforeEach, describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { listings } from '../ingestion/tables.js';
import { createJobs } from './job-list.js';

const { dependencies, server, runJobsAt, loadQuote, loadCloses } = await setUpJobHarness(
  createJobs(['US', 'LSE']),
);
const WEDNESDAY_MORNING = '2026-07-08T11:00:00Z';
const THURSDAY_MORNING = '2026-07-09T11:00:00Z';

describe('listings job', () => {
  beforeEach(async () => {
    server.market.addStocks(10, 'US', 'NYSE');
    await runJobsAt(WEDNESDAY_MORNING);
    server.clearRequests();
  });

  it('adds a new listing with its history', async () => {
    server.market.addStock('NEW.US');

    await runJobsAt(THURSDAY_MORNING);

    expect(await loadCloses('NEW.US')).toEqual([1.06, 1.07, 1.08]);
  });

  it('removes a stock that the provider reports as delisted', async () => {
    server.market.stocksBySymbol.delete('NYSE3.US');
    server.market.delistedCodes.push('NYSE3');

    await runJobsAt(THURSDAY_MORNING);

    expect(await loadQuote('NYSE3.US')).toBeUndefined();
  });

  it('keeps a listed stock that reuses a delisted ticker', async () => {
    server.market.stocksBySymbol.delete('NYSE3.US');
    server.market.delistedCodes.push('NYSE3', 'NYSE4');

    await runJobsAt(THURSDAY_MORNING);

    expect(await loadQuote('NYSE4.US')).toBeDefined();
  });

  it.each([9, 6, 1])('keeps all 10 stocks when the list is truncated to %i', async (rowCount) => {
    server.market.stocksBySymbol.clear();
    server.market.addStocks(rowCount, 'US', 'NYSE');

    await runJobsAt(THURSDAY_MORNING);

    expect(await dependencies.database.$count(listings)).toBe(10);
  });

  it('keeps the history of a renamed stock while the provider has none under the new symbol', async () => {
    server.market.stocksBySymbol.delete('NYSE3.US');
    server.market.addStock('NEW.US', { venue: 'NYSE', basePrice: 1.003 });
    server.market.renames.push({ oldSymbol: 'NYSE3.US', newSymbol: 'NEW.US', date: '2026-07-09' });
    server.setResponseBody('eod', []);

    await runJobsAt(THURSDAY_MORNING);

    expect(await loadCloses('NEW.US')).toEqual([1.063, 1.073, 1.083]);
  });

  it('fills in the sessions that were loaded before a rename was known', async () => {
    server.market.stocksBySymbol.delete('NYSE0.US');
    server.market.addStock('NEW.US', { venue: 'NYSE' });
    server.market.renames.push({ oldSymbol: 'NYSE0.US', newSymbol: 'NEW.US', date: '2026-07-08' });
    await runJobsAt('2026-07-09T10:30:00Z');

    await runJobsAt(THURSDAY_MORNING);

    expect(await loadCloses('NEW.US')).toEqual([1.06, 1.07, 1.08]);
  });

  it('removes the old symbol when a rename is published late', async () => {
    server.market.stocksBySymbol.delete('NYSE3.US');
    server.market.addStock('NEW.US');
    await runJobsAt(THURSDAY_MORNING);
    server.market.renames.push({ oldSymbol: 'NYSE3.US', newSymbol: 'NEW.US', date: '2026-07-09' });

    await runJobsAt('2026-07-10T11:00:00Z');

    expect(await loadQuote('NYSE3.US')).toBeUndefined();
  });

  it('requests no bulk file for a market that the provider lacks', async () => {
    await runJobsAt(THURSDAY_MORNING);

    const markets = server.getRequests('eod-bulk-last-day').map(({ subject }) => subject);
    expect(new Set(markets)).toEqual(new Set(['US']));
  });

  it('adds a listing beside a row whose code has half of an emoji', async () => {
    server.market.addStock('BAD\ud83d.US');
    server.market.addStock('NEW.US');

    await runJobsAt(THURSDAY_MORNING);

    expect(await loadQuote('NEW.US')).toMatchObject({ price: 1.08 });
  });
});
