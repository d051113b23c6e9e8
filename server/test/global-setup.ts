import type { TestProject } from 'vitest/node';

import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from '../dev/local-database.js';
import { closeDatabase, connectDatabase } from '../src/database/client.js';
import { applyMigrations } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { createTestDatabaseUrl } from './test-database-url.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl, createLogger('silent'));
  await applyMigrations(database);
  await closeDatabase(database);
  project.provide('templateDatabaseName', getDatabaseName(databaseUrl));
  return () => dropDatabase(databaseUrl);
}
