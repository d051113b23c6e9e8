import { describe, expect, it } from 'vitest';

import { buildBars, repeatValue } from '../../test/bar-builders.js';
import { flagLowLiquidity, flagNoRecentTrades, gradeLiquidity } from './liquidity.js';

describe('gradeLiquidity', () => {
  it.each([
    [null, null],
    [0, 'low'],
    [99_999, 'low'],
    [100_000, 'medium'],
    [999_999, 'medium'],
    [1_000_000, 'high'],
  ])('grades a median of %s as %s', (medianDollarVolume, expected) => {
    expect(gradeLiquidity(medianDollarVolume)).toBe(expected);
  });
});

describe('flagLowLiquidity', () => {
  it('gives the median as evidence', () => {
    expect(flagLowLiquidity(5000)).toEqual({ code: 'lowLiquidity', medianDollarVolume: 5000 });
  });

  it.each([null, 100_000])('raises no flag for a median of %s', (medianDollarVolume) => {
    expect(flagLowLiquidity(medianDollarVolume)).toBeNull();
  });
});

describe('flagNoRecentTrades', () => {
  const WINDOW_START_DATE = '2026-07-06';
  const UNTRADED = { close: 1, volume: 0 };

  it('gives the last trade date after five untraded sessions', () => {
    const flag = flagNoRecentTrades(buildBars([1, ...repeatValue(UNTRADED, 5)]), WINDOW_START_DATE);

    expect(flag).toEqual({ code: 'noRecentTrades', lastTradeDate: '2026-07-03' });
  });

  it('raises no flag after four untraded sessions', () => {
    const bars = buildBars([1, ...repeatValue(UNTRADED, 4)]);

    expect(flagNoRecentTrades(bars, WINDOW_START_DATE)).toBeNull();
  });

  it('flags a long history without a trade', () => {
    const flag = flagNoRecentTrades(buildBars(repeatValue(UNTRADED, 30)), WINDOW_START_DATE);

    expect(flag).toEqual({ code: 'noRecentTrades', lastTradeDate: null });
  });

  it('raises no flag for an untraded history shorter than the window', () => {
    expect(flagNoRecentTrades(buildBars([UNTRADED]), WINDOW_START_DATE)).toBeNull();
  });

  it("raises no flag while the exchange's sessions are unknown", () => {
    expect(flagNoRecentTrades(buildBars([1], '2026-01-02'), null)).toBeNull();
  });
});
