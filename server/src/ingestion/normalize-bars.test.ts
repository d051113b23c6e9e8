import { describe, expect, it } from 'vitest';

import { buildBars } from '../../test/bar-builders.js';
import { normalizeBars } from './normalize-bars.js';

describe('normalizeBars', () => {
  it.each([0, -1, NaN, Infinity])('drops a bar with a close of %d', (close) => {
    expect(normalizeBars(buildBars([close]))).toEqual([]);
  });

  it('sorts by date', () => {
    const bars = buildBars([1, 2, 3]);

    expect(normalizeBars([bars[2], bars[0], bars[1]])).toEqual(bars);
  });

  it('keeps the last of two bars with one date', () => {
    expect(normalizeBars([...buildBars([1]), ...buildBars([2])])).toEqual(buildBars([2]));
  });

  it.each([
    [1250.5, 1251],
    [-5, 0],
    [NaN, 0],
    [1e30, 0],
  ])('converts a volume of %d to %d', (volume, expected) => {
    expect(normalizeBars(buildBars([{ close: 1, volume }]))[0].volume).toBe(expected);
  });

  it('replaces an invalid open and low with the close', () => {
    const [bar] = normalizeBars(buildBars([{ open: -1, high: 3, low: 0, close: 2 }]));

    expect(bar).toMatchObject({ open: 2, high: 3, low: 2 });
  });
});
