import { describe, expect, it } from 'vitest';

import {
  buildBars,
  buildReverseSplit,
  repeatValue,
  SESSION_DATE,
} from '../../test/bar-builders.js';
import { repairSplits } from './split-repair.js';

function getRepairedCloses(elements, splits) {
  return repairSplits(buildBars(elements), splits).map(({ close }) => close);
}

describe('repairSplits', () => {
  it('rescales the prices and volume before an unapplied reverse split', () => {
    const bars = buildBars([{ open: 2, high: 3, low: 0.5, close: 1, volume: 5000 }, 9]);

    const [bar] = repairSplits(bars, [buildReverseSplit(10)]);

    expect(bar).toMatchObject({ open: 20, high: 30, low: 5, close: 10, volume: 500 });
  });

  it('repairs a 2-for-1 split', () => {
    const split = { date: SESSION_DATE, newShares: 2, oldShares: 1 };

    expect(getRepairedCloses([10, 5], [split])).toEqual([5, 5]);
  });

  it('leaves a split of a ratio under 2', () => {
    const split = { date: SESSION_DATE, newShares: 3, oldShares: 2 };

    expect(getRepairedCloses([9, 6], [split])).toEqual([9, 6]);
  });

  it('leaves a split that the provider has applied', () => {
    expect(getRepairedCloses([10, 9], [buildReverseSplit(10)])).toEqual([10, 9]);
  });

  it('leaves a split that is scheduled after the last bar', () => {
    expect(getRepairedCloses([1, 10], [buildReverseSplit(10, '2026-07-13')])).toEqual([1, 10]);
  });

  // For a ratio of 8, the step matches between 8^(2/3) = 4 and 8^2 = 64.
  it.each([
    [3.9, 1],
    [4.1, 8],
    [63, 8],
    [65, 1],
  ])('turns a close of 1 before a 1-for-8 open of %d into %d', (open, expected) => {
    expect(getRepairedCloses([1, { open, close: 8 }], [buildReverseSplit(8)])[0]).toBe(expected);
  });

  it('finds a step three bars before the split date', () => {
    expect(getRepairedCloses([1, ...repeatValue(10, 4)], [buildReverseSplit(10)])[0]).toBe(10);
  });

  it('leaves a step four bars before the split date', () => {
    expect(getRepairedCloses([1, ...repeatValue(10, 5)], [buildReverseSplit(10)])[0]).toBe(1);
  });

  it('drops the zero-volume bars at the step', () => {
    const elements = [1, { close: 1, volume: 0 }, { close: 10, volume: 0 }, 9];

    expect(getRepairedCloses(elements, [buildReverseSplit(10, '2026-07-08')])).toEqual([10, 9]);
  });

  it('applies a split that is recorded twice once', () => {
    const splits = [buildReverseSplit(10, '2026-07-09'), buildReverseSplit(10)];

    expect(getRepairedCloses([1, 10, 10], splits)).toEqual([10, 10, 10]);
  });

  it('compounds two unapplied splits', () => {
    const splits = [buildReverseSplit(10, '2026-07-01'), buildReverseSplit(5)];

    expect(getRepairedCloses([1, ...repeatValue(10, 7), 50], splits)).toEqual(repeatValue(50, 9));
  });
});
