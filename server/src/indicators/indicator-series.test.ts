import { describe, expect, it } from 'vitest';

import { repeatValue } from '../../test/bar-builders.js';
import { createIndicatorLookup } from './indicator-series.js';

const CLOSES = Array.from(
  { length: 300 },
  (_, index) => (200 + index + ((7 * index ** 2) % 53)) / 100,
);

function getLastIndicators(closes) {
  return createIndicatorLookup(closes)(closes.length - 1);
}

describe('createIndicatorLookup', () => {
  // The expected values are the output of TA-Lib 0.6.4 for the first `closeCount` of CLOSES.
  it.each([
    ['rsi14', 15, 60.93189964157706],
    ['rsi14', 34, 56.03127595237227],
    ['rsi14', 300, 53.76413058158247],
    ['sma50', 50, 2.5116],
    ['sma50', 300, 5.0018],
    ['macd', 34, 0.1071865930273721],
    ['macd', 60, 0.05031371109975913],
    ['macd', 300, 0.08934454709066042],
    ['macdSignal', 34, 0.10917992353877616],
    ['macdSignal', 60, 0.03729864686995536],
    ['macdSignal', 300, 0.07942260195435755],
  ])("equals TA-Lib's %s for %i closes", (name, closeCount, expected) => {
    expect(getLastIndicators(CLOSES.slice(0, closeCount))[name]).toBeCloseTo(expected, 11);
  });

  it.each([
    ['rsi14', 14],
    ['sma50', 49],
    ['macd', 33],
    ['macdSignal', 33],
  ])('has no %s for %i closes', (name, closeCount) => {
    expect(getLastIndicators(CLOSES.slice(0, closeCount))[name]).toBeNull();
  });

  it('ignores the closes after the index', () => {
    expect(createIndicatorLookup(CLOSES)(59)).toEqual(getLastIndicators(CLOSES.slice(0, 60)));
  });

  it('has no RSI when the last 15 closes are equal', () => {
    expect(getLastIndicators([1, ...repeatValue(2, 15)]).rsi14).toBeNull();
  });

  it('has an RSI when only the last 14 closes are equal', () => {
    expect(getLastIndicators([1, ...repeatValue(2, 14)]).rsi14).toBe(100);
  });
});
