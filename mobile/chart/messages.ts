// The chart page bundles this file, and only a namespace import of zod can be tree-shaken.
import * as z from 'zod';

import { chartLayoutSchema } from '../src/domain/chartLayout';
import { DRAWING_TOOLS, drawingSchema } from '../src/domain/drawing';
import { LANGUAGES } from '../src/domain/language';
import { COLOR_TOKENS } from '../src/theme/tokens';

const candleSchema = z.object({
  time: z.string(),
  open: z.number(),
  high: z.number(),
  low: z.number(),
  close: z.number(),
  volume: z.number(),
});

const contentSchema = z.object({
  series: z.object({
    items: z.array(candleSchema),
    warmupItems: z.array(candleSchema),
    interval: z.enum(['5m', '1h', '1d']),
  }),
  /** The user's pan and zoom last until this value changes. */
  range: z.string(),
  /** The exchange's IANA time zone. Intraday times are the device's while it is unknown. */
  timeZone: z.string().optional(),
  /** The quote's change, whose direction colours the label of the last price. */
  changePct: z.number().nullable(),
  layout: chartLayoutSchema,
  colors: z.record(z.enum(COLOR_TOKENS), z.string().regex(/^#[\da-f]{6}$/)),
  language: z.enum(LANGUAGES),
  labels: z.record(z.enum(['open', 'high', 'low', 'close', 'volume', 'signal']), z.string()),
});

const editorStateSchema = z.object({
  drawings: z.array(drawingSchema),
  isEditing: z.boolean(),
  tool: z.enum(DRAWING_TOOLS).nullable(),
  selectedIndex: z.int().nonnegative().nullable(),
});

/** A message from the app to the page. */
export const chartCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setContent'), content: contentSchema }),
  z.object({ type: z.literal('setEditorState'), state: editorStateSchema }),
  z.object({ type: z.literal('captureImage') }),
]);

const drawingEditSchema = editorStateSchema.pick({ drawings: true, selectedIndex: true });

/** A message from the page to the app. */
export const chartEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('failed') }),
  z.object({ type: z.literal('gestureChanged'), isActive: z.boolean() }),
  z.object({ type: z.literal('drawingsEdited'), edit: drawingEditSchema }),
  z.object({
    type: z.literal('imageCaptured'),
    dataUri: z.string().startsWith('data:image/png;base64,'),
  }),
]);

export type ChartContent = z.infer<typeof contentSchema>;
export type EditorState = z.infer<typeof editorStateSchema>;
export type DrawingEdit = z.infer<typeof drawingEditSchema>;
export type ChartCommand = z.infer<typeof chartCommandSchema>;
export type ChartEvent = z.infer<typeof chartEventSchema>;
