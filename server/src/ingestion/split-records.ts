import type { DailyBar, Split } from '../providers/market-data-provider.js';
import { addDays } from '../time.js';

export type SplitRecord = Omit<Split, 'symbol'>;

const DUPLICATE_WINDOW_DAYS = 7;
const DAYS_PER_YEAR = 365;

/** Returns the factor by which the split multiplies the price: 100 for 1-for-100. */
export function getPriceRatio({ newShares, oldShares }: SplitRecord): number {
  return oldShares / newShares;
}

/** Returns the first date of the 365 days before `date`. */
export function getYearStartDate(date: string): string {
  return addDays(date, -DAYS_PER_YEAR);
}

/** Keeps the first record of a split that the provider lists again within a week. */
export function removeDuplicateSplits(splits: SplitRecord[]): SplitRecord[] {
  return splits.filter(
    (split) =>
      !splits.some(
        (other) =>
          other.date < split.date &&
          other.date >= addDays(split.date, -DUPLICATE_WINDOW_DAYS) &&
          getPriceRatio(other) === getPriceRatio(split),
      ),
  );
}

/** Leaves out the splits that are scheduled after `date`. */
export function selectPastYearSplits(splits: SplitRecord[], date: string): SplitRecord[] {
  return splits.filter((split) => split.date <= date && split.date >= getYearStartDate(date));
}

/** Returns the closes of split-adjusted `bars` as they were quoted on their own dates. */
export function computeAsTradedCloses(bars: DailyBar[], splits: SplitRecord[]): number[] {
  const appliedSplits = splits.filter((split) => bars.some(({ date }) => date >= split.date));
  return bars.map(({ date, close }) =>
    appliedSplits.reduce(
      (price, split) => (date < split.date ? price / getPriceRatio(split) : price),
      close,
    ),
  );
}
