import { describe, expect, it } from 'vitest';

import { buildBars, repeatValue } from '../../test/bar-builders.js';
import { computeAverageVolume, computeMedianTradedValue, computeRelativeVolume } from './volume.js';

function buildVolumeBars(volumes) {
  return buildBars(volumes.map((volume) => ({ close: 2, volume })));
}

describe('computeAverageVolume', () => {
  it('covers only the 20 bars before the index', () => {
    const bars = buildVolumeBars([9000, 300, ...repeatValue(100, 19), 9000]);

    expect(computeAverageVolume(bars, 21)).toBe(110);
  });

  it('returns null with 19 earlier bars', () => {
    expect(computeAverageVolume(buildVolumeBars(repeatValue(100, 20)), 19)).toBeNull();
  });
});

describe('computeRelativeVolume', () => {
  it('divides the volume by the average', () => {
    expect(computeRelativeVolume(buildVolumeBars([...repeatValue(100, 20), 300]), 20)).toBe(3);
  });

  it('returns null for an average of 0', () => {
    expect(computeRelativeVolume(buildVolumeBars([...repeatValue(0, 20), 300]), 20)).toBeNull();
  });
});

describe('computeMedianTradedValue', () => {
  it('is not raised by a few heavy sessions', () => {
    const bars = buildVolumeBars([...repeatValue(100, 17), ...repeatValue(1_000_000, 4)]);

    expect(computeMedianTradedValue(bars, 20)).toBe(200);
  });
});
