import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { upsertChangedRows } from '../database/bulk-sql.js';
import { buildFilterRow } from '../filter-rows/build-filter-row.js';
import { filterRows } from '../filter-rows/tables.js';
import { quotes, type QuoteRow } from './tables.js';

/** The only writer of `quotes`, so that `filter_rows` always agrees. Call it in a transaction. */
export async function storeQuotes(database: NodePgDatabase, rows: QuoteRow[]): Promise<void> {
  await upsertChangedRows(database, quotes, rows, ['fetchedAt']);
  await upsertChangedRows(database, filterRows, rows.map(buildFilterRow));
}
