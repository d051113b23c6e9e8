import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';

import { addCalls, loadDailyUsage } from '../../src/call-budget/daily-usage.js';
import { MARKETS } from '../../src/exchanges/exchanges.js';
import { createEndOfDayJob } from '../../src/jobs/end-of-day-job.js';
import { createJobs } from '../../src/jobs/job-list.js';
import { createListingsJob } from '../../src/jobs/listings-job.js';
import { migrateJobQueue } from '../../src/jobs/scheduler/job-queue.js';
import { jobStates } from '../../src/jobs/scheduler/tables.js';
import { POLL_OPTIONS, PROCESS_TEST_OPTIONS, startEntryProcess } from '../entry-process.js';
import { setUpJobHarness } from '../job-harness.js';

const { dependencies, databaseUrl, server, runJobsAt } = await setUpJobHarness([
  createListingsJob('US'),
  createEndOfDayJob('US'),
]);
const { database, clock, logger } = dependencies;

/** During the US session. By this hour, 8,000 calls of the API's budget have accrued. */
const TEST_TIME = '2026-07-10T15:00:00Z';
const MARKET_CODES = MARKETS.map(({ code }) => code);

function startProcessPair(entryName) {
  const environment = {
    ...server.getEnvironment(),
    TEST_TIME,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    VISION_BASE_URL: server.getEnvironment().EODHD_BASE_URL,
    VISION_MODEL: 'unused',
  };
  return [startEntryProcess(entryName, environment), startEntryProcess(entryName, environment)];
}

function startApiPair() {
  return Promise.all(
    startProcessPair('main').map(async (api) => {
      const { port } = await api.waitForLog('API listening');
      return supertest(`http://127.0.0.1:${port}`);
    }),
  );
}

async function loadUsListings() {
  server.market.addStocks(150, 'US', 'NYSE');
  await runJobsAt(TEST_TIME);
}

/** Returns the workers once every job has run. */
async function runWorkerPair() {
  MARKET_CODES.forEach((market) => server.market.addStocks(1, market));
  await loadUsListings();
  const workers = startProcessPair('worker');
  await Promise.all(workers.map((worker) => worker.waitForLog('Worker started')));
  const jobCount = createJobs(MARKET_CODES).length;
  await expect.poll(async () => database.$count(jobStates), POLL_OPTIONS).toBe(jobCount);
  return workers;
}

beforeAll(() => migrateJobQueue(databaseUrl, logger));

describe('two workers and two API processes on one database', PROCESS_TEST_OPTIONS, () => {
  it('send each provider request once, and count it once', async () => {
    const workers = await runWorkerPair();
    await Promise.all(workers.map((worker) => worker.sendSignal('SIGTERM')));

    const usage = await loadDailyUsage(database, clock.now());
    const uniqueRequests = new Set(server.requests.map((request) => JSON.stringify(request)));
    expect(server.requests).toHaveLength(uniqueRequests.size);
    expect(Object.values(usage).reduce((sum, count) => sum + count)).toBe(server.billedCallCount);
  });

  it('serve the same quotes', async () => {
    const [clients] = await Promise.all([startApiPair(), runWorkerPair()]);

    const [first, second] = await Promise.all(
      clients.map((client) => client.get('/quotes?symbols=NYSE0.US,LSE0.LSE')),
    );

    expect(first.body.items).toMatchObject([{ price: 1.1 }, { price: 1.09 }]);
    expect(second.body).toEqual(first.body);
  });

  it('share one budget for on-demand lookups', async () => {
    await loadUsListings();
    await addCalls(database, { budget: 'apiLookups', time: clock.now() }, 7900);
    const clients = await startApiPair();

    await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        clients[index % 2].get(`/consensus?symbol=NYSE${index}.US`),
      ),
    );

    expect(server.getRequests('fundamentals')).toHaveLength(10);
  });
});
