const PLOT_SIZE = 100;

/** The plot, with a vertical margin for the width of the line. */
export const LINE_VIEW_BOX = `0 -4 ${PLOT_SIZE} ${PLOT_SIZE + 8}`;

/** Returns the `points` of an SVG polyline. One close, or equal closes, give a level line. */
export function getLinePoints(closes: number[]): string {
  const values = closes.length === 1 ? [...closes, ...closes] : closes;
  const max = Math.max(...values);
  const span = max - Math.min(...values);

  return values
    .map((value, index) => {
      const x = index / (values.length - 1);
      const y = span === 0 ? 0.5 : (max - value) / span;
      return [x, y].map((fraction) => Number((fraction * PLOT_SIZE).toFixed(2))).join(',');
    })
    .join(' ');
}
