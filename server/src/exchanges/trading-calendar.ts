import type { MarketHoliday } from '../providers/market-data-provider.js';
import { addDays, getWeekday } from '../time.js';
import { getMarket } from './exchanges.js';
import { convertToInstant, convertToLocalTime } from './local-time.js';

export interface CalendarHoliday extends MarketHoliday {
  market: string;
}

/** Returns the date of `time` in the market's time zone: the session date of a quote. */
export function getMarketDate(market: string, time: Date): string {
  return convertToLocalTime(time, getMarket(market).timeZone).date;
}

/** The regular hours of the market table, combined with a provider's holidays and half days. */
export class TradingCalendar {
  private readonly holidays: Map<string, MarketHoliday>;

  constructor(holidays: CalendarHoliday[] = []) {
    this.holidays = new Map(holidays.map((holiday) => [holiday.market + holiday.date, holiday]));
  }

  isTradingDay(market: string, date: string): boolean {
    const isClosedAllDay = this.findHoliday(market, date)?.earlyCloseTime === null;
    return !isClosedAllDay && getMarket(market).tradingWeekdays.includes(getWeekday(date));
  }

  /** Returns false during a lunch break, and from the closing minute on. */
  isOpen(market: string, instant: Date): boolean {
    const { timeZone, openTime, lunchBreak } = getMarket(market);
    const { date, time } = convertToLocalTime(instant, timeZone);
    const isWithinHours = time >= openTime && time < this.getLocalCloseTime(market, date);
    const isLunchBreak =
      lunchBreak !== null && time >= lunchBreak.startTime && time < lunchBreak.endTime;
    return isWithinHours && !isLunchBreak && this.isTradingDay(market, date);
  }

  getOpenTime(market: string, date: string): Date {
    const { timeZone, openTime } = getMarket(market);
    return convertToInstant({ date, time: openTime }, timeZone);
  }

  getCloseTime(market: string, date: string): Date {
    const time = this.getLocalCloseTime(market, date);
    return convertToInstant({ date, time }, getMarket(market).timeZone);
  }

  /** Returns the last trading day before `date`. */
  getPreviousSessionDate(market: string, date: string): string {
    let previousDate = addDays(date, -1);
    while (!this.isTradingDay(market, previousDate)) {
      previousDate = addDays(previousDate, -1);
    }
    return previousDate;
  }

  /** Returns the date of the latest session that opened at or before `time`. */
  getLastOpenedSessionDate(market: string, time: Date): string {
    const date = getMarketDate(market, time);
    const hasOpened = this.isTradingDay(market, date) && time >= this.getOpenTime(market, date);
    return hasOpened ? date : this.getPreviousSessionDate(market, date);
  }

  /** Returns the date of the latest session that closed at or before `time`. */
  getLastClosedSessionDate(market: string, time: Date): string {
    const date = this.getLastOpenedSessionDate(market, time);
    const hasClosed = time >= this.getCloseTime(market, date);
    return hasClosed ? date : this.getPreviousSessionDate(market, date);
  }

  private findHoliday(market: string, date: string): MarketHoliday | undefined {
    return this.holidays.get(market + date);
  }

  private getLocalCloseTime(market: string, date: string): string {
    return this.findHoliday(market, date)?.earlyCloseTime ?? getMarket(market).closeTime;
  }
}
