import { TradingCalendar } from '../src/exchanges/trading-calendar.js';
import type { DailyBar } from '../src/providers/market-data-provider.js';

/** The session of DEFAULT_TEST_TIME, a Friday. */
export const SESSION_DATE = '2026-07-10';

const calendar = new TradingCalendar();

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array(count).fill(value);
}

/**
 * Returns one bar per weekday up to `lastDate`. An element is a close or the fields of a bar. The
 * other prices default to the close, and the volume to 100,000.
 */
export function buildBars(
  elements: (number | Partial<DailyBar>)[],
  lastDate = SESSION_DATE,
): DailyBar[] {
  const bars = [];
  let date = lastDate;
  for (const element of elements.toReversed()) {
    const { close, ...fields } = typeof element === 'number' ? { close: element } : element;
    bars.unshift({ date, open: close, high: close, low: close, close, volume: 100_000, ...fields });
    date = calendar.getPreviousSessionDate('US', date);
  }
  return bars;
}

/** Returns a reverse split: 1-for-`oldShares`. */
export function buildReverseSplit(oldShares: number, date = SESSION_DATE) {
  return { date, newShares: 1, oldShares };
}

/** Returns closes that are multiplied by `dailyFactor` in each session. */
export function buildTrend(firstClose: number, dailyFactor: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => firstClose * dailyFactor ** index);
}
