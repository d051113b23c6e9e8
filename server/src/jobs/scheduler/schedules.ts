import { getMarket } from '../../exchanges/exchanges.js';
import { convertToInstant } from '../../exchanges/local-time.js';
import { getMarketDate, type TradingCalendar } from '../../exchanges/trading-calendar.js';
import { addDays } from '../../time.js';

/**
 * Returns a job's latest scheduled time at or before `now`, or null when it must not run now.
 * However many times were missed during downtime, the job therefore runs once.
 */
export type Schedule = (now: Date, calendar: TradingCalendar) => Date | null;

export function scheduleAtInterval(intervalMs: number): Schedule {
  return (now) => new Date(now.getTime() - (now.getTime() % intervalMs));
}

/** `time` is `HH:MM` in the market's time zone. */
export function scheduleDaily(market: string, time: string): Schedule {
  const { timeZone } = getMarket(market);
  return (now) => {
    const date = getMarketDate(market, now);
    const timeToday = convertToInstant({ date, time }, timeZone);
    return timeToday <= now
      ? timeToday
      : convertToInstant({ date: addDays(date, -1), time }, timeZone);
  };
}
