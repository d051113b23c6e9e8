import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { symbolRenames } from '../ingestion/tables.js';
import type { QuoteReader } from './quote-reader.js';
import type { QuoteLookup, RenamedSymbol } from './schemas.js';
import { quotes } from './tables.js';

/** Omits a rename whose new symbol has no quote. */
async function findRenames(database: Database, oldSymbols: string[]): Promise<RenamedSymbol[]> {
  return database
    .select({ oldSymbol: symbolRenames.oldSymbol, newSymbol: symbolRenames.newSymbol })
    .from(symbolRenames)
    .innerJoin(quotes, eq(quotes.symbol, symbolRenames.newSymbol))
    .where(inArray(symbolRenames.oldSymbol, oldSymbols))
    .orderBy(symbolRenames.oldSymbol);
}

/** Follows a rename only for a symbol without a quote, because tickers are reused. */
export async function lookUpQuotes(
  database: Database,
  reader: QuoteReader,
  symbols: string[],
): Promise<QuoteLookup> {
  const items = await reader.findBySymbols(symbols);
  const foundSymbols = new Set(items.map(({ symbol }) => symbol));
  const missingSymbols = [...new Set(symbols)].filter((symbol) => !foundSymbols.has(symbol));
  if (missingSymbols.length === 0) {
    return { items, unknownSymbols: [], renamedSymbols: [] };
  }

  const renamedSymbols = await findRenames(database, missingSymbols);
  const newSymbols = new Map(renamedSymbols.map((rename) => [rename.oldSymbol, rename.newSymbol]));
  return {
    items: await reader.findBySymbols(symbols.map((symbol) => newSymbols.get(symbol) ?? symbol)),
    unknownSymbols: missingSymbols.filter((symbol) => !newSymbols.has(symbol)),
    renamedSymbols,
  };
}
