import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';

const LARGE_RESPONSE = 'x'.repeat(100_000);

beforeEach(() => jest.useFakeTimers());

async function startQueryClient() {
  await jest.advanceTimersByTimeAsync(1);
  const queryClient = createQueryClient();
  await startQueryPersistence(queryClient);
  return queryClient;
}

async function cacheResponse(queryClient, name, data, options = {}) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, ...options });
  await jest.advanceTimersByTimeAsync(1);
}

async function cacheThreeMegabytes(queryClient) {
  for (let index = 0; index < 30; index += 1) {
    await cacheResponse(queryClient, `large${index}`, LARGE_RESPONSE);
  }
}

describe('startQueryPersistence', () => {
  it('restores a response into a new client', async () => {
    await cacheResponse(await startQueryClient(), 'movers', 'rows');

    expect((await startQueryClient()).getQueryData(['movers'])).toBe('rows');
  });

  it('does not store a query whose persistence is none', async () => {
    await cacheResponse(await startQueryClient(), 'search', 'rows', {
      meta: { persistence: 'none' },
    });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('does not restore a response that is older than its gcTime', async () => {
    await cacheResponse(await startQueryClient(), 'news', 'rows', { gcTime: 1000 });

    jest.setSystemTime(Date.now() + 1000);

    expect((await startQueryClient()).getQueryData(['news'])).toBeUndefined();
  });

  it('restores the other responses when one entry is corrupt', async () => {
    await cacheResponse(await startQueryClient(), 'movers', 'rows');
    await AsyncStorage.setItem('cache/["news"]', '{"schemaHa');

    expect((await startQueryClient()).getQueryData(['movers'])).toBe('rows');
  });

  it('stores at most 2 million characters of 3 MB of responses', async () => {
    await cacheThreeMegabytes(await startQueryClient());

    // Each entry has slightly more than 100,000 characters.
    expect(await AsyncStorage.getAllKeys()).toHaveLength(19);
  });

  it('keeps an old preferred response while it evicts newer ones', async () => {
    const queryClient = await startQueryClient();
    await cacheResponse(queryClient, 'watchlist', LARGE_RESPONSE, {
      meta: { persistence: 'preferred' },
    });

    await cacheThreeMegabytes(queryClient);

    expect(await AsyncStorage.getAllKeys()).toContain('cache/["watchlist"]');
  });
});
