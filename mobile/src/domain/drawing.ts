// The chart page bundles this file, and only a namespace import of zod can be tree-shaken.
import * as z from 'zod';

export const DRAWING_TOOLS = ['trendLine', 'horizontalLine', 'rectangle', 'fibonacci'] as const;

export type DrawingTool = (typeof DRAWING_TOOLS)[number];

const anchorSchema = z.object({
  /** The exchange's wall-clock time, read as UTC epoch milliseconds. It is valid on every range. */
  timestamp: z.number(),
  price: z.number(),
});

export type Anchor = z.infer<typeof anchorSchema>;

/** A horizontal line lies at the price of `end`. */
export const drawingSchema = z.object({
  tool: z.enum(DRAWING_TOOLS),
  start: anchorSchema,
  end: anchorSchema,
});

export type Drawing = z.infer<typeof drawingSchema>;

export function mapAnchors(drawing: Drawing, mapAnchor: (anchor: Anchor) => Anchor): Drawing {
  return { ...drawing, start: mapAnchor(drawing.start), end: mapAnchor(drawing.end) };
}
