import type { DailyBar, PriceBar } from '../providers/market-data-provider.js';
import { computeMean, computeMedian } from './statistics.js';

/** The relative volume from which a session is a volume surge. */
export const VOLUME_SURGE_RATIO = 3;

const VOLUME_WINDOW_SIZE = 20;

function findPreviousBars(bars: PriceBar[], index: number): PriceBar[] | null {
  return index < VOLUME_WINDOW_SIZE ? null : bars.slice(index - VOLUME_WINDOW_SIZE, index);
}

/** Returns the mean of the 20 bars before `index` in whole shares, or null with fewer bars. */
export function computeAverageVolume(bars: PriceBar[], index: number): number | null {
  const previousBars = findPreviousBars(bars, index);
  return previousBars && Math.round(computeMean(previousBars.map(({ volume }) => volume)));
}

/** Returns null when the average volume is null or 0, because the ratio is undefined. */
export function computeRelativeVolume(bars: PriceBar[], index: number): number | null {
  const bar = bars[index];
  const averageVolume = computeAverageVolume(bars, index);
  return bar && averageVolume ? bar.volume / averageVolume : null;
}

/** Returns the median of close × volume over the 20 bars before `index`, or null with fewer. */
export function computeMedianTradedValue(bars: PriceBar[], index: number): number | null {
  const previousBars = findPreviousBars(bars, index);
  return previousBars && computeMedian(previousBars.map(({ close, volume }) => close * volume));
}

export function findLastTradeDate(bars: DailyBar[]): string | null {
  return bars.findLast(({ volume }) => volume > 0)?.date ?? null;
}
