import { expect, it, vi } from 'vitest';

import { loadDailyUsage } from '../../src/call-budget/daily-usage.js';
import { MARKETS } from '../../src/exchanges/exchanges.js';
import { markInitialLoadComplete } from '../../src/ingestion/load-status.js';
import { backfillJob } from '../../src/jobs/backfill-job.js';
import { createEndOfDayJob } from '../../src/jobs/end-of-day-job.js';
import { createJobs } from '../../src/jobs/job-list.js';
import { createListingsJob } from '../../src/jobs/listings-job.js';
import { storeRequestedSymbols } from '../../src/requested-symbols/queries.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { FAKE_ROUTES } from '../eodhd/fake-routes.js';
import { setUpJobHarness } from '../job-harness.js';

// These writes take minutes at this scale, and do not affect the number of calls.
vi.mock('../../src/ingestion/live-quotes.js', () => ({ storeLiveQuotes: () => undefined }));
vi.mock('../../src/ingestion/profiles.js', () => ({ storeCompanyProfiles: () => undefined }));
vi.mock('../../src/quotes/maintenance.js');
vi.mock('../../src/signal-statistics/recompute.js');
vi.mock(import('../../src/ingestion/update-stocks.js'), async (importOriginal) => {
  const { updateStocks } = await importOriginal();
  return {
    recomputeQuotes: () => undefined,
    recomputeStocks: () => undefined,
    // The US quotes select the active OTC stocks.
    updateStocks: (transaction, symbols, getChanges) =>
      updateStocks(transaction, transaction.market === 'US' ? symbols : [], getChanges),
  };
});

const MARKET_CODES = MARKETS.map(({ code }) => code);
const { dependencies, server, logLines, runJobsAt } = await setUpJobHarness(
  createJobs(MARKET_CODES).filter((job) => job !== backfillJob),
);
const { database, clock } = dependencies;

/** 17,829 stocks: 11,508 on OTC venues, and 227 whose venue the provider does not know. */
const US_STOCK_COUNTS = { NASDAQ: 3700, NYSE: 2394, OTCQB: 1750, PINK: 9758, US: 227 };
/** With 65 other markets, about 80,000 stocks in all. */
const STOCK_COUNT_PER_OTHER_MARKET = 957;
/** A Thursday, on which the weekly jobs also run. */
const DAY_START_MS = Date.parse('2026-07-09T00:00:00Z');
const STEP_MS = 15 * MINUTE_MS;

/** A bulk file costs the same at any size, and a tenth of its rows still fills the active set. */
function sampleBulkRows(request) {
  if (request.route !== 'eod-bulk-last-day') {
    return undefined;
  }
  const response = FAKE_ROUTES[request.route](server.market, request);
  return { ...response, body: response.body.filter((_, index) => index % 10 === 0) };
}

async function loadPreviousDay() {
  for (const [venue, stockCount] of Object.entries(US_STOCK_COUNTS)) {
    server.market.addStocks(stockCount, 'US', venue);
  }
  for (const market of MARKET_CODES.filter((code) => code !== 'US')) {
    server.market.addStocks(STOCK_COUNT_PER_OTHER_MARKET, market);
  }
  server.setInterceptor(sampleBulkRows);
  await runJobsAt('2026-07-08T13:00:00Z', [createListingsJob('US'), createEndOfDayJob('US')]);
  await markInitialLoadComplete(database);
  await runJobsAt('2026-07-08T23:59:00Z');
  server.clearRequests();
}

/** Demands more quotes and lookups than their budgets allow. */
async function simulateAppTraffic() {
  const symbols = ['AU', 'F', 'TO'].flatMap((market) =>
    server.market
      .getStocks(market)
      .slice(0, 300)
      .map(({ code }) => `${code}.${market}`),
  );
  await storeRequestedSymbols(database, symbols, clock.now());
  const provider = dependencies.getProvider('apiLookups');
  await Promise.allSettled(
    Array.from({ length: 15 }, () => provider.fetchFundamentals('NYSE0.US')),
  );
}

it('runs a full trading day within 100,000 calls', { timeout: 600_000 }, async ({ annotate }) => {
  await loadPreviousDay();

  for (let elapsedMs = 0; elapsedMs < DAY_MS; elapsedMs += STEP_MS) {
    await runJobsAt(new Date(DAY_START_MS + elapsedMs));
    await simulateAppTraffic();
  }

  const usage = await loadDailyUsage(database, clock.now());
  await annotate(`${server.billedCallCount} calls: ${JSON.stringify(usage)}`);
  expect(logLines.filter((line) => line.includes('Job failed'))).toEqual([]);
  // 28 sweeps of the listed stocks and 1,000 active OTC stocks, and two of the 10,735 others.
  expect(usage.usSession).toBe(52_270);
  expect(server.billedCallCount).toBeLessThan(100_000);
});
