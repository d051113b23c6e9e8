import { describe, expect, it } from 'vitest';

import { buildBarsWithSwingLow, buildChartReading } from '../../test/vision/builders.js';
import { verifyLevels } from './levels.js';
import { checkAgainstMarket } from './market-check.js';

const STOCK_HISTORY = {
  quote: { symbol: 'ABC.US', ticker: 'ABC', currency: 'USD', price: 2 },
  bars: buildBarsWithSwingLow(),
};

function checkReading(overrides) {
  const reading = buildChartReading(overrides);
  return checkAgainstMarket(verifyLevels(reading), reading, STOCK_HISTORY);
}

describe('checkAgainstMarket', () => {
  it('confirms only the level at a swing point', () => {
    expect(checkReading({ levels: [1.51, 1.7, 2.6] }).confirmedLevels).toEqual([1.51]);
  });

  it('finds candlestick patterns that the model did not report', () => {
    expect(checkReading({ patterns: [] }).candlestickPatterns).toEqual([
      { name: 'doji', date: '2026-01-22' },
    ]);
  });

  it.each([1.61, 2.39])('matches a last price of %d to a quote of 2', (lastPrice) => {
    expect(checkReading({ lastPrice }).status).toBe('matched');
  });

  it.each([
    [1.59, 'priceMismatch'],
    [2.41, 'priceMismatch'],
    [null, 'lastPriceUnreadable'],
  ])('confirms nothing for a last price of %s and reports %s', (lastPrice, status) => {
    expect(checkReading({ lastPrice, levels: [1.5] })).toMatchObject({
      status,
      confirmedLevels: [],
      candlestickPatterns: [],
    });
  });
});
