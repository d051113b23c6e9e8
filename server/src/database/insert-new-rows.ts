import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';

import { splitIntoBatches } from '../collections.js';
import type { Database } from './client.js';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Inserts the rows whose keys are not yet in `table`. */
export async function insertNewRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
    await database.insert(table).values(batch).onConflictDoNothing();
  }
}
