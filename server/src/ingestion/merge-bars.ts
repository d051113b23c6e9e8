import type { DailyBar } from '../providers/market-data-provider.js';
import { encodeBars } from './bar-encoding.js';
import { normalizeBars } from './normalize-bars.js';

/** Covers a year's chart and the earlier bars that its indicators need. */
const MAX_STORED_BAR_COUNT = 400;

/** Returns the encoded bars to store. A bar of `newBars` replaces the stored bar of its date. */
export function mergeBars(storedBars: DailyBar[], newBars: DailyBar[]): Buffer {
  return encodeBars(normalizeBars([...storedBars, ...newBars]).slice(-MAX_STORED_BAR_COUNT));
}
