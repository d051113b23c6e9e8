import { desc, gte, sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { requestedSymbols } from './tables.js';

export async function storeRequestedSymbols(
  database: Database,
  symbols: string[],
  requestedAt: Date,
): Promise<void> {
  // Every API process locks the rows in the same order, which prevents a deadlock.
  const sortedSymbols = sql.param(symbols.toSorted());
  await database
    .insert(requestedSymbols)
    .select(sql`select unnest(${sortedSymbols}::text[]), ${requestedAt}::timestamptz`)
    .onConflictDoUpdate({ target: requestedSymbols.symbol, set: { requestedAt } });
}

/** Returns the symbols requested at or after `since`, the most recent first. */
export async function findRequestedSymbols(database: Database, since: Date): Promise<string[]> {
  const rows = await database
    .select({ symbol: requestedSymbols.symbol })
    .from(requestedSymbols)
    .where(gte(requestedSymbols.requestedAt, since))
    .orderBy(desc(requestedSymbols.requestedAt), requestedSymbols.symbol);
  return rows.map(({ symbol }) => symbol);
}
