import { formatZonedClockTime, formatDate, formatTimestamp } from './date';

const now = new Date(2026, 6, 15, 12, 0);

describe('formatDate', () => {
  it.each([
    ['en', '13 Jul'],
    ['ja', '7月13日'],
  ])('formats a date of the current year in %s as %s', (language, expectedText) => {
    expect(formatDate('2026-07-13', language, now)).toBe(expectedText);
  });

  it('includes the year of a date in another year', () => {
    expect(formatDate('2025-12-31', 'en', now)).toBe('31 Dec 2025');
  });
});

describe('formatZonedClockTime', () => {
  it('formats the time in the given time zone', () => {
    expect(formatZonedClockTime(new Date('2026-07-15T04:05:00Z'), 'America/New_York')).toBe(
      '00:05',
    );
  });
});

describe('formatTimestamp', () => {
  it('omits the date of a time today', () => {
    expect(formatTimestamp(new Date(2026, 6, 15, 9, 5), 'en', now)).toBe('09:05');
  });

  it('includes the date of a time on an earlier day', () => {
    expect(formatTimestamp(new Date(2026, 6, 14, 23, 30), 'en', now)).toBe('14 Jul 23:30');
  });
});
