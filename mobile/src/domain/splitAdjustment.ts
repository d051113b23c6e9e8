import type { Quote } from '../api/types';

/**
 * Returns the factor that converts a price of the session `priceDate` to the scale of `quote`:
 * 100 across a 1-for-100 reverse split, and 1 without a split.
 */
export function getSplitPriceFactor({ splits, sessionDate }: Quote, priceDate: string): number {
  return splits
    .filter(({ date }) => date > priceDate && date <= sessionDate)
    .reduce((factor, { newShares, oldShares }) => (factor * oldShares) / newShares, 1);
}
