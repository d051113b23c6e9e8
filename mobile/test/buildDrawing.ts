import type { Drawing, DrawingTool } from '../src/domain/drawing';

/** `start` and `end` are `[timestamp, price]`. */
export function buildDrawing(start, end, tool: DrawingTool = 'trendLine'): Drawing {
  return {
    tool,
    start: { timestamp: start[0], price: start[1] },
    end: { timestamp: end[0], price: end[1] },
  };
}
