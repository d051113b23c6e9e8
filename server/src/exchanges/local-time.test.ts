import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';

import { MARKETS } from './exchanges.js';
import { convertToLocalTime } from './local-time.js';

describe('convertToLocalTime', () => {
  it("agrees with Luxon in every market's time zone", () => {
    const instants = fc.date({ min: new Date('2018'), max: new Date('2030'), noInvalidDate: true });

    fc.assert(
      fc.property(instants, fc.constantFrom(...MARKETS), (instant, { timeZone }) => {
        const expected = DateTime.fromJSDate(instant, { zone: timeZone });

        expect(convertToLocalTime(instant, timeZone)).toEqual({
          date: expected.toISODate(),
          time: expected.toFormat('HH:mm'),
        });
      }),
    );
  });

  it.each([
    ['2026-03-08T06:59:00Z', '01:59'],
    ['2026-03-08T07:00:00Z', '03:00'],
  ])('applies the start of daylight saving time at %s', (instant, expected) => {
    expect(convertToLocalTime(new Date(instant), 'America/New_York').time).toBe(expected);
  });
});
