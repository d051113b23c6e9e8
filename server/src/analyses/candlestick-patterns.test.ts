import { describe, expect, it } from 'vitest';

import { buildBarSeries } from '../../test/vision/builders.js';
import { findRecentCandlestickPatterns } from './candlestick-patterns.js';

const DECLINE = [2.5, 2.4, 2.3, 2.2, 2.1].map((close) => ({ close }));
const ADVANCE = [1.5, 1.6, 1.7, 1.8, 1.9].map((close) => ({ close }));
const LONG_LOWER_WICK = { open: 1.95, high: 2.01, low: 1.7, close: 2 };
const LONG_UPPER_WICK = { open: 2.05, high: 2.3, low: 1.99, close: 2 };
const DOJI = { open: 2, high: 2.1, low: 1.9, close: 2 };

function findPatternNames(barOverrides) {
  return findRecentCandlestickPatterns(buildBarSeries(barOverrides)).map(({ name }) => name);
}

describe('findRecentCandlestickPatterns', () => {
  it.each([
    ['hammer', DECLINE, LONG_LOWER_WICK],
    ['hangingMan', ADVANCE, LONG_LOWER_WICK],
    ['invertedHammer', DECLINE, LONG_UPPER_WICK],
    ['shootingStar', ADVANCE, LONG_UPPER_WICK],
  ])('identifies %s by the move before it', (expectedName, priorBars, bar) => {
    expect(findPatternNames([...priorBars, bar])).toEqual([expectedName]);
  });

  it('prefers a two-bar pattern to the shape of its last bar', () => {
    const bearishBar = { open: 2.05, high: 2.08, low: 1.97, close: 2 };
    const bullishMarubozu = { open: 1.95, high: 2.2, low: 1.95, close: 2.2 };

    expect(findPatternNames([...DECLINE, bearishBar, bullishMarubozu])).toEqual([
      'bullishEngulfing',
    ]);
  });

  it('dates the patterns, newest first', () => {
    const bars = buildBarSeries([...DECLINE, LONG_LOWER_WICK, DOJI]);

    expect(findRecentCandlestickPatterns(bars)).toEqual([
      { name: 'doji', date: '2026-01-07' },
      { name: 'hammer', date: '2026-01-06' },
    ]);
  });

  it('ignores a pattern before the last 5 bars', () => {
    expect(findPatternNames([DOJI, ...DECLINE])).toEqual([]);
  });

  it('ignores a bar without volume', () => {
    expect(findPatternNames([{ ...DOJI, volume: 0 }])).toEqual([]);
  });
});
