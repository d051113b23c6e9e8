import { isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { quotes } from '../quotes/tables.js';
import type { Sector } from './schemas.js';

/** Returns the sectors and industries of the stored stocks, both in alphabetical order. */
export async function listSectors(database: Database): Promise<Sector[]> {
  const pairs = database
    .selectDistinct({ sector: quotes.sector, industry: quotes.industry })
    .from(quotes)
    .where(isNotNull(quotes.sector))
    .as('pairs');
  const industries = sql`array_agg(${pairs.industry} order by ${pairs.industry})`;
  return database
    .select({
      name: sql<string>`${pairs.sector}`,
      industries: sql<string[]>`array_remove(${industries}, null)`,
    })
    .from(pairs)
    .groupBy(pairs.sector)
    .orderBy(pairs.sector);
}
