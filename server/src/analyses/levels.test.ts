import { describe, expect, it } from 'vitest';

import { buildChartReading } from '../../test/vision/builders.js';
import { verifyLevels } from './levels.js';

/** The default reading has an axis from 1 to 3 and a last price of 2. */
function verifyReading(overrides) {
  return verifyLevels(buildChartReading(overrides));
}

describe('verifyLevels', () => {
  it('classifies levels by the last price, nearest first', () => {
    expect(verifyReading({ levels: [1.2, 2.9, 1.8, 2.4] })).toMatchObject({
      supports: [1.8, 1.2],
      resistances: [2.4, 2.9],
    });
  });

  it('classifies a level at the last price as support', () => {
    expect(verifyReading({ levels: [2] })).toMatchObject({ supports: [2], resistances: [] });
  });

  it.each([0.85, 3.15, 150])('drops %d, which is outside the axis', (level) => {
    expect(verifyReading({ levels: [level] })).toMatchObject({
      supports: [],
      resistances: [],
      droppedLevels: [level],
    });
  });

  it('keeps a level between the top label and the edge of the plot', () => {
    expect(verifyReading({ levels: [3.05] }).resistances).toEqual([3.05]);
  });

  it('drops a level of 0 on an axis that starts at 0', () => {
    expect(verifyReading({ axisLow: 0, levels: [0] }).supports).toEqual([]);
  });

  it('keeps only the first of the levels that are one line on the chart', () => {
    expect(verifyReading({ levels: [1.5, 1.52, 1.5] }).supports).toEqual([1.5]);
  });

  it('keeps close prices apart on a narrow axis', () => {
    const reading = { axisLow: 0.00046, axisHigh: 0.00049, lastPrice: 0.00048 };

    expect(verifyReading({ ...reading, levels: [0.00047, 0.000472] }).supports).toHaveLength(2);
  });

  it('keeps low prices apart on an axis that spans orders of magnitude', () => {
    const reading = { axisLow: 0, axisHigh: 100, lastPrice: 1 };

    expect(verifyReading({ ...reading, levels: [0.5, 0.8] }).supports).toEqual([0.8, 0.5]);
  });

  it('keeps the 4 most significant levels of a side', () => {
    const levels = [1.1, 1.3, 1.5, 1.7, 1.9];

    expect(verifyReading({ levels }).supports).toEqual([1.7, 1.5, 1.3, 1.1]);
  });

  it('accepts axis labels in reverse order', () => {
    expect(verifyReading({ axisLow: 3, axisHigh: 1, levels: [1.5] }).supports).toEqual([1.5]);
  });

  it.each([
    [{ axisLow: null }, 'axisUnreadable'],
    [{ axisHigh: null }, 'axisUnreadable'],
    [{ axisLow: 0, axisHigh: 0 }, 'axisUnreadable'],
    [{ lastPrice: null }, 'lastPriceUnreadable'],
    [{ lastPrice: 0 }, 'lastPriceUnreadable'],
  ])('gives no level for %j and reports %s', (overrides, levelStatus) => {
    expect(verifyReading({ ...overrides, levels: [1.5, 2.5] })).toMatchObject({
      levelStatus,
      supports: [],
      resistances: [],
    });
  });
});
