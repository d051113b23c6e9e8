import { registerOverlay, type Chart, type Coordinate, type OverlayFigure } from 'klinecharts';

import type { Drawing } from '../../src/domain/drawing';
import { formatPrice } from '../../src/format/price';
import type { DrawingEdit } from '../messages';
import { createTimeScale } from './timeScale';

const OVERLAY_NAME = 'drawing';
const HANDLE_RADIUS = 8;
const FIBONACCI_RATIOS = [0, 0.236, 0.382, 0.5, 0.618, 0.786, 1];

/** In pixels. The labels of a shorter retracement would overlap. */
const MIN_LABELLED_FIBONACCI_HEIGHT = 90;

type Endpoints = [start: Coordinate, end: Coordinate];

interface OverlayData {
  drawing: Drawing;
  isSelected: boolean;
}

function createLevel(startX: number, endX: number, y: number, label: string): OverlayFigure[] {
  const coordinates = [startX, endX].map((x) => ({ x, y }));
  return [
    { type: 'line', attrs: { coordinates }, styles: { size: 1 } },
    { type: 'text', attrs: { x: Math.min(startX, endX), y, text: label, baseline: 'bottom' } },
  ];
}

/** A retracement runs back from the end of the move, at 0%, to its start, at 100%. */
function createFibonacciLevels(drawing: Drawing, [start, end]: Endpoints): OverlayFigure[] {
  const hasAllLabels = Math.abs(start.y - end.y) >= MIN_LABELLED_FIBONACCI_HEIGHT;
  return FIBONACCI_RATIOS.flatMap((ratio) => {
    const price = drawing.end.price + (drawing.start.price - drawing.end.price) * ratio;
    const hasLabel = hasAllLabels || ratio % 0.5 === 0;
    const label = hasLabel ? `${(ratio * 100).toFixed(1)}% ${formatPrice(price)}` : '';
    return createLevel(start.x, end.x, end.y + (start.y - end.y) * ratio, label);
  });
}

function createBody(drawing: Drawing, endpoints: Endpoints, paneWidth: number): OverlayFigure[] {
  const [start, end] = endpoints;
  switch (drawing.tool) {
    case 'trendLine':
      return [{ type: 'line', attrs: { coordinates: endpoints } }];
    case 'horizontalLine':
      return createLevel(0, paneWidth, end.y, formatPrice(drawing.end.price));
    case 'rectangle': {
      const coordinates = [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }];
      return [{ type: 'polygon', attrs: { coordinates } }];
    }
    case 'fibonacci':
      return createFibonacciLevels(drawing, endpoints);
  }
}

function createHandles(
  { tool }: Drawing,
  endpoints: Endpoints,
  paneWidth: number,
): OverlayFigure[] {
  const centers = tool === 'horizontalLine' ? [{ x: paneWidth / 2, y: endpoints[1].y }] : endpoints;
  return centers.map((center) => ({ type: 'circle', attrs: { ...center, r: HANDLE_RADIUS } }));
}

// klinecharts only paints the drawings. Its own hit areas are too small for a finger.
registerOverlay<OverlayData>({
  name: OVERLAY_NAME,
  lock: true,
  createPointFigures: ({ overlay, coordinates, bounding }) => {
    const { drawing, isSelected } = overlay.extendData;
    const endpoints = coordinates as Endpoints;
    const body = createBody(drawing, endpoints, bounding.width);
    const handles = isSelected ? createHandles(drawing, endpoints, bounding.width) : [];
    return [...body, ...handles].map((figure) => ({ ...figure, ignoreEvent: true }));
  },
});

export function renderDrawings(chart: Chart, { drawings, selectedIndex }: DrawingEdit): void {
  const timeScale = createTimeScale(chart.getDataList());
  chart.removeOverlay();
  chart.createOverlay(
    drawings.map((drawing, index) => ({
      name: OVERLAY_NAME,
      points: [drawing.start, drawing.end].map(({ timestamp, price }) => ({
        dataIndex: timeScale.getIndex(timestamp),
        value: price,
      })),
      extendData: { drawing, isSelected: index === selectedIndex } satisfies OverlayData,
    })),
  );
}
