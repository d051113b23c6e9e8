import { beforeEach, describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { loadTradingCalendar } from '../exchanges/holiday-queries.js';
import { createJobs } from './job-list.js';

const { dependencies, server, runJobsAt, loadQuote } = await setUpJobHarness(createJobs(['LSE']));

describe('reference data jobs', () => {
  beforeEach(async () => {
    server.market.addStock('ZORB.LSE', { basePrice: 249.92 });
    await runJobsAt('2026-07-09T06:00:00Z');
  });

  it('convert a price in pence to US dollars', async () => {
    expect(await loadQuote('ZORB.LSE')).toMatchObject({ price: 250, priceUsd: 3.125 });
  });

  it('store the sector and industry', async () => {
    expect(await loadQuote('ZORB.LSE')).toMatchObject({
      sector: 'Healthcare',
      industry: 'Biotechnology',
    });
  });

  it('store the holidays', async () => {
    const calendar = await loadTradingCalendar(dependencies.database);

    expect(calendar.isTradingDay('LSE', '2026-11-26')).toBe(false);
  });

  it.each([
    ['half of an emoji', 'Mining \ud83d'],
    ['8,000 characters', Array.from({ length: 2000 }, (_, index) => 1000 + index * 4).join('')],
  ])('store the sector of a stock whose industry has %s', async (_description, industry) => {
    const row = { code: 'ZORB', exchange: 'LSE', adjusted_close: 250, sector: 'Energy', industry };
    server.setResponseBody('screener', { data: [row] });

    await runJobsAt('2026-07-16T06:00:00Z');

    expect((await loadQuote('ZORB.LSE')).sector).toBe('Energy');
  });
});
