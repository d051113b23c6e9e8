import { describe, expect, it } from 'vitest';

import { findSymbolsWithoutHistory } from '../../src/ingestion/daily-bars.js';
import { createEndOfDayJob } from '../../src/jobs/end-of-day-job.js';
import { createListingsJob } from '../../src/jobs/listings-job.js';
import { POLL_OPTIONS, PROCESS_TEST_OPTIONS, startEntryProcess } from '../entry-process.js';
import { setUpJobHarness } from '../job-harness.js';
import { DEFAULT_TEST_TIME } from '../test-dependencies.js';

const { dependencies, databaseUrl, server, runJobsAt, loadCloses } = await setUpJobHarness([
  createListingsJob('US'),
  createEndOfDayJob('US'),
]);
const SYMBOLS = Array.from({ length: 250 }, (_, index) => `Z${index}.US`);

function startWorker() {
  return startEntryProcess('worker', { DATABASE_URL: databaseUrl, ...server.getEnvironment() });
}

/** Kills a worker halfway through its second batch of 100 histories. */
async function killWorkerDuringBackfill() {
  SYMBOLS.forEach((symbol) => server.market.addStock(symbol));
  await runJobsAt(DEFAULT_TEST_TIME);
  const isPastKillPoint = () => server.getRequests('eod').length > 150;
  server.setInterceptor(() => (isPastKillPoint() ? 'hang' : undefined));
  const worker = startWorker();
  await expect.poll(isPastKillPoint, POLL_OPTIONS).toBe(true);
  await worker.sendSignal('SIGKILL');
  server.clearInterceptor();
}

async function finishBackfill() {
  const worker = startWorker();
  await worker.waitForLog('The US market is loaded, so the API is ready');
}

describe('a worker that is killed during the backfill', PROCESS_TEST_OPTIONS, () => {
  it('is resumed with no missing or duplicate bar', async () => {
    await killWorkerDuringBackfill();

    await finishBackfill();

    for (const symbol of SYMBOLS) {
      expect(await loadCloses(symbol)).toEqual([1.06, 1.07, 1.08, 1.09, 1.1]);
    }
  });

  it('is resumed without a second request for a stored history', async () => {
    await killWorkerDuringBackfill();
    const pendingSymbols = await findSymbolsWithoutHistory(dependencies.database, 'US');

    await finishBackfill();

    const requests = server.getRequests('eod');
    expect(pendingSymbols).toHaveLength(150);
    expect(requests.filter(({ subject }) => !pendingSymbols.includes(subject))).toHaveLength(100);
  });
});
