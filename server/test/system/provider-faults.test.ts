import { beforeEach, expect, it } from 'vitest';

import { marketHolidays } from '../../src/exchanges/tables.js';
import {
  exchangeSessions,
  fxRates,
  listings,
  liveQuotes,
  priceHistories,
  splits,
} from '../../src/ingestion/tables.js';
import { createJobs } from '../../src/jobs/job-list.js';
import { newsItems } from '../../src/news/tables.js';
import { quotes } from '../../src/quotes/tables.js';
import { DAY_MS } from '../../src/time.js';
import { FAKE_API_TOKEN } from '../eodhd/fake-eodhd-server.js';
import { PROVIDER_FAULTS } from '../eodhd/provider-faults.js';
import { setUpJobHarness } from '../job-harness.js';

const { dependencies, server, logLines, runJobsAt, loadCloses } = await setUpJobHarness(
  createJobs(['US', 'LSE']),
);

const MARKET_TABLES = [
  listings,
  priceHistories,
  liveQuotes,
  quotes,
  splits,
  fxRates,
  exchangeSessions,
  marketHolidays,
  newsItems,
];
const FAULTS = [...PROVIDER_FAULTS, { name: 'list without rows', response: { body: [] } }];
/** Every job is due at this time, including the weekly ones. */
const FAULT_TIME = '2026-07-09T15:00:00Z';

function loadMarketRows() {
  return Promise.all(
    MARKET_TABLES.map(async (table) => new Set(await dependencies.database.select().from(table))),
  );
}

beforeEach(async () => {
  server.market.addStock('ZORB.US');
  server.market.addStock('QUUX.US', { venue: 'PINK' });
  server.market.addStock('ZORB.LSE');
  server.market.splits.push({ symbol: 'ZORB.US', date: '2026-07-14', newShares: 1, oldShares: 9 });
  await runJobsAt('2026-07-08T15:00:00Z');
  server.clearRequests();
});

it('starts with rows in every market table', async () => {
  expect((await loadMarketRows()).map(({ size }) => size)).not.toContain(0);
});

it.each(FAULTS)('leaves the stored data unchanged after a $name', async ({ response }) => {
  const expectedRows = await loadMarketRows();
  server.setInterceptor(() => response);

  await runJobsAt(FAULT_TIME);

  expect(await loadMarketRows()).toEqual(expectedRows);
});

it('logs the failures without the credential', async () => {
  for (const [dayIndex, { response }] of FAULTS.entries()) {
    server.setInterceptor(() => response);
    await runJobsAt(new Date(Date.parse(FAULT_TIME) + dayIndex * DAY_MS));
  }

  expect(logLines.join('')).toContain('responded with status 401');
  expect(logLines.join('')).not.toContain(FAKE_API_TOKEN);
});

it.each([401, 402, 403, 502])('catches up after a day of status %i', async (status) => {
  server.setInterceptor(() => ({ status }));
  await runJobsAt(FAULT_TIME);
  server.clearInterceptor();

  await runJobsAt('2026-07-10T11:00:00Z');

  expect(await loadCloses('ZORB.US')).toEqual([1.06, 1.07, 1.08, 1.09]);
});

it('sends no further request on the day of a 402', async () => {
  server.setInterceptor(() => ({ status: 402 }));

  await runJobsAt(FAULT_TIME);
  await runJobsAt('2026-07-09T23:59:00Z');

  expect(server.requests).toHaveLength(1);
});
