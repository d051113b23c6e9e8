import { describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { storeRequestedSymbols } from '../requested-symbols/queries.js';
import { createEndOfDayJob } from './end-of-day-job.js';
import { createListingsJob } from './listings-job.js';
import { requestedQuotesJob, usListedQuotesJob, usOtcQuotesJob } from './quote-jobs.js';

const { dependencies, server, runJobsAt, loadQuote } = await setUpJobHarness(
  ['US', 'LSE', 'PA'].flatMap((market) => [createListingsJob(market), createEndOfDayJob(market)]),
);
const BEFORE_OPEN = '2026-07-09T11:00:00Z';
const FIRST_SWEEP_TIME = '2026-07-09T13:50:00Z';

/** Returns the symbols that `job` requests. */
async function runQuoteJob(job, time) {
  server.clearRequests();
  await runJobsAt(time, [job]);
  return server.requests.flatMap(({ subject, query }) => [subject, ...(query.s?.split(',') ?? [])]);
}

async function requestSymbolsAt(symbols, time) {
  await runJobsAt(BEFORE_OPEN);
  await storeRequestedSymbols(dependencies.database, symbols, new Date(time));
}

describe('US listed quotes job', () => {
  it('stores the delayed price with its own time', async () => {
    server.market.addStock('ZORB.US', { livePrice: 1.62 });
    await runJobsAt(BEFORE_OPEN);

    await runQuoteJob(usListedQuotesJob, FIRST_SWEEP_TIME);

    expect(await loadQuote('ZORB.US')).toMatchObject({
      price: 1.62,
      previousClose: 1.08,
      quotedAt: new Date('2026-07-09T13:35:00Z'),
    });
  });
});

describe('US OTC quotes job', () => {
  it('keeps the batches that arrived before a failure', async () => {
    server.market.addStocks(250, 'US', 'PINK');
    server.market.addStock('BUSY.US', { venue: 'PINK', volume: 9_000_000, livePrice: 1.62 });
    await runJobsAt(BEFORE_OPEN);
    server.setInterceptor(() => (server.requests.length > 10 ? { status: 500 } : undefined));

    await runQuoteJob(usOtcQuotesJob, FIRST_SWEEP_TIME);

    expect(await loadQuote('BUSY.US')).toMatchObject({ price: 1.62 });
  });
});

describe('requested quotes job', () => {
  it('refreshes a requested stock while its market is open', async () => {
    server.market.addStock('ZORB.LSE', { livePrice: 1.5 });
    await requestSymbolsAt(['ZORB.LSE'], '2026-07-09T13:50:00Z');

    await runQuoteJob(requestedQuotesJob, '2026-07-09T14:00:00Z');

    expect(await loadQuote('ZORB.LSE')).toMatchObject({ price: 1.5 });
  });

  it.each([
    ['whose market is closed', 'ZORB.LSE', '17:50', '18:00'],
    ['that was last requested over an hour ago', 'ZORB.LSE', '12:50', '14:00'],
    ['that every sweep covers', 'ZORB.US', '13:50', '14:00'],
  ])('skips a stock %s', async (_description, symbol, requestTime, runTime) => {
    server.market.addStock(symbol);
    await requestSymbolsAt([symbol], `2026-07-09T${requestTime}Z`);

    expect(await runQuoteJob(requestedQuotesJob, `2026-07-09T${runTime}Z`)).toEqual([]);
  });

  it('spends a quarter of the accrued budget in one run', async () => {
    server.market.addStocks(1000, 'LSE');
    await requestSymbolsAt([...server.market.stocksBySymbol.keys()], BEFORE_OPEN);

    expect(await runQuoteJob(requestedQuotesJob, BEFORE_OPEN)).toHaveLength(750);
  });

  it('refreshes the other markets while one is refused', async () => {
    server.market.addStock('AAA.LSE');
    server.market.addStock('ZORB.PA', { livePrice: 1.5 });
    await requestSymbolsAt(['AAA.LSE', 'ZORB.PA'], '2026-07-09T13:50:00Z');
    server.setInterceptor(({ subject }) => (subject === 'AAA.LSE' ? { status: 403 } : undefined));

    await runQuoteJob(requestedQuotesJob, '2026-07-09T14:00:00Z');

    expect(await loadQuote('ZORB.PA')).toMatchObject({ price: 1.5 });
  });
});
