import { describe, expect, it } from 'vitest';

import { getMarketDate, TradingCalendar } from './trading-calendar.js';

const calendar = new TradingCalendar([
  { market: 'US', date: '2026-11-26', earlyCloseTime: null },
  { market: 'US', date: '2026-11-27', earlyCloseTime: '13:00' },
]);

describe('isOpen', () => {
  it.each([
    ['2026-01-15T13:45:00Z', false],
    ['2026-07-15T13:45:00Z', true],
  ])('follows daylight saving time in New York at %s', (time, expected) => {
    expect(calendar.isOpen('US', new Date(time))).toBe(expected);
  });

  it.each([
    ['2026-07-15T13:29:59Z', false],
    ['2026-07-15T13:30:00Z', true],
    ['2026-07-15T19:59:59Z', true],
    ['2026-07-15T20:00:00Z', false],
  ])('includes the open and excludes the close at %s', (time, expected) => {
    expect(calendar.isOpen('US', new Date(time))).toBe(expected);
  });

  it('is false on a holiday', () => {
    expect(calendar.isOpen('US', new Date('2026-11-26T15:00:00Z'))).toBe(false);
  });

  it("ignores another market's holiday", () => {
    expect(calendar.isOpen('TO', new Date('2026-11-26T15:00:00Z'))).toBe(true);
  });

  it.each([
    ['2026-11-27T17:45:00Z', true],
    ['2026-11-27T18:45:00Z', false],
  ])('closes early on a half day at %s', (time, expected) => {
    expect(calendar.isOpen('US', new Date(time))).toBe(expected);
  });

  it.each([
    ['PA', true],
    ['US', false],
  ])('uses the hours of %s at 08:00 UTC', (market, expected) => {
    expect(calendar.isOpen(market, new Date('2026-07-15T08:00:00Z'))).toBe(expected);
  });

  it.each([
    ['2026-07-15T03:59:00Z', true],
    ['2026-07-15T04:00:00Z', false],
    ['2026-07-15T05:00:00Z', true],
  ])("excludes Hong Kong's lunch break at %s", (time, expected) => {
    expect(calendar.isOpen('HK', new Date(time))).toBe(expected);
  });

  it.each([
    ['EGX', true],
    ['LSE', false],
  ])('uses the trading weekdays of %s on a Sunday', (market, expected) => {
    expect(calendar.isOpen(market, new Date('2026-07-12T09:00:00Z'))).toBe(expected);
  });

  it('is true in Sydney on Monday morning, which is Sunday in UTC', () => {
    expect(calendar.isOpen('AU', new Date('2026-01-11T23:30:00Z'))).toBe(true);
  });
});

describe('getCloseTime', () => {
  it.each([
    ['2026-01-15', '2026-01-15T21:00:00Z'],
    ['2026-07-15', '2026-07-15T20:00:00Z'],
    ['2026-11-27', '2026-11-27T18:00:00Z'],
  ])('converts the US close of %s to %s', (date, expected) => {
    expect(calendar.getCloseTime('US', date)).toEqual(new Date(expected));
  });
});

describe('getLastOpenedSessionDate', () => {
  it.each([
    ['during a session', '2026-07-13T14:00:00Z', '2026-07-13'],
    ["before Monday's open", '2026-07-13T13:00:00Z', '2026-07-10'],
    ['on a holiday', '2026-11-26T16:00:00Z', '2026-11-25'],
  ])('finds the session %s', (_situation, time, expected) => {
    expect(calendar.getLastOpenedSessionDate('US', new Date(time))).toBe(expected);
  });
});

describe('getLastClosedSessionDate', () => {
  it.each([
    ['2026-07-13T19:59:00Z', '2026-07-10'],
    ['2026-07-13T20:00:00Z', '2026-07-13'],
  ])('advances at the close: %s gives %s', (time, expected) => {
    expect(calendar.getLastClosedSessionDate('US', new Date(time))).toBe(expected);
  });
});

describe('getMarketDate', () => {
  it.each([
    ['US', '2026-07-13'],
    ['HK', '2026-07-14'],
  ])('returns the local date of %s', (market, expected) => {
    expect(getMarketDate(market, new Date('2026-07-14T02:00:00Z'))).toBe(expected);
  });
});
