import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { listSymbols } from '../collections.js';

/** Unlike `inArray`, it sends one parameter, so `values` may exceed PostgreSQL's 65,535. */
export function equalsAny(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

function joinColumns(keys: string[], qualifier = sql``): SQL {
  const columns = keys.map((key) => sql`${qualifier}${sql.identifier(toSnakeCase(key))}`);
  return sql.join(columns, sql`, `);
}

/**
 * Inserts or updates `rows` by symbol, and returns the symbols that were new or different. All
 * rows must have the same keys; other columns are left as they are. A difference in `ignoredKeys`
 * alone causes no update. The rows travel as one JSON parameter, because the query builder's cost
 * grows with rows × columns.
 */
export async function upsertChangedRows<Table extends PgTable & { symbol: PgColumn }>(
  database: NodePgDatabase,
  table: Table,
  rows: Table['$inferInsert'][],
  ignoredKeys: string[] = [],
): Promise<string[]> {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return [];
  }
  const columns = Object.entries(getTableColumns<PgTable>(table)).filter(
    ([key]) => key in firstRow,
  );
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const keys = columns.map(([key]) => key);
  const comparedKeys = keys.filter((key) => !ignoredKeys.includes(key));
  const result = await database.execute<{ symbol: string }>(sql`
    insert into ${table} as stored (${joinColumns(keys)})
    select * from json_to_recordset(${JSON.stringify(rows)})
      as incoming (${sql.join(definitions, sql`, `)})
    on conflict (symbol) do update
      set (${joinColumns(keys)}) = row(${joinColumns(keys, sql`excluded.`)})
      where row(${joinColumns(comparedKeys, sql`stored.`)})
        is distinct from row(${joinColumns(comparedKeys, sql`excluded.`)})
    returning symbol`);
  return listSymbols(result.rows);
}
