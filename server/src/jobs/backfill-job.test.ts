import { describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { addCalls } from '../call-budget/daily-usage.js';
import { findSymbolsWithoutHistory } from '../ingestion/daily-bars.js';
import { isInitialLoadComplete } from '../ingestion/load-status.js';
import { createJobs } from './job-list.js';

const { dependencies, server, logLines, runJobsAt, loadCloses } = await setUpJobHarness(
  createJobs(['US', 'LSE']),
);
const { database } = dependencies;
const START_TIME = '2026-07-09T11:00:00Z';
const WEEKDAY_BACKFILL_BUDGET = 23_000;

function listHistoryRequests() {
  return server.getRequests('eod').map(({ subject }) => subject);
}

function failHistoryRequests(symbolPattern) {
  server.setInterceptor(({ route, subject }) =>
    route === 'eod' && symbolPattern.test(subject) ? { status: 403 } : undefined,
  );
}

function limitBackfillBudget(callCount) {
  const key = { budget: 'backfill', time: new Date(START_TIME) };
  return addCalls(database, key, WEEKDAY_BACKFILL_BUDGET - callCount);
}

describe('backfill job', () => {
  it('loads the US before other markets', async () => {
    server.market.addStock('AAA.LSE');
    server.market.addStock('ZZZ.US');

    await runJobsAt(START_TIME);

    expect(listHistoryRequests()).toEqual(['ZZZ.US', 'AAA.LSE']);
  });

  it('logs its progress after each batch', async () => {
    server.market.addStocks(250, 'US', 'NYSE');

    await runJobsAt(START_TIME);

    const records = logLines.map((line) => JSON.parse(line));
    expect(records.filter(({ msg }) => msg === 'Backfill progress')).toMatchObject([
      { market: 'US', remainingCount: 150 },
      { market: 'US', remainingCount: 50 },
      { market: 'US', remainingCount: 0 },
    ]);
  });

  it.each([
    [2, false],
    [3, true],
  ])(
    'with %i of 3 US histories, reports the initial load complete: %s',
    async (callCount, isComplete) => {
      server.market.addStocks(3, 'US', 'NYSE');
      server.market.addStocks(3, 'LSE');
      await limitBackfillBudget(callCount);

      await runJobsAt(START_TIME);

      expect(await isInitialLoadComplete(database)).toBe(isComplete);
    },
  );

  it('continues on the next quota day without repeating a request', async () => {
    server.market.addStocks(30, 'US', 'NYSE');
    await limitBackfillBudget(12);

    await runJobsAt(START_TIME);
    await runJobsAt('2026-07-10T00:00:00Z');

    expect(listHistoryRequests().sort()).toEqual([...server.market.stocksBySymbol.keys()].sort());
  });

  it('requests an unknown symbol only once', async () => {
    server.market.addStock('GONE.US');
    server.setInterceptor(({ route }) => (route === 'eod' ? { status: 404 } : undefined));

    await runJobsAt(START_TIME);
    await runJobsAt('2026-07-09T11:30:00Z');

    expect(listHistoryRequests()).toEqual(['GONE.US']);
  });

  it('completes the initial load despite one failing symbol', async () => {
    server.market.addStocks(5, 'US', 'NYSE');
    failHistoryRequests(/^NYSE0/);

    await runJobsAt(START_TIME);

    expect(await isInitialLoadComplete(database)).toBe(true);
  });

  it('loads a failed symbol in a later run', async () => {
    server.market.addStock('ZORB.US');
    failHistoryRequests(/^ZORB/);
    await runJobsAt(START_TIME);
    server.clearInterceptor();

    await runJobsAt('2026-07-09T11:01:00Z');

    expect(await loadCloses('ZORB.US')).toEqual([1.06, 1.07, 1.08]);
  });

  it('abandons a failing market for the next one', async () => {
    server.market.addStocks(200, 'US', 'NYSE');
    server.market.addStocks(3, 'LSE');
    failHistoryRequests(/\.US$/);

    await runJobsAt(START_TIME);

    expect(await findSymbolsWithoutHistory(database, 'LSE')).toEqual([]);
    expect(listHistoryRequests().length).toBeLessThan(30);
  });

  it('reaches the symbols that sort after many failing ones', async () => {
    server.market.addStocks(30, 'US', 'AMEX');
    server.market.addStock('ZORB.US');
    failHistoryRequests(/^AMEX/);
    await runJobsAt(START_TIME);

    await runJobsAt('2026-07-09T11:01:00Z');

    expect(await loadCloses('ZORB.US')).toEqual([1.06, 1.07, 1.08]);
  });

  it('completes the initial load when only symbols that failed before remain', async () => {
    server.market.addStock('AAA.US');
    server.market.addStocks(20, 'US', 'NYSE');
    failHistoryRequests(/^NYSE/);
    await runJobsAt(START_TIME);

    await runJobsAt('2026-07-09T11:01:00Z');

    expect(await isInitialLoadComplete(database)).toBe(true);
  });
});
