import type { DailyBar } from '../providers/market-data-provider.js';
import { getPriceRatio, type SplitRecord } from './split-records.js';

/** A smaller split cannot be told apart from an ordinary overnight move. */
const MIN_REPAIRABLE_RATIO = 2;
/** A provider may adjust only the last few bars before a split. */
const EARLIER_BAR_COUNT = 3;

/** Two consecutive traded bars whose prices differ by a split's ratio. */
interface PriceStep {
  dateBefore: string;
  dateAfter: string;
}

/** Returns true when the overnight move from `previousBar` to `bar` is the ratio of `split`. */
function isSplitStep(previousBar: DailyBar, bar: DailyBar, split: SplitRecord): boolean {
  const priceRatio = getPriceRatio(split);
  const logStep = Math.log(bar.open / previousBar.close);
  return (
    Math.max(priceRatio, 1 / priceRatio) >= MIN_REPAIRABLE_RATIO &&
    Math.abs(logStep - Math.log(priceRatio)) < Math.abs(logStep) / 2
  );
}

function findUnappliedStep(bars: DailyBar[], split: SplitRecord): PriceStep | null {
  const tradedBars = bars.filter(({ volume }) => volume > 0);
  const splitIndex = tradedBars.findIndex(({ date }) => date >= split.date);
  for (let index = splitIndex; index >= splitIndex - EARLIER_BAR_COUNT; index--) {
    const bar = tradedBars[index];
    const previousBar = tradedBars[index - 1];
    if (bar && previousBar && isSplitStep(previousBar, bar, split)) {
      return { dateBefore: previousBar.date, dateAfter: bar.date };
    }
  }
  return null;
}

export function rescaleBar(bar: DailyBar, priceRatio: number): DailyBar {
  return {
    date: bar.date,
    open: bar.open * priceRatio,
    high: bar.high * priceRatio,
    low: bar.low * priceRatio,
    close: bar.close * priceRatio,
    volume: Math.round(bar.volume / priceRatio),
  };
}

function repairSplit(bars: DailyBar[], split: SplitRecord): DailyBar[] {
  const step = findUnappliedStep(bars, split);
  if (step === null) {
    return bars;
  }
  // The untraded bars inside the step are dropped, because their price scale is unknown.
  const earlierBars = bars.filter(({ date }) => date <= step.dateBefore);
  const laterBars = bars.filter(({ date }) => date >= step.dateAfter);
  return [...earlierBars.map((bar) => rescaleBar(bar, getPriceRatio(split))), ...laterBars];
}

/**
 * Applies those of `splits` that still show as a price step in `bars`. Providers apply most
 * splits themselves, so applying every record would adjust twice.
 */
export function repairSplits(bars: DailyBar[], splits: SplitRecord[]): DailyBar[] {
  return splits.reduce(repairSplit, bars);
}

/**
 * From a split's morning on, the provider may restate the bars before it. Beside stored bars that
 * are not restated, such a bar would show the split as a move, so it gets their scale back.
 */
export function convertToStoredScale(
  bar: DailyBar,
  storedBars: DailyBar[],
  splits: SplitRecord[],
  today: string,
): DailyBar {
  const previousBar = storedBars.findLast(({ date }) => date < bar.date);
  const split = splits.find(({ date }) => date > bar.date && date <= today);
  return previousBar && split && isSplitStep(previousBar, bar, split)
    ? rescaleBar(bar, 1 / getPriceRatio(split))
    : bar;
}
