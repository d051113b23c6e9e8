import { DateTime } from 'luxon';

import { rescaleBar } from '../ingestion/split-repair.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { CandleSeries } from './schemas.js';

/**
 * Prepends the bars of `longHistory` that are older than `storedBars`. They are scaled to match on
 * the first shared date, because the two may have been fetched on either side of a split.
 */
export function extendHistory(storedBars: DailyBar[], longHistory: DailyBar[]): DailyBar[] {
  const [firstBar] = storedBars;
  const sameDateBar = longHistory.find(({ date }) => date === firstBar?.date);
  if (!firstBar || !sameDateBar) {
    return storedBars;
  }
  const priceRatio = firstBar.close / sameDateBar.close;
  const olderBars = longHistory.filter(({ date }) => date < firstBar.date);
  return [...olderBars.map((bar) => rescaleBar(bar, priceRatio)), ...storedBars];
}

/** The range is the `monthCount` months that end on `lastDate`. */
export function buildDailySeries(
  bars: DailyBar[],
  lastDate: string,
  monthCount: number,
): CandleSeries {
  const lastWarmupDate = DateTime.fromISO(lastDate, { zone: 'UTC' })
    .minus({ months: monthCount })
    .toFormat('yyyy-MM-dd');
  const candles = bars.map(({ date, ...bar }) => ({ time: date, ...bar }));
  return {
    items: candles.filter(({ time }) => time > lastWarmupDate),
    warmupItems: candles.filter(({ time }) => time <= lastWarmupDate),
    interval: '1d',
  };
}
