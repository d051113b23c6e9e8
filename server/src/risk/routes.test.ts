import { describe, expect, it, vi } from 'vitest';

import { buildBars, buildReverseSplit, repeatValue } from '../../test/bar-builders.js';
import { findQuoteRow, ingestStocks, TEST_SYMBOL } from '../../test/market-ingestion.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { storeHolidays } from '../exchanges/holiday-queries.js';
import { ProviderError } from '../providers/provider-error.js';
import { riskRoute } from './routes.js';

const dependencies = await setUpTestDependencies();

const RISKY_STOCK = {
  exchange: 'PINK',
  bars: buildBars([0.5, ...repeatValue(0.005, 21)]),
  splits: [buildReverseSplit(20, '2026-01-05')],
};

function requestRisk(lookUpFundamentals = async () => ({ floatShares: null })) {
  const client = createTestClient([riskRoute], { ...dependencies, lookUpFundamentals });
  return client.get('/risk').query({ symbol: TEST_SYMBOL });
}

async function fetchFlagCodes() {
  return (await requestRisk()).body.flags.map(({ code }) => code);
}

describe('GET /risk', () => {
  it('returns the grade and each flag with its evidence', async () => {
    await ingestStocks(dependencies, [RISKY_STOCK]);

    expect((await requestRisk()).body).toMatchObject({
      liquidityGrade: 'low',
      medianDollarVolume: 500,
      flags: [
        { code: 'lowLiquidity', medianDollarVolume: 500 },
        { code: 'recentReverseSplit', date: '2026-01-05', newShares: 1, oldShares: 20 },
        { code: 'subPennyPrice', priceUsd: 0.005 },
        { code: 'limitedDisclosure', exchange: 'PINK' },
        { code: 'deepDrawdown', drawdownPct: 99, high52: 0.5 },
      ],
    });
  });

  it("agrees with the quote's grade and flag codes", async () => {
    await ingestStocks(dependencies, [RISKY_STOCK]);

    expect(await findQuoteRow(dependencies)).toMatchObject({
      liquidityGrade: 'low',
      riskFlags: await fetchFlagCodes(),
    });
  });

  it.each([
    ['belowMinimumBid', buildBars(repeatValue(0.9, 30))],
    ['unverifiedPriceGap', buildBars([...repeatValue(2, 20), 8])],
    ['noRecentTrades', buildBars([2], '2026-07-03')],
  ])('raises %s from the stored bars', async (code, bars) => {
    await ingestStocks(dependencies, [{ bars }, { symbol: 'ACTIVE.US' }]);

    expect(await fetchFlagCodes()).toContain(code);
  });

  it('does not count a holiday as a session without trades', async () => {
    await storeHolidays(dependencies.database, 'US', [
      { date: '2026-07-06', earlyCloseTime: null },
    ]);
    await ingestStocks(dependencies, [
      { bars: buildBars([2], '2026-07-03') },
      { symbol: 'ACTIVE.US' },
    ]);

    expect(await fetchFlagCodes()).toEqual([]);
  });

  it.each([
    ['too little history', { bars: buildBars(repeatValue({ close: 2, volume: 1 }, 20)) }],
    ['no FX rate', { currency: 'EUR', bars: buildBars(repeatValue(0.005, 21)) }],
  ])('has no grade and no flag with %s', async (_description, stock) => {
    await ingestStocks(dependencies, [stock]);

    expect((await requestRisk()).body).toMatchObject({ liquidityGrade: null, flags: [] });
  });

  it("includes the provider's float", async () => {
    await ingestStocks(dependencies);

    const response = await requestRisk(async () => ({ floatShares: 1_500_000 }));

    expect(response.body.floatShares).toBe(1_500_000);
  });

  it('returns the report without a float when the provider fails', async () => {
    await ingestStocks(dependencies, [RISKY_STOCK]);

    const response = await requestRisk(() =>
      Promise.reject(new ProviderError('timeout', 'Timed out')),
    );

    expect(response.body).toMatchObject({ liquidityGrade: 'low', floatShares: null });
  });

  it('responds with 404 for an unknown symbol, without a provider request', async () => {
    const lookUpFundamentals = vi.fn();

    const response = await requestRisk(lookUpFundamentals);

    expect(response.status).toBe(404);
    expect(lookUpFundamentals).not.toHaveBeenCalled();
  });
});
