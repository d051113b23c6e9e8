import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { parseJson } from '../domain/parseJson';
import { CACHE_KEY_PREFIX, readEntries, removeKeys } from '../stores/persistence/storageKeys';
import { MAX_ENTRY_LENGTH, selectEvictedKeys, type CacheEntrySummary } from './cacheEviction';
import { RESPONSE_SCHEMA_HASH } from './responseSchemas';

const STORED_PAGE_COUNT = 2;

const cacheEntrySchema = z.object({
  schemaHash: z.literal(RESPONSE_SCHEMA_HASH),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
  retentionMs: z.number(),
  isPreferred: z.boolean(),
});

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

type CacheEntry = z.infer<typeof cacheEntrySchema>;
type CacheIndex = Map<string, CacheEntrySummary>;

/** A cache failure costs only a later request, so it is logged and not shown. */
function logCacheFailure(error: unknown): void {
  console.warn('Query cache storage failed', error);
}

function truncatePages(data: unknown): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;
  if (!pagedData) {
    return data;
  }
  return {
    pages: pagedData.pages.slice(0, STORED_PAGE_COUNT),
    pageParams: pagedData.pageParams.slice(0, STORED_PAGE_COUNT),
  };
}

async function restoreEntries(queryClient: QueryClient, index: CacheIndex): Promise<void> {
  const obsoleteKeys: string[] = [];
  for (const { key, text } of await readEntries(CACHE_KEY_PREFIX)) {
    const entry = parseJson(text, cacheEntrySchema);
    if (!entry || entry.updatedAt + entry.retentionMs <= Date.now()) {
      obsoleteKeys.push(key);
      continue;
    }
    const { queryKey, data, updatedAt, retentionMs, isPreferred } = entry;
    queryClient.getQueryCache().build(queryClient, { queryKey, gcTime: retentionMs });
    queryClient.setQueryData(queryKey, data, { updatedAt });
    index.set(key, { key, length: text.length, updatedAt, isPreferred });
  }
  await removeKeys(obsoleteKeys);
}

async function removeCacheEntries(keys: string[], index: CacheIndex): Promise<void> {
  await removeKeys(keys.filter((key) => index.delete(key)));
}

async function saveEntry(key: string, query: Query, index: CacheIndex): Promise<void> {
  const updatedAt = query.state.dataUpdatedAt;
  const isPreferred = query.meta?.persistence === 'preferred';
  const text = JSON.stringify({
    schemaHash: RESPONSE_SCHEMA_HASH,
    queryKey: [...query.queryKey],
    data: truncatePages(query.state.data),
    updatedAt,
    retentionMs: query.gcTime,
    isPreferred,
  } satisfies CacheEntry);
  if (text.length > MAX_ENTRY_LENGTH) {
    return;
  }
  index.set(key, { key, length: text.length, updatedAt, isPreferred });
  await AsyncStorage.setItem(key, text);
  await removeCacheEntries(selectEvictedKeys([...index.values()]), index);
}

/**
 * Restores the stored responses into `queryClient`, then mirrors it to storage until the returned
 * function is called. Each query has its own key, so a refresh writes only that response, and it
 * is kept for the query's `gcTime`.
 */
export async function startQueryPersistence(queryClient: QueryClient): Promise<() => void> {
  const index: CacheIndex = new Map();
  await restoreEntries(queryClient, index).catch(logCacheFailure);

  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const key = CACHE_KEY_PREFIX + query.queryHash;
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && query.meta?.persistence !== 'none') {
      saveEntry(key, query, index).catch(logCacheFailure);
    } else if (event.type === 'removed') {
      removeCacheEntries([key], index).catch(logCacheFailure);
    }
  });
}
