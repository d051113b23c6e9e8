import type { Indicators } from '../indicators/indicator-series.js';
import { OVERBOUGHT_RSI, OVERSOLD_RSI } from '../indicators/rsi.js';
import { compareWithTolerance } from '../indicators/statistics.js';

function getRsiZone(rsi: number): string {
  if (rsi < OVERSOLD_RSI) {
    return 'oversold';
  }
  return rsi > OVERBOUGHT_RSI ? 'overbought' : 'neutral';
}

function getPosition(value: number, reference: number): string {
  const order = compareWithTolerance(value, reference);
  if (order === 0) {
    return 'equal';
  }
  return order > 0 ? 'above' : 'below';
}

/**
 * Returns the RSI zone, the price against SMA 50 and MACD against its signal line, such as
 * `oversold/below/above`. It is null when an indicator is missing.
 */
export function getReadingsKey(
  price: number,
  { rsi14, sma50, macd, macdSignal }: Indicators,
): string | null {
  if (rsi14 === null || sma50 === null || macd === null || macdSignal === null) {
    return null;
  }
  return `${getRsiZone(rsi14)}/${getPosition(price, sma50)}/${getPosition(macd, macdSignal)}`;
}
