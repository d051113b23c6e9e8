import { LRUCache } from 'lru-cache';

/** Returns a lookup that calls `computeValue` only for a key that is not among the recent ones. */
export function createMemoCache<Value extends object | number>(
  maxEntryCount: number,
): (key: string, computeValue: () => Value) => Value {
  const cache = new LRUCache<string, Value, () => Value>({
    max: maxEntryCount,
    memoMethod: (_key, _staleValue, { context: computeValue }) => computeValue(),
  });
  return (key, computeValue) => cache.memo(key, { context: computeValue });
}
