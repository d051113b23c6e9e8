import { sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { filterRows } from '../filter-rows/tables.js';

/**
 * Call after a bulk write, outside any transaction. Lists are read from the indexes alone only
 * where the visibility map is current, and autovacuum waits until a fifth of the rows has changed.
 */
export async function vacuumQuotes(database: Database): Promise<void> {
  // Truncation would take a lock that blocks readers.
  await database.execute(sql`vacuum (analyze, truncate false) ${filterRows}`);
}
