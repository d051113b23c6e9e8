import { describe, expect, it, vi } from 'vitest';

import { markInitialLoadComplete } from '../src/ingestion/load-status.js';
import { setUpTestDependencies } from '../test/test-dependencies.js';
import { runRefreshLoop } from './refresh-loop.js';

const dependencies = await setUpTestDependencies();

async function recordFirstEvents() {
  const events = [];
  const refreshDatabase = async () => events.push('refresh');
  void runRefreshLoop({ refreshDatabase }, dependencies, () => events.push('ready'));
  await vi.waitUntil(() => events.length === 2, { timeout: 30_000 });
  return events;
}

describe('runRefreshLoop', () => {
  it('reports an empty database as ready after the first refresh', async () => {
    expect(await recordFirstEvents()).toEqual(['refresh', 'ready']);
  });

  it('reports a loaded database as ready before the first refresh', async () => {
    await markInitialLoadComplete(dependencies.database);

    expect(await recordFirstEvents()).toEqual(['ready', 'refresh']);
  });

  it('rejects when the first load fails', async () => {
    const refreshDatabase = () => Promise.reject(new Error('load failed'));

    await expect(runRefreshLoop({ refreshDatabase }, dependencies, vi.fn())).rejects.toThrow(
      'load failed',
    );
  });
});
