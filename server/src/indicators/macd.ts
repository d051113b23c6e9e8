import { computeEma, subtractSeries } from './moving-averages.js';

const FAST_PERIOD = 12;
const SLOW_PERIOD = 26;
const SIGNAL_PERIOD = 9;

interface MacdSeries {
  macd: number[];
  signal: number[];
}

/** Returns both lines for each close from the 34th on. */
export function computeMacd(closes: number[]): MacdSeries {
  // Like TA-Lib, seed both averages on windows that end at the same close.
  const fastAverages = computeEma(closes.slice(SLOW_PERIOD - FAST_PERIOD), FAST_PERIOD);
  const macd = subtractSeries(fastAverages, computeEma(closes, SLOW_PERIOD));
  return { macd: macd.slice(SIGNAL_PERIOD - 1), signal: computeEma(macd, SIGNAL_PERIOD) };
}
