import { sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { filterRows } from '../filter-rows/tables.js';
import { quotes } from './tables.js';

/**
 * Call after a bulk write, outside any transaction. An index-only scan needs a current
 * visibility map, and autovacuum waits until a fifth of the rows has changed.
 */
export async function vacuumQuotes(database: Database): Promise<void> {
  // ANALYZE runs first so that the requests that began before the write have ended when VACUUM
  // starts. A single one of them would make it keep every old row.
  await database.execute(sql`analyze ${filterRows}`);
  // Truncation would take a lock that blocks readers, and parallel workers would take their CPUs.
  await database.execute(sql`vacuum (truncate false, parallel 0) ${quotes}, ${filterRows}`);
}
