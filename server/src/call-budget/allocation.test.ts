import { describe, expect, it } from 'vitest';

import { calculateAvailableCalls } from './allocation.js';

const DAILY_LIMIT = 100_000;
const FRIDAY_NOON = new Date('2026-07-10T12:00:00Z');

describe('calculateAvailableCalls', () => {
  it('lets the US session spend everything that remains', () => {
    const usage = { backfill: 25_000, scheduled: 10_000 };

    expect(calculateAvailableCalls('usSession', usage, DAILY_LIMIT, FRIDAY_NOON)).toBe(65_000);
  });

  it("withholds the US session's unused reserve from scheduled jobs", () => {
    const usage = { usSession: 2_000 };

    expect(calculateAvailableCalls('scheduled', usage, DAILY_LIMIT, FRIDAY_NOON)).toBe(47_000);
  });

  it('withholds every reserve from the backfill', () => {
    expect(calculateAvailableCalls('backfill', {}, DAILY_LIMIT, FRIDAY_NOON)).toBe(23_000);
  });

  it.each([
    ['on a Saturday', '2026-07-11T12:00:00Z'],
    ['after the last sweep', '2026-07-10T22:00:00Z'],
  ])("releases the US session's reserve %s", (_description, time) => {
    expect(calculateAvailableCalls('backfill', {}, DAILY_LIMIT, new Date(time))).toBe(76_000);
  });

  it.each([
    ['00:00', 500],
    ['11:59', 6_000],
    ['23:00', 12_000],
  ])('caps API lookups at %s UTC to %i calls', (time, expectedCallCount) => {
    const now = new Date(`2026-07-10T${time}:00Z`);

    expect(calculateAvailableCalls('apiLookups', {}, DAILY_LIMIT, now)).toBe(expectedCallCount);
  });

  it('refuses API lookups under their cap when only reserves remain', () => {
    const usage = { scheduled: 47_000 };

    expect(calculateAvailableCalls('apiLookups', usage, DAILY_LIMIT, FRIDAY_NOON)).toBe(0);
  });

  it('ignores the budgets of other services', () => {
    const usage = { vision: 5_000 };

    expect(calculateAvailableCalls('usSession', usage, DAILY_LIMIT, FRIDAY_NOON)).toBe(100_000);
  });
});
