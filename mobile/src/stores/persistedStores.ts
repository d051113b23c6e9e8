import AsyncStorage from '@react-native-async-storage/async-storage';

import { alertStore } from './alertStore';
import { analysisStore } from './analysisStore';
import { chartLayoutStore } from './chartLayoutStore';
import { drawingStore } from './drawingStore';
import { entitlementStore } from './entitlementStore';
import { moversFilterStore } from './moversFilterStore';
import type { PersistedStore } from './persistence/PersistedStore';
import { removeKeys } from './persistence/storageKeys';
import { discardWrites } from './persistence/writeQueue';
import { presetRunStore } from './presetRunStore';
import { presetStore } from './presetStore';
import { settingsStore } from './settingsStore';
import { uploadConsentStore } from './uploadConsentStore';
import { usageStore } from './usageStore';
import { watchlistStore } from './watchlistStore';

const PERSISTED_STORES: PersistedStore[] = [
  alertStore,
  analysisStore,
  chartLayoutStore,
  drawingStore,
  entitlementStore,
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

/** Resets the stores, and removes every stored record, backup and cached response. */
export async function clearStores(): Promise<void> {
  // The reset comes first, so that a request that ends meanwhile has no record to write back.
  for (const store of PERSISTED_STORES) {
    store.reset();
  }
  await discardWrites();
  await removeKeys([...(await AsyncStorage.getAllKeys())]);
}
