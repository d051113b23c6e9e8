import type { Database } from '../database/client.js';
import type { CoreDependencies } from '../dependencies.js';
import { historyFailures } from './tables.js';

export async function storeHistoryFailure(
  { database, clock }: CoreDependencies,
  symbol: string,
): Promise<void> {
  const failedAt = clock.now();
  await database
    .insert(historyFailures)
    .values({ symbol, failedAt })
    .onConflictDoUpdate({ target: historyFailures.symbol, set: { failedAt } });
}

/** Returns the symbols whose history request has ever failed, the least recent failure first. */
export async function loadFailedSymbols(database: Database): Promise<Set<string>> {
  const rows = await database.select().from(historyFailures).orderBy(historyFailures.failedAt);
  return new Set(rows.map(({ symbol }) => symbol));
}
