import { once } from 'node:events';

import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { setUpTestDependencies } from '../../../test/test-dependencies.js';
import { runWithJobLock } from './job-lock.js';

const { databaseUrl } = await setUpTestDependencies();

async function connectClient() {
  const client = new pg.Client(databaseUrl).on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

describe('runWithJobLock', () => {
  it.each([
    ['splits', 0],
    ['backfill', 1],
  ])('while splits is locked, runs %s %i times', async (lockName, expectedRunCount) => {
    const [firstClient, secondClient] = [await connectClient(), await connectClient()];
    const action = vi.fn();

    await runWithJobLock(firstClient, 'splits', () =>
      runWithJobLock(secondClient, lockName, action),
    );

    expect(action).toHaveBeenCalledTimes(expectedRunCount);
  });

  it('releases the lock after a failure', async () => {
    const failingAction = vi.fn().mockRejectedValue(new Error('Failed'));
    await expect(runWithJobLock(await connectClient(), 'splits', failingAction)).rejects.toThrow();
    const action = vi.fn();

    await runWithJobLock(await connectClient(), 'splits', action);

    expect(action).toHaveBeenCalledOnce();
  });

  it('aborts the action when the connection that holds the lock is lost', async () => {
    const [client, otherClient] = [await connectClient(), await connectClient()];
    const action = vi.fn((signal) =>
      Promise.all([
        once(signal, 'abort'),
        otherClient.query('select pg_terminate_backend($1)', [client.processID]),
      ]),
    );

    await expect(runWithJobLock(client, 'splits', action)).rejects.toThrow();

    expect(action.mock.lastCall[0].aborted).toBe(true);
  });
});
