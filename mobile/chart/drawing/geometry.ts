import type { Coordinate } from 'klinecharts';

import type { DrawingTool } from '../../src/domain/drawing';

/** A drawing in pixels. */
interface Shape {
  tool: DrawingTool;
  start: Coordinate;
  end: Coordinate;
}

export type ShapePart = 'start' | 'end' | 'body';

/** In pixels. It makes each handle and line a 44-point touch target. */
const TOUCH_RADIUS = 22;

export function getDistance(first: Coordinate, second: Coordinate): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function clampBetween(value: number, firstLimit: number, secondLimit: number): number {
  const min = Math.min(firstLimit, secondLimit);
  const max = Math.max(firstLimit, secondLimit);
  return Math.min(Math.max(value, min), max);
}

function findNearestPoint({ tool, start, end }: Shape, { x, y }: Coordinate): Coordinate {
  if (tool === 'horizontalLine') {
    return { x, y: end.y };
  }
  if (tool === 'trendLine') {
    const width = end.x - start.x;
    const height = end.y - start.y;
    const dotProduct = (x - start.x) * width + (y - start.y) * height;
    const fraction = clampBetween(dotProduct / Math.max(width ** 2 + height ** 2, 1), 0, 1);
    return { x: start.x + fraction * width, y: start.y + fraction * height };
  }
  return { x: clampBetween(x, start.x, end.x), y: clampBetween(y, start.y, end.y) };
}

/** Returns the part of `shape` within a finger's reach of `position`. A handle outranks the body. */
export function findTouchedPart(shape: Shape, position: Coordinate): ShapePart | null {
  const handle =
    getDistance(shape.start, position) < getDistance(shape.end, position) ? 'start' : 'end';
  if (shape.tool !== 'horizontalLine' && getDistance(shape[handle], position) <= TOUCH_RADIUS) {
    return handle;
  }
  return getDistance(findNearestPoint(shape, position), position) <= TOUCH_RADIUS ? 'body' : null;
}
