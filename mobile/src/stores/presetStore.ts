import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { isSameName } from '../domain/names';
import { screenerFilterSchema, type ScreenerFilter } from '../domain/screenerFilter';
import { createRecordStore } from './persistence/createRecordStore';
import { presetRunStore } from './presetRunStore';

export const MAX_PRESET_NAME_LENGTH = 40;

const presetSchema = screenerFilterSchema.extend({
  id: z.string(),
  name: z.string().min(1).max(MAX_PRESET_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type ScreenerPreset = z.infer<typeof presetSchema>;

export const presetStore = createRecordStore(
  { name: 'presets', version: 1, schema: presetSchema },
  (preset) => preset.id,
);

/** Returns the presets, most recently saved first. */
export function usePresets(): ScreenerPreset[] {
  const presetById = useStore(presetStore);
  return useMemo(
    () =>
      Object.values(presetById).sort(
        (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),
    [presetById],
  );
}

export function findPresetByName(name: string): ScreenerPreset | undefined {
  return Object.values(presetStore.getState()).find((preset) => isSameName(preset.name, name));
}

export function deletePreset(presetId: string): void {
  presetStore.remove(presetId);
  presetRunStore.remove(presetId);
}

/** Overwrites the preset named `name`, if there is one. */
export function savePreset(name: string, filter: ScreenerFilter): void {
  const updatedAt = new Date().toISOString();
  const { id, createdAt } = findPresetByName(name) ?? { id: randomUUID(), createdAt: updatedAt };
  presetStore.put({ ...filter, id, name, createdAt, updatedAt });
  // The matches of the previous filter are no baseline for this one.
  presetRunStore.remove(id);
}

/** Deletes any other preset named `name`. */
export function renamePreset(preset: ScreenerPreset, name: string): void {
  const sameNamePreset = findPresetByName(name);
  presetStore.put({ ...preset, name, updatedAt: new Date().toISOString() });
  if (sameNamePreset && sameNamePreset.id !== preset.id) {
    deletePreset(sameNamePreset.id);
  }
}
