import { createIndicatorLookup, SMA_PERIOD } from '../indicators/indicator-series.js';
import { computeChangePct } from '../indicators/statistics.js';
import { computeAsTradedCloses, type SplitRecord } from '../ingestion/split-records.js';
import { findUnverifiedGap } from '../ingestion/unverified-gaps.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import { getReadingsKey } from './readings.js';

export const MAX_PRICE_USD = 5;

const HOLDING_SESSION_COUNT = 5;

interface Sample {
  readingsKey: string;
  /** Over the five sessions after the readings. */
  returnPct: number;
}

/**
 * Returns one sample per five bars, where the close as traded was at most $5. Selecting on adjusted
 * closes would drop the stocks that later had a reverse split, which are the worst performers.
 * `usdPerUnit` is the value of one unit of the listing currency.
 */
export function collectSamples(
  bars: DailyBar[],
  splits: SplitRecord[],
  usdPerUnit: number,
): Sample[] {
  const closes = bars.map(({ close }) => close);
  const isLowPriced = computeAsTradedCloses(bars, splits).map(
    (close) => close * usdPerUnit <= MAX_PRICE_USD,
  );
  const getIndicators = createIndicatorLookup(closes);
  const samples: Sample[] = [];
  for (let index = SMA_PERIOD - 1; index < closes.length; index += HOLDING_SESSION_COUNT) {
    const close = closes[index];
    const laterClose = closes[index + HOLDING_SESSION_COUNT];
    if (close && laterClose && isLowPriced[index] && !findUnverifiedGap(bars, index)) {
      const readingsKey = getReadingsKey(close, getIndicators(index));
      if (readingsKey !== null) {
        samples.push({ readingsKey, returnPct: computeChangePct(close, laterClose) });
      }
    }
  }
  return samples;
}
