import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createTestDatabaseUrl } from '../test/test-database-url.js';
import { claimDatabase } from './database-claim.js';
import { createDatabaseIfMissing, dropDatabase } from './local-database.js';

const databaseUrl = createTestDatabaseUrl();
let client;
let otherClient;

beforeEach(async () => {
  await createDatabaseIfMissing(databaseUrl);
  client = new pg.Client(databaseUrl);
  otherClient = new pg.Client(databaseUrl);
  await Promise.all([client.connect(), otherClient.connect()]);
});

afterEach(async () => {
  await Promise.all([client.end(), otherClient.end()]);
  await dropDatabase(databaseUrl);
});

async function createTable() {
  await client.query('create table prices (price real)');
}

async function hasTable() {
  const { rowCount } = await client.query(`select from pg_tables where tablename = 'prices'`);
  return rowCount === 1;
}

describe('claimDatabase', () => {
  it('keeps the tables when the fingerprint is unchanged', async () => {
    await claimDatabase(client, 'sample');
    await createTable();

    await claimDatabase(otherClient, 'sample');

    expect(await hasTable()).toBe(true);
  });

  it('drops the tables when the fingerprint changes', async () => {
    await claimDatabase(client, 'sample');
    await createTable();

    await claimDatabase(client, "replay of /data/o'clock");

    expect(await hasTable()).toBe(false);
  });

  it('refuses a database that it did not fill', async () => {
    await createTable();

    await expect(claimDatabase(client, 'sample')).rejects.toThrow('left unchanged');
    expect(await hasTable()).toBe(true);
  });

  it('refuses its own database once the production worker has used it', async () => {
    await claimDatabase(client, 'sample');
    await createTable();
    await client.query('create schema graphile_worker');

    await expect(claimDatabase(client, 'replay')).rejects.toThrow('left unchanged');
    expect(await hasTable()).toBe(true);
  });

  it('refuses to replace the data of a running development server', async () => {
    await claimDatabase(client, 'sample');
    await createTable();

    await expect(claimDatabase(otherClient, 'replay')).rejects.toThrow(
      'Another development server',
    );
    expect(await hasTable()).toBe(true);
  });
});
