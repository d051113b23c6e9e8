import { describe, expect, it } from 'vitest';

import { TradingCalendar } from '../exchanges/trading-calendar.js';
import { findCurrentSweep } from './sweep-schedule.js';

const calendar = new TradingCalendar([
  { market: 'US', date: '2026-11-26', earlyCloseTime: null },
  { market: 'US', date: '2026-11-27', earlyCloseTime: '13:00' },
]);

describe('findCurrentSweep', () => {
  it.each([
    ['2026-07-09T09:50-04:00', 0],
    ['2026-07-09T10:04-04:00', 0],
    ['2026-07-09T10:05-04:00', 1],
    ['2026-07-09T16:35-04:00', 27],
    ['2026-01-15T09:50-05:00', 0],
    ['2026-11-27T13:35-05:00', 15],
  ])('at %s returns sweep %i', (time, index) => {
    expect(findCurrentSweep('US', new Date(time), calendar)).toMatchObject({ index });
  });

  it.each([
    ['before delayed quotes reach the open', '2026-07-09T09:49-04:00'],
    ['after the last sweep', '2026-07-09T16:50-04:00'],
    ['on a Saturday', '2026-07-11T12:00-04:00'],
    ['on a holiday', '2026-11-26T12:00-05:00'],
    ['after a half day', '2026-11-27T13:50-05:00'],
  ])('returns null %s', (_description, time) => {
    expect(findCurrentSweep('US', new Date(time), calendar)).toBeNull();
  });
});
