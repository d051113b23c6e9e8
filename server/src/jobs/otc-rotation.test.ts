import { beforeEach, describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { storeLiveQuotes } from '../ingestion/live-quotes.js';
import { createEndOfDayJob } from './end-of-day-job.js';
import { createListingsJob } from './listings-job.js';
import { findOtcSweepSymbols } from './otc-rotation.js';

const { dependencies, server, runJobsAt } = await setUpJobHarness([
  createListingsJob('US'),
  createEndOfDayJob('US'),
]);
const SWEEPS_PER_SESSION = 28;

async function countSweeps(symbol) {
  const sweeps = await Promise.all(
    Array.from({ length: SWEEPS_PER_SESSION }, (_, index) =>
      findOtcSweepSymbols(dependencies.database, index),
    ),
  );
  return sweeps.filter((symbols) => symbols.includes(symbol)).length;
}

describe('findOtcSweepSymbols', () => {
  beforeEach(async () => {
    server.market.addStocks(1000, 'US', 'PINK');
    server.market.addStock('QUIET.US', { venue: 'PINK', volume: 10_000, livePrice: 1.62 });
    await runJobsAt('2026-07-09T15:00:00Z');
  });

  it('includes an active stock in every sweep', async () => {
    expect(await countSweeps('PINK0.US')).toBe(28);
  });

  it('includes a quiet stock twice in a session', async () => {
    expect(await countSweeps('QUIET.US')).toBe(2);
  });

  it('includes a quiet stock in every sweep once it has moved', async () => {
    const delayedQuotes = await dependencies.getProvider('usSession').fetchQuotes(['QUIET.US']);
    await storeLiveQuotes(dependencies, delayedQuotes);

    expect(await countSweeps('QUIET.US')).toBe(28);
  });
});
