import { getMarketDate, type TradingCalendar } from '../exchanges/trading-calendar.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { MediaActivity } from '../risk/media-activity.js';
import { addDays } from '../time.js';
import { isPositive } from './normalize-bars.js';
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
 * Returns the bars that have a positive close and whose session has ended. It ignores holidays,
 * because providers list some on which the market trades.
 */
export function selectClosedBars<Bar extends DailyBar>(
  bars: Bar[],
  { market, now, calendar }: MarketContext,
): Bar[] {
  const today = getMarketDate(market, now);
  const lastDate = now >= calendar.getCloseTime(market, today) ? today : addDays(today, -1);
  return bars.filter(({ date, close }) => date <= lastDate && isPositive(close));
}
