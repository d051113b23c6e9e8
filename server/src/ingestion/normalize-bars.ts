import type { DailyBar } from '../providers/market-data-provider.js';

export function isPositive(value: number | null): value is number {
  return value !== null && Number.isFinite(value) && value > 0;
}

/** Returns whole shares. An invalid volume, or one that would overflow its column, becomes 0. */
export function normalizeVolume(volume: number): number {
  return volume > 0 && volume <= Number.MAX_SAFE_INTEGER ? Math.round(volume) : 0;
}

function normalizeBar({ date, open, high, low, close, volume }: DailyBar): DailyBar {
  const validOpen = isPositive(open) ? open : close;
  return {
    date,
    open: validOpen,
    high: isPositive(high) ? high : Math.max(validOpen, close),
    low: isPositive(low) ? low : Math.min(validOpen, close),
    close,
    volume: normalizeVolume(volume),
  };
}

function compareDates(left: DailyBar, right: DailyBar): number {
  if (left.date === right.date) {
    return 0;
  }
  return left.date < right.date ? -1 : 1;
}

/**
 * Returns the bars that have a positive close, in date order. Of several bars with one date, the
 * last in `bars` is kept. Volumes become integers, and other invalid prices are filled in.
 */
export function normalizeBars(bars: DailyBar[]): DailyBar[] {
  return bars
    .filter(({ close }) => isPositive(close))
    .sort(compareDates)
    .filter(({ date }, index, sortedBars) => date !== sortedBars[index + 1]?.date)
    .map(normalizeBar);
}
