import { describe, expect, it } from 'vitest';

import { buildBars, repeatValue, SESSION_DATE } from '../../test/bar-builders.js';
import { findUnverifiedGap } from './unverified-gaps.js';

/** The earlier bars close at 0.50 on 100,000 shares. */
function findLastGap(lastBar, earlierBarCount = 20) {
  const bars = buildBars([...repeatValue(0.5, earlierBarCount), lastBar]);
  return findUnverifiedGap(bars, earlierBarCount);
}

describe('findUnverifiedGap', () => {
  it('finds an open of 4 times the close on under 10 times the average volume', () => {
    const gap = findLastGap({ close: 2, volume: 999_999 });

    expect(gap).toEqual({ date: SESSION_DATE, previousClose: 0.5, open: 2 });
  });

  it('accepts the gap on 10 times the average volume', () => {
    expect(findLastGap({ close: 2, volume: 1_000_000 })).toBeNull();
  });

  it('accepts a rise that comes after an open under 4 times the close', () => {
    expect(findLastGap({ open: 1.99, close: 5 })).toBeNull();
  });

  it('accepts the gap without an average volume', () => {
    expect(findLastGap({ close: 2 }, 19)).toBeNull();
  });
});
