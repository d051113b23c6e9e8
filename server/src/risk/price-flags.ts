import { compareWithTolerance } from '../indicators/statistics.js';
import { findRecentUnverifiedGap } from '../ingestion/unverified-gaps.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { RiskFlag } from './schemas.js';

const ONE_CENT_USD = 0.01;
const DEEP_DRAWDOWN_PCT = 90;
/** The 50-day average holds prices from before a gap for this long. */
const GAP_SESSION_COUNT = 50;

export function flagSubPennyPrice(priceUsd: number | null): RiskFlag | null {
  return priceUsd !== null && priceUsd < ONE_CENT_USD ? { code: 'subPennyPrice', priceUsd } : null;
}

export function flagDeepDrawdown(
  drawdownPct: number | null,
  high52: number | null,
): RiskFlag | null {
  if (drawdownPct === null || high52 === null) {
    return null;
  }
  return compareWithTolerance(drawdownPct, DEEP_DRAWDOWN_PCT) >= 0
    ? { code: 'deepDrawdown', drawdownPct, high52 }
    : null;
}

export function flagUnverifiedPriceGap(bars: DailyBar[]): RiskFlag | null {
  const gap = findRecentUnverifiedGap(bars, GAP_SESSION_COUNT);
  return gap && { code: 'unverifiedPriceGap', ...gap };
}
