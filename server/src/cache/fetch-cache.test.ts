import { describe, expect, it, vi } from 'vitest';

import { FakeClock } from '../../test/fake-clock.js';
import { createFetchCache } from './fetch-cache.js';

const AFTER_TTL = '2026-07-10T12:01:01Z';

function createCache({ maxEntryCount = 10 } = {}) {
  const clock = new FakeClock('2026-07-10T12:00:00Z');
  return { clock, fetchCached: createFetchCache({ clock, maxEntryCount, ttlMs: 60_000 }) };
}

const rejectRequest = () => Promise.reject(new Error('request failed'));

describe('createFetchCache', () => {
  it('returns the cached value within the TTL', async () => {
    const { fetchCached } = createCache();
    await fetchCached('key', async () => ['first']);

    expect(await fetchCached('key', async () => ['second'])).toEqual(['first']);
  });

  it('fetches again after the TTL', async () => {
    const { clock, fetchCached } = createCache();
    await fetchCached('key', async () => ['first']);
    clock.setTime(AFTER_TTL);

    expect(await fetchCached('key', async () => ['second'])).toEqual(['second']);
  });

  it('coalesces concurrent lookups of one key', async () => {
    const { fetchCached } = createCache();
    const fetchValue = vi.fn(async () => []);

    await Promise.all([fetchCached('key', fetchValue), fetchCached('key', fetchValue)]);

    expect(fetchValue).toHaveBeenCalledOnce();
  });

  it('rejects with the original error when nothing is cached', async () => {
    await expect(createCache().fetchCached('key', rejectRequest)).rejects.toThrow('request failed');
  });

  it('does not cache a failure', async () => {
    const { fetchCached } = createCache();
    await Promise.allSettled([fetchCached('key', rejectRequest)]);

    expect(await fetchCached('key', async () => ['second'])).toEqual(['second']);
  });

  it('returns the expired value when the fetch fails', async () => {
    const { clock, fetchCached } = createCache();
    await fetchCached('key', async () => ['first']);
    clock.setTime(AFTER_TTL);

    expect(await fetchCached('key', rejectRequest)).toEqual(['first']);
  });

  it('evicts the least recently used key beyond maxEntryCount', async () => {
    const { fetchCached } = createCache({ maxEntryCount: 1 });
    await fetchCached('key', async () => ['first']);
    await fetchCached('otherKey', async () => []);

    expect(await fetchCached('key', async () => ['second'])).toEqual(['second']);
  });

  it('resolves a pending lookup whose key is evicted', async () => {
    const { fetchCached } = createCache({ maxEntryCount: 1 });

    const values = await Promise.all(['a', 'b'].map((key) => fetchCached(key, async () => [key])));

    expect(values).toEqual([['a'], ['b']]);
  });
});
