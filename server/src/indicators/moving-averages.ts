import { computeMean, computeSum } from './statistics.js';

/** Returns one average per value from the `period`-th on. */
export function computeSma(values: number[], period: number): number[] {
  const averages = values.slice(period - 1);
  let windowSum = computeSum(values.slice(0, period - 1));
  for (let index = 0; index < averages.length; index++) {
    windowSum += values[index + period - 1] ?? NaN;
    averages[index] = windowSum / period;
    windowSum -= values[index] ?? NaN;
  }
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
  const averages = values.slice(period - 1);
  averages[0] = average;
  for (let index = 1; index < averages.length; index++) {
    average += ((values[index + period - 1] ?? NaN) - average) * weight;
    averages[index] = average;
  }
  return averages;
}

/** Aligns two series at their last elements. `subtrahends` must not be the longer one. */
export function subtractSeries(minuends: number[], subtrahends: number[]): number[] {
  const offset = minuends.length - subtrahends.length;
  return subtrahends.map((subtrahend, index) => (minuends[index + offset] ?? NaN) - subtrahend);
}
