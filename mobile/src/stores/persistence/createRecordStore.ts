import { createStore } from 'zustand';

import type { PersistedStore } from './PersistedStore';
import { readRecords, writeRecords, type StoredFormat } from './storedFormat';

/** The state maps each id to its record. */
interface RecordStore<Data> extends PersistedStore<Record<string, Data>> {
  /** Inserts or replaces each record. */
  put: (...records: Data[]) => void;
  remove: (id: string) => void;
}

/**
 * Creates a persisted collection. Each record has its own storage key, so a corrupt record
 * affects no other and no value approaches Android's 2 MB limit.
 */
export function createRecordStore<Data>(
  format: StoredFormat<Data>,
  getId: (record: Data) => string,
): RecordStore<Data> {
  const { setState, ...store } = createStore<Record<string, Data>>(() => ({}));

  return {
    ...store,
    load: async () => setState(await readRecords(format), true),
    reset: () => setState({}, true),
    put: (...records) => {
      const entries = records.map((record): [string, Data] => [getId(record), record]);
      setState(Object.fromEntries(entries));
      writeRecords(format, entries);
    },
    remove: (id) => {
      const { [id]: removedRecord, ...remainingRecords } = store.getState();
      setState(remainingRecords, true);
      writeRecords(format, [[id, undefined]]);
    },
  };
}
