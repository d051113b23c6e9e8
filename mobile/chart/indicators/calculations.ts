import type { KLineData } from 'klinecharts';

import { getSessionDate } from '../bars';

// The built-in RSI and MACD of klinecharts disagree with the signal card: its RSI is 100 for an
// untraded stock, and its MACD has other seeds and a doubled histogram. These follow TA-Lib.
// Each function returns one point per bar, with NaN where the indicator is undefined.

export const RSI_PERIOD = 14;

const MACD_PERIODS = { fast: 12, slow: 26, signal: 9 };

export type IndicatorPoint = Record<string, number>;

/** Returns a running average that is NaN until `period` values seed it with their mean. */
function createExponentialAverage(
  period: number,
  weight = 2 / (period + 1),
): (value: number) => number {
  let valueCount = 0;
  let average = 0;
  return (value) => {
    valueCount += 1;
    average += valueCount <= period ? value / period : (value - average) * weight;
    return valueCount < period ? NaN : average;
  };
}

export function calculateRsi(bars: KLineData[]): IndicatorPoint[] {
  const averageGain = createExponentialAverage(RSI_PERIOD, 1 / RSI_PERIOD);
  const averageMove = createExponentialAverage(RSI_PERIOD, 1 / RSI_PERIOD);
  let unchangedCount = 0;

  return bars.map(({ close }, index) => {
    const previousBar = bars[index - 1];
    if (!previousBar) {
      return { rsi: NaN };
    }
    const change = close - previousBar.close;
    const rsi = (100 * averageGain(Math.max(change, 0))) / averageMove(Math.abs(change));
    unchangedCount = change === 0 ? unchangedCount + 1 : 0;
    return { rsi: unchangedCount < RSI_PERIOD ? rsi : NaN };
  });
}

export function calculateMacd(bars: KLineData[]): IndicatorPoint[] {
  const averageFast = createExponentialAverage(MACD_PERIODS.fast);
  const averageSlow = createExponentialAverage(MACD_PERIODS.slow);
  const averageMacd = createExponentialAverage(MACD_PERIODS.signal);

  return bars.map(({ close }, index) => {
    // The fast average starts late, so that both seeds end on the same bar.
    const fastAverage = index < MACD_PERIODS.slow - MACD_PERIODS.fast ? NaN : averageFast(close);
    const macd = fastAverage - averageSlow(close);
    const signal = Number.isNaN(macd) ? NaN : averageMacd(macd);
    return { macd: Number.isNaN(signal) ? NaN : macd, signal, histogram: macd - signal };
  });
}

/** Weights each bar's typical price by its volume, starting again with each session. */
export function calculateVwap(bars: KLineData[]): IndicatorPoint[] {
  let session = { date: '', tradedValue: 0, volume: 0 };

  return bars.map(({ timestamp, high, low, close, volume = 0 }) => {
    const date = getSessionDate(timestamp);
    if (date !== session.date) {
      session = { date, tradedValue: 0, volume: 0 };
    }
    session.tradedValue += ((high + low + close) / 3) * volume;
    session.volume += volume;
    return { vwap: session.tradedValue / session.volume };
  });
}
