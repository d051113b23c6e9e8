import { describe, expect, it } from 'vitest';

import { buildChartReading } from '../../test/vision/builders.js';
import { buildVerifiedResult } from './result.js';

function buildResult(overrides) {
  return buildVerifiedResult(buildChartReading(overrides), 'en', null);
}

describe('buildVerifiedResult', () => {
  it.each([
    [-5, 0],
    [71.6, 72],
    [140, 100],
  ])('converts a confidence of %d to %i', (confidence, expectedConfidence) => {
    expect(buildResult({ confidence }).confidence).toBe(expectedConfidence);
  });

  it('removes blank and repeated pattern names', () => {
    expect(buildResult({ patterns: ['Doji', ' ', 'Doji '] }).patterns).toEqual(['Doji']);
  });

  it('counts each dropped level once', () => {
    expect(buildResult({ levels: [1.5, 9, 9, 12] }).droppedLevelCount).toBe(2);
  });
});
