import { findLastTradeDate } from '../indicators/volume.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { LiquidityGrade, RiskFlag } from './schemas.js';

const MIN_MEDIUM_DOLLAR_VOLUME = 100_000;
const MIN_HIGH_DOLLAR_VOLUME = 1_000_000;

export function gradeLiquidity(medianDollarVolume: number | null): LiquidityGrade | null {
  if (medianDollarVolume === null) {
    return null;
  }
  if (medianDollarVolume < MIN_MEDIUM_DOLLAR_VOLUME) {
    return 'low';
  }
  return medianDollarVolume < MIN_HIGH_DOLLAR_VOLUME ? 'medium' : 'high';
}

export function flagLowLiquidity(medianDollarVolume: number | null): RiskFlag | null {
  return medianDollarVolume !== null && gradeLiquidity(medianDollarVolume) === 'low'
    ? { code: 'lowLiquidity', medianDollarVolume }
    : null;
}

/** `windowStartDate` is the first of the exchange's last five sessions, or null when unknown. */
export function flagNoRecentTrades(
  bars: DailyBar[],
  windowStartDate: string | null,
): RiskFlag | null {
  const lastTradeDate = findLastTradeDate(bars);
  // A history without a trade is evidence only from its first bar on.
  const untradedSince = lastTradeDate ?? bars[0]?.date;
  return untradedSince !== undefined && windowStartDate !== null && untradedSince < windowStartDate
    ? { code: 'noRecentTrades', lastTradeDate }
    : null;
}
