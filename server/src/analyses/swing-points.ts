import type { PriceBar } from '../providers/market-data-provider.js';

/** About one year of sessions. */
const LOOKBACK_BAR_COUNT = 252;
const NEIGHBOR_BAR_COUNT = 10;

/**
 * Returns each high that none of the 10 bars on either side exceeds, and each such low. The latest
 * bars are compared with the fewer bars that follow them, so a current extreme counts. A bar
 * without volume only repeats the previous close and is ignored.
 */
export function findSwingPrices(bars: PriceBar[]): number[] {
  const tradedBars = bars.slice(-LOOKBACK_BAR_COUNT).filter(({ volume }) => volume > 0);
  const swingPrices = new Set<number>();
  for (const [index, { high, low }] of tradedBars.entries()) {
    if (index < NEIGHBOR_BAR_COUNT) {
      continue;
    }
    const window = tradedBars.slice(index - NEIGHBOR_BAR_COUNT, index + NEIGHBOR_BAR_COUNT + 1);
    if (window.every((bar) => bar.high <= high)) {
      swingPrices.add(high);
    }
    if (window.every((bar) => bar.low >= low)) {
      swingPrices.add(low);
    }
  }
  return [...swingPrices];
}
