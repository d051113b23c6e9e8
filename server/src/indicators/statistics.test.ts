import { describe, expect, it } from 'vitest';

import { compareWithTolerance, computeMedian } from './statistics.js';

describe('computeMedian', () => {
  it.each([
    [[10, 9, -1], 9],
    [[10, 1, 2, 100], 6],
  ])('returns the median of %j', (values, expected) => {
    expect(computeMedian(values)).toBe(expected);
  });
});

describe('compareWithTolerance', () => {
  it('treats a floating-point error as a tie', () => {
    expect(compareWithTolerance(0.1 + 0.2, 0.3)).toBe(0);
  });

  it('tells sub-penny values apart', () => {
    expect(compareWithTolerance(1e-12, 2e-12)).toBe(-1);
  });
});
