import { getMarketDate, type TradingCalendar } from '../exchanges/trading-calendar.js';
import { MINUTE_MS } from '../time.js';
import type { Schedule } from './scheduler/schedules.js';

/** The longest delay of the provider's quotes. */
const QUOTE_DELAY_MS = 20 * MINUTE_MS;
export const SWEEP_INTERVAL_MS = 15 * MINUTE_MS;

interface Sweep {
  /** Counts from 0 in each session. */
  index: number;
  startTime: Date;
}

/**
 * Returns the sweep interval that contains `now`. The first starts when delayed quotes reach the
 * open, and the last is the first to start after they reach the close.
 */
export function findCurrentSweep(
  market: string,
  now: Date,
  calendar: TradingCalendar,
): Sweep | null {
  const date = getMarketDate(market, now);
  const firstStartMs = calendar.getOpenTime(market, date).getTime() + QUOTE_DELAY_MS;
  const lastStartMs =
    calendar.getCloseTime(market, date).getTime() + QUOTE_DELAY_MS + SWEEP_INTERVAL_MS;
  const index = Math.floor((now.getTime() - firstStartMs) / SWEEP_INTERVAL_MS);
  const startMs = firstStartMs + index * SWEEP_INTERVAL_MS;
  const isInSession = calendar.isTradingDay(market, date) && index >= 0 && startMs <= lastStartMs;
  return isInSession ? { index, startTime: new Date(startMs) } : null;
}

export function scheduleSweeps(market: string): Schedule {
  return (now, calendar) => findCurrentSweep(market, now, calendar)?.startTime ?? null;
}
