import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { exchangeSessions, initialLoad } from './tables.js';

/** Returns the date of each exchange's latest completely loaded session. */
export async function loadLatestSessionDates(
  database: NodePgDatabase,
): Promise<Map<string, string>> {
  const rows = await database.select().from(exchangeSessions);
  return new Map(rows.map(({ exchange, latestSessionDate }) => [exchange, latestSessionDate]));
}

export async function isInitialLoadComplete(database: NodePgDatabase): Promise<boolean> {
  return (await database.$count(initialLoad)) > 0;
}

export async function markInitialLoadComplete(database: NodePgDatabase): Promise<void> {
  await database.insert(initialLoad).values({ isComplete: true }).onConflictDoNothing();
}
