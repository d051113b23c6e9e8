import { computeMacd } from './macd.js';
import { computeSma } from './moving-averages.js';
import { computeRsi, hasFlatCloses } from './rsi.js';

export const SMA_PERIOD = 50;

/** A value is null with too few closes. RSI is also null after 15 equal closes. */
export interface Indicators {
  rsi14: number | null;
  sma50: number | null;
  macd: number | null;
  macdSignal: number | null;
}

/** Returns a lookup of the indicators at an index of `closes`. None depends on a later close. */
export function createIndicatorLookup(closes: number[]): (index: number) => Indicators {
  const rsi = computeRsi(closes);
  const sma = computeSma(closes, SMA_PERIOD);
  const { macd, signal } = computeMacd(closes);
  return (index) => {
    // The series start at different closes, and all end at the last one.
    const indexFromEnd = index - closes.length;
    return {
      rsi14: hasFlatCloses(closes, index) ? null : (rsi.at(indexFromEnd) ?? null),
      sma50: sma.at(indexFromEnd) ?? null,
      macd: macd.at(indexFromEnd) ?? null,
      macdSignal: signal.at(indexFromEnd) ?? null,
    };
  };
}
