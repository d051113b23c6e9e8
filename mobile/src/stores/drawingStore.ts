import { z } from 'zod';

import type { Quote } from '../api/types';
import { drawingSchema, mapAnchors, type Drawing } from '../domain/drawing';
import { getSplitPriceFactor } from '../domain/splitAdjustment';
import { createRecordStore } from './persistence/createRecordStore';

const stockDrawingsSchema = z.object({
  symbol: z.string(),
  drawings: z.array(drawingSchema),
  /** The prices of `drawings` reflect every split up to this date. */
  sessionDate: z.iso.date(),
});

export const drawingStore = createRecordStore(
  { name: 'drawings', version: 1, schema: stockDrawingsSchema },
  (record) => record.symbol,
);

/** Replaces the stock's drawings with `drawings`, whose prices are on the scale of `quote`. */
export function saveDrawings({ symbol, sessionDate }: Quote, drawings: Drawing[]): void {
  if (drawings.length === 0) {
    drawingStore.remove(symbol);
  } else {
    drawingStore.put({ symbol, drawings, sessionDate });
  }
}

export function addDrawings(quote: Quote, drawings: Drawing[]): void {
  const existingDrawings = drawingStore.getState()[quote.symbol]?.drawings ?? [];
  saveDrawings(quote, [...existingDrawings, ...drawings]);
}

/** Rescales the stock's drawings by the splits since they were saved. */
export function applyDrawingSplits(quote: Quote): void {
  const record = drawingStore.getState()[quote.symbol];
  const factor = record ? getSplitPriceFactor(quote, record.sessionDate) : 1;
  if (record && factor !== 1) {
    const drawings = record.drawings.map((drawing) =>
      mapAnchors(drawing, (anchor) => ({ ...anchor, price: anchor.price * factor })),
    );
    saveDrawings(quote, drawings);
  }
}

/** Drawings that already exist under `newSymbol` are newer, so they stay. */
export function renameDrawingSymbol(oldSymbol: string, newSymbol: string): void {
  const { [oldSymbol]: oldRecord, [newSymbol]: newRecord } = drawingStore.getState();
  if (oldRecord) {
    drawingStore.put(newRecord ?? { ...oldRecord, symbol: newSymbol });
    drawingStore.remove(oldSymbol);
  }
}
