import { createStore } from 'zustand';

import type { PersistedStore } from './PersistedStore';
import { readRecords, writeRecords, type StoredFormat } from './storedFormat';

const RECORD_ID = 'value';

interface ValueStore<Value> extends PersistedStore<Value> {
  update: (changes: Partial<Value>) => void;
}

/** Creates a persisted store of one object, such as the settings. */
export function createValueStore<Value extends object>(
  format: StoredFormat<Value>,
  createDefaultValue: () => Value,
): ValueStore<Value> {
  const { setState, ...store } = createStore(createDefaultValue);

  return {
    ...store,
    load: async () => {
      const records = await readRecords(format);
      setState(records[RECORD_ID] ?? createDefaultValue(), true);
    },
    reset: () => setState(createDefaultValue(), true),
    update: (changes) => {
      setState(changes);
      writeRecords(format, [[RECORD_ID, store.getState()]]);
    },
  };
}
