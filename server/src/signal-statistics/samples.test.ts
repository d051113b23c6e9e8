import { describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit, buildTrend, repeatValue } from '../../test/bar-builders.js';
import { collectSamples } from './samples.js';

const RISING_CLOSES = buildTrend(1, 1.01, 49);

function collectFromCloses(closes, { splits = [], usdPerUnit = 1 } = {}) {
  return collectSamples(buildBars(closes), splits, usdPerUnit);
}

describe('collectSamples', () => {
  it('pairs the readings at the 50th close with the return of the next five sessions', () => {
    const samples = collectFromCloses([...RISING_CLOSES, 2, 0.5, 0.5, 0.5, 0.5, 1]);

    expect(samples).toEqual([{ readingsKey: 'overbought/above/above', returnPct: -50 }]);
  });

  it.each([
    [54, 0],
    [59, 1],
    [60, 2],
    [300, 50],
  ])('cuts %i bars into %i windows that do not overlap', (barCount, expected) => {
    expect(collectFromCloses(buildTrend(1, 1.001, barCount))).toHaveLength(expected);
  });

  it.each([
    [5, 1],
    [5.01, 0],
  ])('takes from a close of $%d %i samples', (close, expected) => {
    expect(collectFromCloses([...RISING_CLOSES, ...repeatValue(close, 6)])).toHaveLength(expected);
  });

  it('selects on the price as traded before a reverse split', () => {
    const splits = [buildReverseSplit(100)];

    expect(collectFromCloses(buildTrend(100, 0.99, 55), { splits })).toHaveLength(1);
  });

  it('selects on the price in USD', () => {
    expect(collectFromCloses(buildTrend(100, 0.99, 55), { usdPerUnit: 0.0125 })).toHaveLength(1);
  });

  it.each([
    ['flat closes', repeatValue(1, 55)],
    ['an unverified gap', [...buildTrend(0.1, 1.01, 49), ...repeatValue(1, 6)]],
  ])('skips a session with %s, which has no rating', (_description, closes) => {
    expect(collectFromCloses(closes)).toEqual([]);
  });
});
