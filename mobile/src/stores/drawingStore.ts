import { z } from 'zod';

import { drawingSchema } from '../domain/drawing';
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

/** Drawings that already exist under `newSymbol` are newer, so they stay. */
export function renameDrawingSymbol(oldSymbol: string, newSymbol: string): void {
  const { [oldSymbol]: oldRecord, [newSymbol]: newRecord } = drawingStore.getState();
  if (oldRecord) {
    drawingStore.put(newRecord ?? { ...oldRecord, symbol: newSymbol });
    drawingStore.remove(oldSymbol);
  }
}
