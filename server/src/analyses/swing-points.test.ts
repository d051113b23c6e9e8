import { describe, expect, it } from 'vitest';

import { buildBarSeries } from '../../test/vision/builders.js';
import { findSwingPrices } from './swing-points.js';

/** Returns bars whose close moves by 1 per bar through each of `turningPrices`. */
function buildZigzag(...turningPrices) {
  const closes = [turningPrices[0]];
  for (const price of turningPrices) {
    while (closes.at(-1) !== price) {
      closes.push(closes.at(-1) + Math.sign(price - closes.at(-1)));
    }
  }
  return buildBarSeries(closes.map((close) => ({ close })));
}

describe('findSwingPrices', () => {
  it('returns the peaks, the troughs and the current extreme', () => {
    expect(findSwingPrices(buildZigzag(20, 50, 30, 45))).toEqual([50, 30, 45]);
  });

  it('ignores a brief pullback', () => {
    expect(findSwingPrices(buildZigzag(20, 40, 38, 60))).toEqual([60]);
  });

  it('uses the wick, not the close', () => {
    const bars = buildZigzag(20, 50, 30);
    bars[30].high = 55;

    expect(findSwingPrices(bars)).toEqual([55, 30]);
  });

  it('ignores a bar without volume', () => {
    const bars = buildZigzag(20, 60);
    bars[20] = { ...bars[20], high: 99, volume: 0 };

    expect(findSwingPrices(bars)).toEqual([60]);
  });

  it('ignores a peak more than 252 bars old', () => {
    expect(findSwingPrices(buildZigzag(380, 400, 100))).toEqual([100]);
  });
});
