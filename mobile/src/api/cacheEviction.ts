/** In characters. Even at 3 bytes each, an entry stays far below Android's 2 MB value limit. */
export const MAX_ENTRY_LENGTH = 300_000;

/** In characters. The whole cache is parsed before the first frame. */
const MAX_CACHE_LENGTH = 2_000_000;

export interface CacheEntrySummary {
  key: string;
  length: number;
  updatedAt: number;
  isPreferred: boolean;
}

/** Returns the keys that exceed the cache's size. Preferred entries stay first, then newer ones. */
export function selectEvictedKeys(entries: CacheEntrySummary[]): string[] {
  const rankedEntries = [...entries].sort(
    (first, second) =>
      Number(second.isPreferred) - Number(first.isPreferred) || second.updatedAt - first.updatedAt,
  );
  const evictedKeys: string[] = [];
  let totalLength = 0;
  for (const { key, length } of rankedEntries) {
    totalLength += length;
    if (totalLength > MAX_CACHE_LENGTH) {
      evictedKeys.push(key);
    }
  }
  return evictedKeys;
}
