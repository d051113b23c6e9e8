import { beforeEach, describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { loadDailyUsage } from '../call-budget/daily-usage.js';
import { createJobs } from './job-list.js';

const { dependencies, server, runJobsAt, loadQuote, loadCloses } = await setUpJobHarness(
  createJobs(['US', 'LSE', 'PA']),
);

describe('end-of-day job', () => {
  beforeEach(async () => {
    server.market.addStocks(4, 'US', 'NYSE');
    server.market.addStocks(1, 'US', 'PINK');
    server.market.addStocks(1, 'LSE');
    server.market.addStocks(1, 'PA');
    await runJobsAt('2026-07-07T11:00:00Z');
  });

  it("stores a market's bars three hours after its close", async () => {
    await runJobsAt('2026-07-07T18:30:00Z');

    expect(await loadQuote('PA0.PA')).toMatchObject({ sessionDate: '2026-07-07', price: 1.07 });
  });

  it('loads every session that was missed during downtime', async () => {
    await runJobsAt('2026-07-14T11:00:00Z');

    expect(await loadCloses('NYSE0.US')).toEqual([1.06, 1.07, 1.08, 1.09, 1.1, 1.13]);
  });

  it('loads the OTC bars that were still unpublished when the downtime began', async () => {
    await runJobsAt('2026-07-07T22:00:00Z');
    await runJobsAt('2026-07-09T11:00:00Z');

    expect(await loadCloses('PINK0.US')).toEqual([1.06, 1.07, 1.08]);
  });

  it('charges a long catch-up outside the US to the backfill budget', async () => {
    await runJobsAt('2026-07-14T11:00:00Z');

    const usage = await loadDailyUsage(dependencies.database, dependencies.clock.now());
    expect(usage.backfill).toBe(1000);
  });

  it('loads the other markets while one fails', async () => {
    server.setInterceptor(({ subject }) => (subject === 'LSE' ? { status: 500 } : undefined));

    await runJobsAt('2026-07-07T22:00:00Z');

    expect(await loadCloses('LSE0.LSE')).toEqual([1.06]);
    expect(await loadCloses('PA0.PA')).toEqual([1.06, 1.07]);
  });

  it('keeps the previous session current after a truncated file', async () => {
    server.setResponseBody('eod-bulk-last-day', [
      { code: 'NYSE1', date: '2026-07-07', close: 1.07 },
    ]);

    await runJobsAt('2026-07-07T22:00:00Z');

    expect(await loadQuote('NYSE0.US')).toMatchObject({
      sessionDate: '2026-07-06',
      isStale: false,
    });
  });

  it('fills in a session whose file was empty at every scheduled load', async () => {
    server.setResponseBody('eod-bulk-last-day', []);
    await runJobsAt('2026-07-08T11:00:00Z');
    server.clearInterceptor();

    await runJobsAt('2026-07-08T22:00:00Z');

    expect(await loadCloses('NYSE0.US')).toEqual([1.06, 1.07, 1.08]);
  });

  it('fills in a session whose OTC bars were missing at every scheduled load', async () => {
    await runJobsAt('2026-07-07T22:00:00Z');
    server.setResponseBody('eod-bulk-last-day', []);
    await runJobsAt('2026-07-08T11:00:00Z');
    server.clearInterceptor();

    await runJobsAt('2026-07-09T11:00:00Z');

    expect(await loadCloses('PINK0.US')).toEqual([1.06, 1.07, 1.08]);
  });
});
