import { describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit } from '../../test/bar-builders.js';
import { computeAsTradedCloses, removeDuplicateSplits } from './split-records.js';

describe('removeDuplicateSplits', () => {
  const firstSplit = buildReverseSplit(10, '2026-07-01');

  it('drops the same ratio within a week', () => {
    const splits = [firstSplit, buildReverseSplit(10, '2026-07-08')];

    expect(removeDuplicateSplits(splits)).toEqual([firstSplit]);
  });

  it.each([
    ['the same ratio after a week', buildReverseSplit(10, '2026-07-09')],
    ['another ratio within a week', buildReverseSplit(5, '2026-07-02')],
  ])('keeps %s', (_description, secondSplit) => {
    expect(removeDuplicateSplits([firstSplit, secondSplit])).toHaveLength(2);
  });
});

describe('computeAsTradedCloses', () => {
  it('undoes the adjustment before a split', () => {
    expect(computeAsTradedCloses(buildBars([20, 20]), [buildReverseSplit(10)])).toEqual([2, 20]);
  });

  it('ignores a split that is scheduled after the last bar', () => {
    const splits = [buildReverseSplit(10, '2026-07-13')];

    expect(computeAsTradedCloses(buildBars([20, 20]), splits)).toEqual([20, 20]);
  });
});
