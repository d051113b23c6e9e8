export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN when `values` is empty. */
export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

/** Returns NaN when `values` is empty. */
export function computeMedian(values: number[]): number {
  const sortedValues = Float64Array.from(values).sort();
  const middleIndex = (values.length - 1) / 2;
  return computeMean([...sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1)]);
}

export function computeChangePct(previousValue: number, value: number): number {
  return ((value - previousValue) / previousValue) * 100;
}

const RELATIVE_TOLERANCE = 1e-9;

/** Returns -1, 0 or 1. Values that differ only by floating-point error are equal. */
export function compareWithTolerance(left: number, right: number): number {
  const tolerance = RELATIVE_TOLERANCE * Math.max(Math.abs(left), Math.abs(right));
  return Math.abs(left - right) <= tolerance ? 0 : Math.sign(left - right);
}
