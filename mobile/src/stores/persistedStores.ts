import AsyncStorage from '@react-native-async-storage/async-storage';

import { alertStore } from './alertStore';
import { analysisStore } from './analysisStore';
import { entitlementStore } from './entitlementStore';
import { chartLayoutStore } from './chartLayoutStore';
import { drawingStore } from './drawingStore';
import { moversFilterStore } from './moversFilterStore';
import type { PersistedStore } from './persistence/PersistedStore';
import { removeKeys } from './persistence/storageKeys';
import { discardWrites } from './persistence/writeQueue';
import { presetRunStore } from './presetRunStore';
import { presetStore } from './presetStore';
import { settingsStore } from './settingsStore';
import { watchlistStore } from './watchlistStore';
import { uploadConsentStore } from './uploadConsentStore';
import { usageStore } from './usageStore';

const PERSISTED_STORES: PersistedStore[] = [
  alertStore,
  analysisStore,
  entitlementStore,
  chartLayoutStore,
  drawingStore,
  moversFilterStore,
  presetRunStore,
  presetStore,
  settingsStore,
  uploadConsentStore,
  usageStore,
  watchlistStore,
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
