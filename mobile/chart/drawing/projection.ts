import type { Chart, Coordinate, Point } from 'klinecharts';

import type { Anchor } from '../../src/domain/drawing';
import { PRICE_PANE_ID } from '../indicators/panes';
import { createTimeScale } from './timeScale';

/** Converts between anchors and pixels of the price pane at the current pan and zoom. */
export interface Projection {
  containsPosition: (position: Coordinate) => boolean;
  getPosition: (anchor: Anchor) => Coordinate;
  /** Snaps to the nearest bar. */
  getAnchor: (position: Coordinate) => Anchor;
}

export function createProjection(chart: Chart): Projection {
  const timeScale = createTimeScale(chart.getDataList());
  const size = chart.getSize(PRICE_PANE_ID, 'main');

  return {
    containsPosition: ({ x, y }) =>
      size !== null && x >= 0 && x <= size.width && y >= 0 && y <= size.height,
    getPosition: ({ timestamp, price }) =>
      chart.convertToPixel({
        dataIndex: timeScale.getIndex(timestamp),
        value: price,
      }) as Coordinate,
    getAnchor: (position) => {
      const [{ dataIndex, value }] = chart.convertFromPixel([position]) as [Point];
      return { timestamp: timeScale.getTimestamp(dataIndex), price: value };
    },
  };
}
