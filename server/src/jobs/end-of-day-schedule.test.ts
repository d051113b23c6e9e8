import { describe, expect, it } from 'vitest';

import { TradingCalendar } from '../exchanges/trading-calendar.js';
import { listSessionsToLoad, scheduleEndOfDay } from './end-of-day-schedule.js';

const calendar = new TradingCalendar([{ market: 'US', date: '2026-07-03', earlyCloseTime: null }]);

function listUsSessions(exchangeSessionDates, lastSuccessAt, now) {
  const progress = {
    exchangeSessionDates,
    lastSuccessAt: lastSuccessAt && new Date(lastSuccessAt),
  };
  return listSessionsToLoad('US', progress, calendar, new Date(now));
}

describe('scheduleEndOfDay', () => {
  it.each([
    ['US', '2026-07-09T20:29Z', '2026-07-09T10:30Z'],
    ['US', '2026-07-09T20:30Z', '2026-07-09T20:30Z'],
    ['US', '2026-07-10T02:00Z', '2026-07-10T01:00Z'],
    ['US', '2026-07-13T12:00Z', '2026-07-11T10:30Z'],
    ['US', '2026-01-15T22:00Z', '2026-01-15T21:30Z'],
    ['LSE', '2026-07-09T19:00Z', '2026-07-09T18:30Z'],
    ['LSE', '2026-07-10T12:00Z', '2026-07-10T06:00Z'],
    ['AU', '2026-07-09T23:30Z', '2026-07-09T23:00Z'],
  ])('for %s at %s returns %s', (market, now, expectedTime) => {
    expect(scheduleEndOfDay(market)(new Date(now), calendar)).toEqual(new Date(expectedTime));
  });

  it('also runs on a day that the holiday list marks as closed', () => {
    expect(scheduleEndOfDay('US')(new Date('2026-07-03T21:00Z'), calendar)).toEqual(
      new Date('2026-07-03T20:30Z'),
    );
  });
});

describe('listSessionsToLoad', () => {
  it('returns only the latest session on the first run', () => {
    expect(listUsSessions([], null, '2026-07-09T21:00Z')).toEqual(['2026-07-09']);
  });

  it('does not repeat a session after its final load', () => {
    expect(listUsSessions(['2026-07-08'], '2026-07-09T10:30Z', '2026-07-09T21:00Z')).toEqual([
      '2026-07-09',
    ]);
  });

  it('skips the weekend in a catch-up', () => {
    expect(listUsSessions(['2026-07-09'], '2026-07-10T10:30Z', '2026-07-13T21:00Z')).toEqual([
      '2026-07-10',
      '2026-07-13',
    ]);
  });

  it('resumes an interrupted catch-up at the latest stored session', () => {
    expect(listUsSessions(['2026-07-08'], '2026-06-20T10:30Z', '2026-07-09T21:00Z')).toEqual([
      '2026-07-08',
      '2026-07-09',
    ]);
  });

  it('does not repeat a holiday that returned no session', () => {
    expect(listUsSessions(['2026-07-02'], '2026-07-04T10:30Z', '2026-07-06T21:00Z')).toEqual([
      '2026-07-06',
    ]);
  });

  it('repeats nothing for an exchange that has not advanced in over a week', () => {
    expect(
      listUsSessions(['2026-06-30', '2026-07-08'], '2026-07-09T10:30Z', '2026-07-09T21:00Z'),
    ).toEqual(['2026-07-09']);
  });
});
