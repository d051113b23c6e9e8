import { describe, expect, it } from 'vitest';

import { decodeBars, encodeBars } from './bar-encoding.js';

describe('bar encoding', () => {
  it('restores sub-penny prices and large volumes exactly', () => {
    const bars = [
      {
        date: '2026-07-09',
        open: 0.0002,
        high: 0.0004,
        low: 0.0001,
        close: 0.0003,
        volume: 6_200_000_001,
      },
      { date: '2026-07-10', open: 2, high: 930_000.01, low: 1, close: 3, volume: 0 },
    ];

    expect(decodeBars(encodeBars(bars))).toEqual(bars);
  });

  it('keeps the format of stored rows', () => {
    const bar = { date: '1970-01-02', open: 1, high: 4, low: 0.5, close: 2, volume: 8 };
    const expectedFields = [
      '00000001',
      '3ff0000000000000',
      '4010000000000000',
      '3fe0000000000000',
      '4000000000000000',
      '4020000000000000',
    ];

    expect(encodeBars([bar]).toString('hex')).toBe(expectedFields.join(''));
  });
});
