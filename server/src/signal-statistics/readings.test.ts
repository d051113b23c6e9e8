import { describe, expect, it } from 'vitest';

import { getReadingsKey } from './readings.js';

const INDICATORS = { rsi14: 50, sma50: 1, macd: -1, macdSignal: 0 };

describe('getReadingsKey', () => {
  it.each([
    [29.9, 'oversold/above/below'],
    [30, 'neutral/above/below'],
    [70, 'neutral/above/below'],
    [70.1, 'overbought/above/below'],
  ])('maps an RSI of %d to %s', (rsi14, expected) => {
    expect(getReadingsKey(2, { ...INDICATORS, rsi14 })).toBe(expected);
  });

  it('reads a price within rounding error of its average as equal', () => {
    expect(getReadingsKey(0.3, { ...INDICATORS, sma50: 0.1 + 0.2 })).toBe('neutral/equal/below');
  });

  it.each(Object.keys(INDICATORS))('returns null without %s', (name) => {
    expect(getReadingsKey(2, { ...INDICATORS, [name]: null })).toBeNull();
  });
});
