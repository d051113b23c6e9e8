import type { Quote } from '../api/types';

interface YearRange {
  low: number;
  high: number;
  /** Of the price: 0 at `low` and 1 at `high`. */
  position: number;
}

/** Returns the displayed 52-week range. Unlike `high52` and `low52`, it includes today. */
export function getYearRange({ price, dayLow, dayHigh, low52, high52 }: Quote): YearRange | null {
  if (low52 === null || high52 === null) {
    return null;
  }
  const low = Math.min(low52, dayLow ?? price, price);
  const high = Math.max(high52, dayHigh ?? price, price);
  return { low, high, position: high === low ? 0.5 : (price - low) / (high - low) };
}
