import pg from 'pg';

import { ConfigError } from '../src/config.js';
import { connectDatabase, type Database } from '../src/database/client.js';
import { applyMigrations, MIGRATIONS_DIRECTORY } from '../src/database/migrations.js';
import type { Logger } from '../src/logger.js';
import { claimDatabase } from './database-claim.js';
import { getDirectoryFingerprint } from './directory-fingerprint.js';
import { createDatabaseIfMissing } from './local-database.js';

function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  const reason = error instanceof pg.DatabaseError ? error.message : 'the connection failed';
  return (
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${reason}. Start PostgreSQL, or set ` +
    'DATABASE_URL (postgres://USER:PASSWORD@HOST:PORT/DATABASE) in the environment or server/.env.'
  );
}

/** Returns a migrated database that is empty or holds the data of `dataFingerprint`. */
export async function openDatabase(
  databaseUrl: string,
  dataFingerprint: string,
  logger: Logger,
): Promise<Database> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new ConfigError(describeConnectionFailure(databaseUrl, error));
  }
  const database = connectDatabase(databaseUrl, logger);
  const schemaFingerprint = await getDirectoryFingerprint(MIGRATIONS_DIRECTORY);
  // This connection is never released, so the claim lasts until the process exits.
  await claimDatabase(await database.$client.connect(), `${dataFingerprint} ${schemaFingerprint}`);
  await applyMigrations(database);
  return database;
}
