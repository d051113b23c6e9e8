import { describe, expect, it } from 'vitest';

import { listHolidays } from './holidays.js';

function listUsDays(year, earlyCloseTime) {
  return listHolidays('US', year)
    .filter((holiday) => holiday.earlyCloseTime === earlyCloseTime)
    .map(({ date }) => date.slice(5))
    .sort()
    .join(' ');
}

describe('listHolidays', () => {
  it.each([
    [2022, '01-17 02-21 04-15 05-30 06-20 07-04 09-05 11-24 12-26'],
    [2026, '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25'],
    [2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24'],
  ])("matches the NYSE's closures of %i", (year, expected) => {
    expect(listUsDays(year, null)).toBe(expected);
  });

  it.each([
    [2025, '07-03 11-28 12-24'],
    [2026, '11-27 12-24'],
    [2027, '11-26'],
  ])("matches the NYSE's half days of %i", (year, expected) => {
    expect(listUsDays(year, '13:00')).toBe(expected);
  });
});
