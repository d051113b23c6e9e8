import { z } from 'zod';

import { createRecordStore } from './persistence/createRecordStore';

/** A run holds up to 2,000 symbols, and every run is loaded at launch. */
const MAX_RUN_COUNT = 50;

const presetRunSchema = z.object({
  presetId: z.string(),
  symbols: z.array(z.string()),
  ranAt: z.iso.datetime(),
});

/** The symbols that each recently run preset last matched. */
export const presetRunStore = createRecordStore(
  { name: 'presetRuns', version: 1, schema: presetRunSchema },
  (run) => run.presetId,
);

/** Null `symbols` means too many matches to compare, which leaves the next run no baseline. */
export function recordPresetRun(presetId: string, symbols: string[] | null): void {
  if (symbols === null) {
    presetRunStore.remove(presetId);
    return;
  }
  presetRunStore.put({ presetId, symbols, ranAt: new Date().toISOString() });

  const runs = Object.values(presetRunStore.getState());
  runs.sort((first, second) => Date.parse(second.ranAt) - Date.parse(first.ranAt));
  for (const oldRun of runs.slice(MAX_RUN_COUNT)) {
    presetRunStore.remove(oldRun.presetId);
  }
}
