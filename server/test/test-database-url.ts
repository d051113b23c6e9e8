import { randomBytes } from 'node:crypto';

import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '../dev/local-database.js';

/** Returns the URL of a new database name on the server of DATABASE_URL. */
export function createTestDatabaseUrl(): string {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  return replaceDatabaseName(serverUrl, `pennyloupe_test_${randomBytes(6).toString('hex')}`);
}
