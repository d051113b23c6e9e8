import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { quotesRoute } from '../quotes/routes.js';
import { findRequestedSymbols } from './queries.js';
import { createRequestedSymbolRecorder } from './recorder.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

async function flushAndReadSymbols() {
  vi.runOnlyPendingTimers();
  const readSymbols = () => findRequestedSymbols(database, clock.now());
  await vi.waitUntil(async () => (await readSymbols()).length > 0, { timeout: 30_000 });
  return readSymbols();
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('stores the symbols of several requests in one statement', async () => {
  const insert = vi.spyOn(database, 'insert');
  const recordSymbols = createRequestedSymbolRecorder(dependencies);

  recordSymbols(['A.US', 'B.US']);
  recordSymbols(['B.US', 'C.US']);

  expect(await flushAndReadSymbols()).toEqual(['A.US', 'B.US', 'C.US']);
  expect(insert).toHaveBeenCalledOnce();
});

it('continues after a failed batch', async () => {
  vi.spyOn(database.$client, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
  const recordSymbols = createRequestedSymbolRecorder(dependencies);
  recordSymbols(['A.US']);
  await vi.runOnlyPendingTimersAsync();

  recordSymbols(['B.US']);

  expect(await flushAndReadSymbols()).toEqual(['B.US']);
});

it('receives only the known symbols of GET /quotes', async () => {
  await insertQuotes(dependencies, [{ symbol: 'A.US' }]);

  await createTestClient([quotesRoute], dependencies).get('/quotes?symbols=A.US,UNKNOWN.US');

  expect(await flushAndReadSymbols()).toEqual(['A.US']);
});
