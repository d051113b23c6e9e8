import { afterAll, beforeEach, inject } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../dev/local-database.js';
import { closeDatabase, connectDatabase, type Database } from '../src/database/client.js';
import { createLogger } from '../src/logger.js';
import { FakeClock } from './fake-clock.js';
import { createTestDatabaseUrl } from './test-database-url.js';

/** A Friday, one hour after the US close. */
export const DEFAULT_TEST_TIME = '2026-07-10T21:00:00Z';

async function deleteAllRows(database: Database) {
  const { rows } = await database.$client.query(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  if (rows.length > 0) {
    await database.$client.query(`truncate ${rows.map(({ name }) => name).join(', ')}`);
  }
}

/**
 * Creates a migrated database for the calling test file. Before each test it empties the tables
 * and resets the clock, unless `resetsBeforeEachTest` is false.
 */
export async function setUpTestDependencies({ resetsBeforeEachTest = true } = {}) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseName'));
  const logger = createLogger('silent');
  const database = connectDatabase(databaseUrl, logger);
  const clock = new FakeClock(DEFAULT_TEST_TIME);

  if (resetsBeforeEachTest) {
    beforeEach(async () => {
      clock.setTime(DEFAULT_TEST_TIME);
      await deleteAllRows(database);
    });
  }
  afterAll(async () => {
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
  });
  return { database, databaseUrl, clock, logger };
}
