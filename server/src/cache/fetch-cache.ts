import { LRUCache } from 'lru-cache';

import type { Clock } from '../clock.js';

interface FetchCacheOptions {
  clock: Clock;
  maxEntryCount: number;
  ttlMs: number;
}

/**
 * Returns a lookup that calls `fetchValue` only for a missing or expired key. Concurrent lookups of
 * a key share one call. When the call fails, the lookup returns the expired value if there is one.
 */
export function createFetchCache<Value extends object>({
  clock,
  maxEntryCount,
  ttlMs,
}: FetchCacheOptions): (key: string, fetchValue: () => Promise<Value>) => Promise<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: maxEntryCount,
    ttl: ttlMs,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    noDeleteOnFetchRejection: true,
    // Otherwise the eviction of a pending entry would reject the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: fetchValue }) => fetchValue(),
  });
  return async (key, fetchValue) => {
    try {
      return await cache.forceFetch(key, { context: fetchValue });
    } catch (error) {
      const expiredValue = cache.peek(key, { allowStale: true });
      if (!expiredValue) {
        throw error;
      }
      return expiredValue;
    }
  };
}
