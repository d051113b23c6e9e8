const DAY_MS = 24 * 60 * 60_000;

/** Converts between a time and a fractional bar index. */
interface TimeScale {
  getIndex: (timestamp: number) => number;
  getTimestamp: (index: number) => number;
}

/**
 * Interpolates between neighbouring bars. Beyond the bars it extrapolates at their mean spacing,
 * which includes nights and weekends, so a line keeps its slope on a range that lacks its anchors.
 */
export function createTimeScale(bars: { timestamp: number }[]): TimeScale {
  const lastIndex = bars.length - 1;
  const getBarTimestamp = (index: number): number => bars[index]?.timestamp ?? 0;
  const meanSpacing =
    lastIndex > 0 ? (getBarTimestamp(lastIndex) - getBarTimestamp(0)) / lastIndex : DAY_MS;

  /** Returns the duration of one index step at `offset` from the bar at `barIndex`. */
  function getSpacing(barIndex: number, offset: number): number {
    const isBetweenBars = offset >= 0 && barIndex < lastIndex;
    return isBetweenBars ? getBarTimestamp(barIndex + 1) - getBarTimestamp(barIndex) : meanSpacing;
  }

  return {
    getIndex: (timestamp) => {
      const precedingIndex = bars.findLastIndex((bar) => bar.timestamp <= timestamp);
      const barIndex = Math.max(0, precedingIndex);
      const offset = timestamp - getBarTimestamp(barIndex);
      return barIndex + offset / getSpacing(barIndex, offset);
    },
    getTimestamp: (index) => {
      const barIndex = Math.max(0, Math.min(Math.floor(index), lastIndex));
      const offset = index - barIndex;
      return Math.round(getBarTimestamp(barIndex) + offset * getSpacing(barIndex, offset));
    },
  };
}
