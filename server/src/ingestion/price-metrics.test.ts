import { describe, expect, it } from 'vitest';

import { buildBars, repeatValue } from '../../test/bar-builders.js';
import { computePriceMetrics } from './price-metrics.js';

function computeMetrics(elements, inputs = {}) {
  const bars = buildBars(elements);
  return computePriceMetrics({
    bars,
    currentBar: bars.at(-1),
    liveQuote: null,
    isStale: false,
    ...inputs,
  });
}

describe('session figures', () => {
  it('measures the change and the gap from the previous close', () => {
    const metrics = computeMetrics([2, { open: 2.5, close: 3 }]);

    expect(metrics).toMatchObject({ previousClose: 2, changePct: 50, gapPct: 25 });
  });

  it('measures the day range against the open', () => {
    expect(computeMetrics([{ open: 2, high: 4, low: 1, close: 3 }]).dayRangePct).toBe(150);
  });

  it('has no change for a first bar', () => {
    expect(computeMetrics([2])).toMatchObject({ previousClose: null, changePct: null });
  });

  it('has no change, gap or relative volume for a stale stock', () => {
    const metrics = computeMetrics([...repeatValue(2, 20), 3], { isStale: true });

    expect(metrics).toMatchObject({ changePct: null, gapPct: null, relativeVolume: null });
  });
});

describe('52-week range', () => {
  it('excludes the current bar', () => {
    const metrics = computeMetrics([
      { close: 2, high: 3, low: 1 },
      { close: 2, high: 5, low: 0.5 },
    ]);

    expect(metrics).toMatchObject({ high52: 3, low52: 1 });
  });

  it('starts 365 days before the current bar', () => {
    const elements = [{ date: '2025-07-09', close: 9 }, { date: '2025-07-10', close: 8 }, 2, 2];

    expect(computeMetrics(elements).high52).toBe(8);
  });

  it('counts a price equal to high52 as a new high', () => {
    expect(computeMetrics([3, 2, 3])).toMatchObject({ isNewHigh: true, isNewLow: false });
  });

  it('counts a price equal to low52 as a new low', () => {
    expect(computeMetrics([2, 3, 2])).toMatchObject({ isNewHigh: false, isNewLow: true });
  });

  it('reports neither a high nor a low without earlier bars', () => {
    const expected = { high52: null, low52: null, isNewHigh: false, isNewLow: false };

    expect(computeMetrics([0.4])).toMatchObject(expected);
  });

  it.each([
    [3, 25],
    [5, 0],
  ])('puts a price of %d at %d percent below a high of 4', (price, expected) => {
    expect(computeMetrics([4, price]).pctBelowHigh52).toBe(expected);
  });
});

describe('unverified gap', () => {
  const elementsUpToGap = [...repeatValue(0.5, 60), 2];

  it('withholds the change and the indicators for that session', () => {
    expect(computeMetrics(elementsUpToGap)).toMatchObject({
      hasUnverifiedGap: true,
      changePct: null,
      gapPct: null,
      rsi14: null,
      sma50: null,
      macd: null,
      macdSignal: null,
    });
  });

  it('restores them in the next session', () => {
    const metrics = computeMetrics([...elementsUpToGap, 3]);

    expect(metrics).toMatchObject({ hasUnverifiedGap: false, changePct: 50, rsi14: 100 });
  });
});
