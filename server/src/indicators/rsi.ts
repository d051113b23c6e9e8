import { computeEma, subtractSeries } from './moving-averages.js';

export const OVERSOLD_RSI = 30;
export const OVERBOUGHT_RSI = 70;

const RSI_PERIOD = 14;

/** Returns Wilder's RSI for each close from the 15th on. Like TA-Lib, it is 0 without a change. */
export function computeRsi(closes: number[]): number[] {
  const changes = subtractSeries(closes, closes.slice(0, -1));
  const gains = changes.map((change) => Math.max(change, 0));
  const averageGains = computeEma(gains, RSI_PERIOD, 1 / RSI_PERIOD);
  const averageMoves = computeEma(changes.map(Math.abs), RSI_PERIOD, 1 / RSI_PERIOD);
  return averageGains.map((averageGain, index) => {
    const averageMove = averageMoves[index] ?? 0;
    return averageMove === 0 ? 0 : 100 * (averageGain / averageMove);
  });
}

/** Returns true when the 15 closes that end at `index` are equal. */
export function hasFlatCloses(closes: number[], index: number): boolean {
  return (
    index >= RSI_PERIOD &&
    closes.slice(index - RSI_PERIOD, index).every((close) => close === closes[index])
  );
}
