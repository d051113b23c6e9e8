import { sql } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { filterRows } from '../filter-rows/tables.js';
import type { Sector } from './schemas.js';

/** Returns the sectors and industries of the stored stocks, both in alphabetical order. */
export async function listSectors(database: Database): Promise<Sector[]> {
  // A loose index scan: each step seeks the next distinct pair, where DISTINCT reads every row.
  const { rows } = await database.execute<Sector>(sql`
    with recursive pairs as (
      (select sector, industry from ${filterRows} order by sector, industry limit 1)
      union all
      select next_pair.* from pairs, lateral (
        select sector, industry from ${filterRows}
        where (sector, industry) > (pairs.sector, pairs.industry)
        order by sector, industry limit 1
      ) as next_pair
    )
    select sector as name, array_remove(array_agg(industry order by industry), null) as industries
    from pairs
    where sector is not null
    group by sector
    order by sector`);
  return rows;
}
