import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { upsertChangedRows } from '../ingestion/bulk-sql.js';
import { quotes, type QuoteRow } from './tables.js';

export async function storeQuotes(database: NodePgDatabase, rows: QuoteRow[]): Promise<void> {
  await upsertChangedRows(database, quotes, rows, ['fetchedAt']);
}
