import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { CACHE_KEY_PREFIX, removeEntries, removeKeys } from './storageKeys';

export const useWriteStatus = create(() => ({ hasFailedWrite: false }));

/** The latest unwritten text of each key; null removes the key. */
const pendingWrites = new Map<string, string | null>();

let latestFlush = Promise.resolve();

async function writePendingBatch(): Promise<void> {
  const batch = [...pendingWrites];
  const updates = batch.filter((write): write is [string, string] => write[1] !== null);
  // Removals go first, so that deleting records frees space on a full device.
  await removeKeys(batch.filter(([, text]) => text === null).map(([key]) => key));
  if (updates.length > 0) {
    await AsyncStorage.multiSet(updates);
  }
  for (const [key, text] of batch) {
    if (pendingWrites.get(key) === text) {
      pendingWrites.delete(key);
    }
  }
}

/** Personal records outrank cached responses, so a failed write evicts the cache and retries. */
async function writeWithEviction(): Promise<void> {
  try {
    await writePendingBatch();
  } catch {
    await removeEntries(CACHE_KEY_PREFIX);
    await writePendingBatch();
  }
}

/** Writes that storage refuses set `hasFailedWrite`, and stay queued for the next flush. */
export function flushWrites(): Promise<void> {
  latestFlush = latestFlush.then(writeWithEviction).then(
    () => useWriteStatus.setState({ hasFailedWrite: false }),
    () => useWriteStatus.setState({ hasFailedWrite: true }),
  );
  return latestFlush;
}

export function queueWrites(writes: [key: string, text: string | null][]): void {
  for (const [key, text] of writes) {
    pendingWrites.set(key, text);
  }
  void flushWrites();
}

/** Drops the queued writes and waits for the one in progress. */
export async function discardWrites(): Promise<void> {
  pendingWrites.clear();
  await flushWrites();
}
