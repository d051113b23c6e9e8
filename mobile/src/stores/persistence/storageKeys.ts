import AsyncStorage from '@react-native-async-storage/async-storage';

export const STORE_KEY_PREFIX = 'store/';
export const BACKUP_KEY_PREFIX = 'backup/';
export const CACHE_KEY_PREFIX = 'cache/';

interface StorageEntry {
  key: string;
  text: string;
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function readEntries(prefix: string): Promise<StorageEntry[]> {
  const keys = await listKeys(prefix);
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.flatMap(([key, text]) => (text === null ? [] : [{ key, text }]));
}

export async function removeKeys(keys: string[]): Promise<void> {
  // Android rejects an empty list.
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

export async function removeEntries(prefix: string): Promise<void> {
  await removeKeys(await listKeys(prefix));
}
