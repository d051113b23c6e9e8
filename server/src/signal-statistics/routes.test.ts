import { describe, expect, it } from 'vitest';

import { buildBars, buildTrend, repeatValue } from '../../test/bar-builders.js';
import { ingestStocks } from '../../test/market-ingestion.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { recomputeSignalStatistics } from './recompute.js';
import { signalStatisticsRoute } from './routes.js';

const dependencies = await setUpTestDependencies();
const client = createTestClient([signalStatisticsRoute], dependencies);

// A history of 300 bars gives 50 samples.
const RISING_CLOSES = buildTrend(1, 1.001, 300);
const RISING_STOCKS = ['UP.US', 'UP2.US'].map((symbol) => ({
  symbol,
  bars: buildBars(RISING_CLOSES),
}));
const FALLING_BARS = buildBars(buildTrend(4, 0.999, 300));

async function fetchStatistics(stocks, symbol = 'UP.US') {
  await ingestStocks(dependencies, stocks);
  await recomputeSignalStatistics(dependencies);
  return (await client.get('/signal-statistics').query({ symbol })).body.statistics;
}

describe('GET /signal-statistics', () => {
  it("compares the samples that have the stock's readings with all samples", async () => {
    const statistics = await fetchStatistics([...RISING_STOCKS, { bars: FALLING_BARS }]);

    expect(statistics).toEqual({
      sampleCount: 100,
      gainRate: 1,
      baselineGainRate: 100 / 150,
      medianReturnPct: expect.closeTo(0.501, 4),
    });
  });

  it('leaves out the stocks of other countries', async () => {
    const statistics = await fetchStatistics([
      ...RISING_STOCKS,
      { symbol: 'DOWN.LSE', bars: FALLING_BARS },
    ]);

    expect(statistics.baselineGainRate).toBe(1);
  });

  it('does not count an unchanged price as a gain', async () => {
    const bars = buildBars([...buildTrend(2, 0.99, 49), ...repeatValue(1, 6)]);

    const statistics = await fetchStatistics([...RISING_STOCKS, { bars }]);

    expect(statistics.baselineGainRate).toBe(100 / 101);
  });

  it('replaces the figures at each recomputation', async () => {
    await fetchStatistics([...RISING_STOCKS, { bars: FALLING_BARS }]);

    expect(await fetchStatistics(RISING_STOCKS)).toMatchObject({
      sampleCount: 100,
      baselineGainRate: 1,
    });
  });

  it('returns null with 99 samples', async () => {
    const shorterStock = { bars: buildBars(RISING_CLOSES.slice(1)) };

    expect(await fetchStatistics([RISING_STOCKS[0], shorterStock])).toBeNull();
  });

  it.each([
    ['above $5', { bars: buildBars(buildTrend(6, 1.001, 300)) }],
    ['without a USD price', { currency: 'EUR', bars: buildBars(RISING_CLOSES) }],
    ['without all three readings', { bars: buildBars(RISING_CLOSES.slice(0, 49)) }],
  ])('returns null for a stock %s', async (_description, fields) => {
    const stock = { symbol: 'OTHER.US', ...fields };

    expect(await fetchStatistics([...RISING_STOCKS, stock], stock.symbol)).toBeNull();
  });

  it('responds with 404 for an unknown symbol', async () => {
    const response = await client.get('/signal-statistics').query({ symbol: 'NONE.US' });

    expect(response.status).toBe(404);
  });
});
