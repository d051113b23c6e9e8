import { eq } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { ApiError } from '../http/api-error.js';
import { quotes, type QuoteRow } from './tables.js';

/** Throws `not_found` for a symbol without a quote. */
export async function requireQuoteRow(database: Database, symbol: string): Promise<QuoteRow> {
  const [row] = await database.select().from(quotes).where(eq(quotes.symbol, symbol));
  if (!row) {
    throw new ApiError('not_found', `symbol (${symbol}) has no quote`);
  }
  return row;
}
