import {
  computeAsTradedCloses,
  getPriceRatio,
  selectPastYearSplits,
  type SplitRecord,
} from '../ingestion/split-records.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { RiskFlag } from './schemas.js';

/** Nasdaq sends a deficiency notice after 30 consecutive closes under $1. */
const MINIMUM_BID_USD = 1;
const MINIMUM_BID_SESSION_COUNT = 30;

const LIMITED_DISCLOSURE_EXCHANGES = ['PINK', 'GREY', 'OTC'];

/** `splits` must be in date order. */
export function flagRecentReverseSplit(splits: SplitRecord[], today: string): RiskFlag | null {
  const reverseSplits = selectPastYearSplits(splits, today).filter(
    (split) => getPriceRatio(split) > 1,
  );
  const latestSplit = reverseSplits.at(-1);
  return latestSplit
    ? { code: 'recentReverseSplit', ...latestSplit, splitCount: reverseSplits.length }
    : null;
}

export function flagBelowMinimumBid(
  exchange: string,
  bars: DailyBar[],
  splits: SplitRecord[],
): RiskFlag | null {
  if (exchange !== 'NASDAQ') {
    return null;
  }
  const closes = computeAsTradedCloses(bars, splits);
  const lastCompliantIndex = closes.findLastIndex((close) => close >= MINIMUM_BID_USD);
  const sessionCount = closes.length - 1 - lastCompliantIndex;
  return sessionCount >= MINIMUM_BID_SESSION_COUNT
    ? { code: 'belowMinimumBid', sessionCount }
    : null;
}

export function flagLimitedDisclosure(exchange: string): RiskFlag | null {
  return LIMITED_DISCLOSURE_EXCHANGES.includes(exchange)
    ? { code: 'limitedDisclosure', exchange }
    : null;
}
