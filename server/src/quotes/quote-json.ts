import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { quoteSchema, type Quote } from './schemas.js';
import { quotes } from './tables.js';

export type StoredQuote = Omit<Quote, 'isMarketOpen'>;

const STORED_FIELDS = quoteSchema.omit({ isMarketOpen: true }).keyof().options;

function formatSelectItem(field: keyof StoredQuote): string {
  const column = toSnakeCase(field);
  return quotes[field].dataType === 'date'
    ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
    : `${column} as "${field}"`;
}

const SELECT_LIST = sql.raw(STORED_FIELDS.map(formatSelectItem).join(', '));

/**
 * Returns a subquery for one JSON array of StoredQuote, in the order of `symbolArray`. Parsing
 * that array takes far less of the event loop than decoding and mapping each column of each row.
 */
export function selectQuoteJson(symbolArray: SQL): SQL {
  return sql`(
    select coalesce(json_agg(quote order by position), '[]')
    from unnest(${symbolArray}) with ordinality as requested (symbol, position)
    join (select ${SELECT_LIST} from ${quotes}) as quote using (symbol)
  )`;
}
