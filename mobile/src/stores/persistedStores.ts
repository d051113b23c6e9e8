import AsyncStorage from '@react-native-async-storage/async-storage';

import { alertStore } from './alertStore';
import { moversFilterStore } from './moversFilterStore';
import type { PersistedStore } from './persistence/PersistedStore';
import { removeKeys } from './persistence/storageKeys';
import { discardWrites } from './persistence/writeQueue';
import { presetRunStore } from './presetRunStore';
import { presetStore } from './presetStore';
import { settingsStore } from './settingsStore';

const PERSISTED_STORES: PersistedStore[] = [
  alertStore,
  moversFilterStore,
  presetRunStore,
  presetStore,
  settingsStore,
];

/** Rejects when storage cannot be read. Nothing may write to a store before it resolves. */
export async function loadStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.load()));
}

/** Removes every stored record, backup and cached response, and resets the stores. */
export async function clearStores(): Promise<void> {
  await discardWrites();
  await removeKeys([...(await AsyncStorage.getAllKeys())]);
  for (const store of PERSISTED_STORES) {
    store.reset();
  }
}
