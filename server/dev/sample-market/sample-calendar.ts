import { createMemoCache } from '../../src/cache/memo-cache.js';
import { getMarket, MARKETS } from '../../src/exchanges/exchanges.js';
import { TradingCalendar, type CalendarHoliday } from '../../src/exchanges/trading-calendar.js';
import type { DateRange } from '../../src/providers/market-data-provider.js';
import { addDays, getWeekday, MINUTE_MS, WEEK_MS } from '../../src/time.js';
import { listHolidays } from './holidays.js';

const FIRST_SUNDAY_MS = Date.parse('1970-01-04');
const MAX_CACHED_LIST_COUNT = 1000;

/** Years relative to the current one, which cover the longest chart range. */
const HOLIDAY_YEAR_OFFSETS = [-7, -6, -5, -4, -3, -2, -1, 0, 1];

export interface Session {
  date: string;
  /** Counts the market's trading weekdays since 1970, holidays included. It seeds the prices. */
  index: number;
}

export function getSession(market: string, date: string): Session {
  const { tradingWeekdays } = getMarket(market);
  const weekIndex = Math.floor((Date.parse(date) - FIRST_SUNDAY_MS) / WEEK_MS);
  const index = weekIndex * tradingWeekdays.length + tradingWeekdays.indexOf(getWeekday(date));
  return { date, index };
}

function listCalendarHolidays(year: number): CalendarHoliday[] {
  return MARKETS.flatMap(({ code }) =>
    listHolidays(code, year).map((holiday) => ({ ...holiday, market: code })),
  );
}

/** The sample market's calendar, with cached lists that all companies of a market share. */
export class SampleCalendar extends TradingCalendar {
  private readonly getSessionList = createMemoCache<Session[]>(MAX_CACHED_LIST_COUNT);
  private readonly getMinuteList = createMemoCache<number[]>(MAX_CACHED_LIST_COUNT);

  constructor(currentYear: number) {
    super(HOLIDAY_YEAR_OFFSETS.flatMap((offset) => listCalendarHolidays(currentYear + offset)));
  }

  listSessions(market: string, { from, to }: DateRange): Session[] {
    return this.getSessionList(`${market} ${from} ${to}`, () => {
      const sessions: Session[] = [];
      for (let date = from; date <= to; date = addDays(date, 1)) {
        if (this.isTradingDay(market, date)) {
          sessions.push(getSession(market, date));
        }
      }
      return sessions;
    });
  }

  /** Returns the start of each minute in which the market is open, in epoch milliseconds. */
  listTradingMinutes(market: string, date: string): number[] {
    return this.getMinuteList(`${market} ${date}`, () => {
      const openMs = this.getOpenTime(market, date).getTime();
      const length = (this.getCloseTime(market, date).getTime() - openMs) / MINUTE_MS;
      return Array.from({ length }, (_, index) => openMs + index * MINUTE_MS).filter((startMs) =>
        this.isOpen(market, new Date(startMs)),
      );
    });
  }
}
