import { describe, expect, it } from 'vitest';

import { buildBars, repeatValue } from '../../test/bar-builders.js';
import { flagDeepDrawdown, flagSubPennyPrice, flagUnverifiedPriceGap } from './price-flags.js';

describe('flagSubPennyPrice', () => {
  it('flags a price under one cent', () => {
    expect(flagSubPennyPrice(0.0099)).toEqual({ code: 'subPennyPrice', priceUsd: 0.0099 });
  });

  it.each([0.01, null])('raises no flag for a price of %s', (priceUsd) => {
    expect(flagSubPennyPrice(priceUsd)).toBeNull();
  });
});

describe('flagDeepDrawdown', () => {
  it.each([90, 89.99999999999999])('flags a drawdown of %d percent', (drawdownPct) => {
    expect(flagDeepDrawdown(drawdownPct, 7)).toEqual({
      code: 'deepDrawdown',
      drawdownPct,
      high52: 7,
    });
  });

  it('raises no flag under 90 percent', () => {
    expect(flagDeepDrawdown(89.9, 7)).toBeNull();
  });

  it('raises no flag without a 52-week high', () => {
    expect(flagDeepDrawdown(null, null)).toBeNull();
  });
});

describe('flagUnverifiedPriceGap', () => {
  it('flags a gap in the first of the last 50 sessions', () => {
    const flag = flagUnverifiedPriceGap(
      buildBars([...repeatValue(0.5, 20), ...repeatValue(2, 50)]),
    );

    expect(flag).toEqual({
      code: 'unverifiedPriceGap',
      date: '2026-05-04',
      previousClose: 0.5,
      open: 2,
    });
  });

  it('raises no flag for an older gap', () => {
    const bars = buildBars([...repeatValue(0.5, 20), ...repeatValue(2, 51)]);

    expect(flagUnverifiedPriceGap(bars)).toBeNull();
  });
});
