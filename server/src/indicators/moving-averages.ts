import { computeMean } from './statistics.js';

/** Returns one average per value from the `period`-th on. */
export function computeSma(values: number[], period: number): number[] {
  const averages: number[] = [];
  let windowSum = 0;
  values.forEach((value, index) => {
    windowSum += value;
    if (index >= period - 1) {
      averages.push(windowSum / period);
      windowSum -= values[index - period + 1] ?? 0;
    }
  });
  return averages;
}

/**
 * Returns one exponential average per value from the `period`-th on, seeded with the mean of the
 * first `period` values. `weight` is the share of the newest value.
 */
export function computeEma(values: number[], period: number, weight = 2 / (period + 1)): number[] {
  if (values.length < period) {
    return [];
  }
  let average = computeMean(values.slice(0, period));
  const averages = [average];
  for (const value of values.slice(period)) {
    average += (value - average) * weight;
    averages.push(average);
  }
  return averages;
}

/** Aligns two series at their last elements. `subtrahends` must not be the longer one. */
export function subtractSeries(minuends: number[], subtrahends: number[]): number[] {
  const offset = minuends.length - subtrahends.length;
  return subtrahends.map((subtrahend, index) => (minuends[index + offset] ?? NaN) - subtrahend);
}
