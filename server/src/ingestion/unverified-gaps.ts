import { computeRelativeVolume } from '../indicators/volume.js';
import type { DailyBar } from '../providers/market-data-provider.js';

const MIN_GAP_RATIO = 4;
/** Real news that multiplies a price also brings at least this multiple of the average volume. */
const CONFIRMING_RELATIVE_VOLUME = 10;

interface PriceGap {
  date: string;
  previousClose: number;
  open: number;
}

/**
 * Returns the gap at `index` when it is probably an unrecorded split or a bad print. `bars` must
 * be split-repaired, so that no recorded split explains the gap.
 */
export function findUnverifiedGap(bars: DailyBar[], index: number): PriceGap | null {
  const bar = bars[index];
  const previousBar = bars[index - 1];
  if (!bar || !previousBar || bar.open < MIN_GAP_RATIO * previousBar.close) {
    return null;
  }
  const relativeVolume = computeRelativeVolume(bars, index);
  return relativeVolume !== null && relativeVolume < CONFIRMING_RELATIVE_VOLUME
    ? { date: bar.date, previousClose: previousBar.close, open: bar.open }
    : null;
}

/** Returns the latest unverified gap within the last `barCount` bars. */
export function findRecentUnverifiedGap(bars: DailyBar[], barCount: number): PriceGap | null {
  for (let index = bars.length - 1; index >= bars.length - barCount; index--) {
    const gap = findUnverifiedGap(bars, index);
    if (gap) {
      return gap;
    }
  }
  return null;
}
