import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { screenerRoute } from '../screener/routes.js';

const CONCURRENT_REQUEST_COUNT = 32;

const dependencies = await setUpTestDependencies();
const pool = dependencies.database.$client;
const client = createTestClient([screenerRoute], dependencies);

let administrator;

beforeEach(async () => {
  await insertQuotes(dependencies, [{}]);
  administrator = new pg.Client(dependencies.databaseUrl);
  await administrator.connect();
});

afterEach(() => administrator.end());

/** Returns the distinct statuses of a burst of requests. */
async function sendConcurrentRequests() {
  const responses = await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => client.post('/screener').send({})),
  );
  return [...new Set(responses.map(({ status }) => status))].sort();
}

/** Affects only this file's database. */
async function terminatePoolConnections() {
  await administrator.query(`
    select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
}

/** A table lock holds a query on every pooled connection, while more requests wait for one. */
async function terminateConnectionsUnderLoad() {
  await administrator.query('begin; lock table quotes');
  const statuses = sendConcurrentRequests();
  await vi.waitUntil(async () => {
    const { rowCount } = await administrator.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount === pool.options.max;
  }, 30_000);
  await terminatePoolConnections();
  await administrator.query('rollback');
  return statuses;
}

describe('when PostgreSQL drops its connections', () => {
  it('interrupted requests get 503, and queued requests succeed', async () => {
    expect(await terminateConnectionsUnderLoad()).toEqual([200, 503]);
  });

  it('later requests succeed without a restart', async () => {
    await terminateConnectionsUnderLoad();

    expect(await sendConcurrentRequests()).toEqual([200]);
  });

  it('idle connections are replaced', async () => {
    await sendConcurrentRequests();
    await terminatePoolConnections();
    await vi.waitUntil(() => pool.totalCount === 0, 30_000);

    expect(await sendConcurrentRequests()).toEqual([200]);
  });
});
