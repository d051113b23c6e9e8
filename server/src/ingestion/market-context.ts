import { getMarketDate, type TradingCalendar } from '../exchanges/trading-calendar.js';
import type { MediaActivity } from '../risk/media-activity.js';
import type { FxTable } from './usd-conversion.js';

/** What the quotes of one market depend on, besides each stock's own data. */
export interface MarketContext {
  market: string;
  now: Date;
  calendar: TradingCalendar;
  fxTable: FxTable;
  /** By exchange. */
  latestSessionDates: Map<string, string>;
  mediaActivity: MediaActivity;
}

/** Returns the first of the `sessionCount` sessions that end with the session of `date`. */
export function getFirstSessionDate(
  { market, calendar }: MarketContext,
  date: string,
  sessionCount: number,
): string {
  let firstDate = date;
  for (let count = 1; count < sessionCount; count++) {
    firstDate = calendar.getPreviousSessionDate(market, firstDate);
  }
  return firstDate;
}

/**
 * Returns a filter that rejects the bars of a session in progress or in the future. It ignores
 * holidays, because providers list some on which the market trades.
 */
export function createClosedSessionFilter({
  market,
  now,
  calendar,
}: MarketContext): (bar: { date: string }) => boolean {
  const today = getMarketDate(market, now);
  const hasClosedToday = now >= calendar.getCloseTime(market, today);
  return ({ date }) => date < today || (date === today && hasClosedToday);
}
