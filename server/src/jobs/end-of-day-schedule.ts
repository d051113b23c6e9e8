import { TradingCalendar } from '../exchanges/trading-calendar.js';
import { addDays, HOUR_MS } from '../time.js';
import type { Schedule } from './scheduler/schedules.js';

/** Listed stocks with partial volume, then their corrections, then the complete OTC tiers. */
const US_HOURS_AFTER_CLOSE = [0.5, 5, 14.5];
const OTHER_HOURS_AFTER_CLOSE = 3;
/** For this long, a session that arrived empty or truncated is requested again. */
const INCOMPLETE_SESSION_DAY_COUNT = 7;

/** Has no holidays, so that a wrong holiday entry cannot cause a session to be skipped. */
const WEEKDAY_CALENDAR = new TradingCalendar();

/** What the worker has loaded for a market. */
interface LoadProgress {
  /** The latest complete session of each exchange that has one. */
  exchangeSessionDates: string[];
  /** Null before the first load. */
  lastSuccessAt: Date | null;
}

/** Returns the times at which a session's bulk file is loaded, in ascending order. */
function getLoadTimes(market: string, date: string): Date[] {
  const closeMs = WEEKDAY_CALENDAR.getCloseTime(market, date).getTime();
  if (market === 'US') {
    return US_HOURS_AFTER_CLOSE.map((hourCount) => new Date(closeMs + hourCount * HOUR_MS));
  }
  const nextOpenMs = WEEKDAY_CALENDAR.getOpenTime(market, addDays(date, 1)).getTime();
  return [new Date(closeMs + OTHER_HOURS_AFTER_CLOSE * HOUR_MS), new Date(nextOpenMs - HOUR_MS)];
}

function findLatestLoad(market: string, now: Date): { date: string; loadTime: Date } {
  let date = WEEKDAY_CALENDAR.getLastClosedSessionDate(market, now);
  for (;;) {
    const loadTime = getLoadTimes(market, date).findLast((time) => time <= now);
    if (loadTime) {
      return { date, loadTime };
    }
    date = WEEKDAY_CALENDAR.getPreviousSessionDate(market, date);
  }
}

export function scheduleEndOfDay(market: string): Schedule {
  return (now) => findLatestLoad(market, now).loadTime;
}

/** Returns the session that every exchange has reached, except one that has stopped advancing. */
function findCompleteSessionDate(exchangeSessionDates: string[]): string | undefined {
  const dates = exchangeSessionDates.toSorted();
  return dates.find((date) =>
    dates.every((other) => other <= addDays(date, INCOMPLETE_SESSION_DAY_COUNT)),
  );
}

/** Returns the latest session, preceded by those that were missed or incomplete. */
export function listSessionsToLoad(
  market: string,
  { exchangeSessionDates, lastSuccessAt }: LoadProgress,
  calendar: TradingCalendar,
  now: Date,
): string[] {
  const lastDate = findLatestLoad(market, now).date;
  const completeDate = findCompleteSessionDate(exchangeSessionDates);
  const oldestIncompleteDate = addDays(lastDate, -INCOMPLETE_SESSION_DAY_COUNT);
  const dates: string[] = [];
  for (let date = completeDate ?? lastDate; date < lastDate; date = addDays(date, 1)) {
    const isMissed =
      WEEKDAY_CALENDAR.isTradingDay(market, date) &&
      getLoadTimes(market, date).some((time) => lastSuccessAt === null || time > lastSuccessAt);
    const isIncomplete =
      calendar.isTradingDay(market, date) && date !== completeDate && date >= oldestIncompleteDate;
    if (isMissed || isIncomplete) {
      dates.push(date);
    }
  }
  return [...dates, lastDate];
}
