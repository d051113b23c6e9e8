import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { CoreDependencies } from '../dependencies.js';
import { getCurrencyUnit } from '../exchanges/currencies.js';
import type { FxRate } from '../providers/market-data-provider.js';
import { isPositive } from './normalize-bars.js';
import { fxRates, listings } from './tables.js';
import { recomputeStocks } from './update-stocks.js';

/** Returns the major units that need an FX rate. */
export async function findListingCurrencies(database: NodePgDatabase): Promise<string[]> {
  const rows = await database.selectDistinct({ currency: listings.currency }).from(listings);
  const currencies = rows.map(({ currency }) => getCurrencyUnit(currency).majorCurrency);
  return [...new Set(currencies)].filter((currency) => currency !== 'USD').sort();
}

/** Stores `rates` and converts the quotes in their currencies. Other currencies keep their rate. */
export async function storeFxRates(dependencies: CoreDependencies, rates: FxRate[]): Promise<void> {
  const { database } = dependencies;
  const validRates = rates.filter(({ unitsPerUsd }) => isPositive(unitsPerUsd));
  if (validRates.length === 0) {
    return;
  }
  await database
    .insert(fxRates)
    .values(validRates)
    .onConflictDoUpdate({
      target: fxRates.currency,
      set: { unitsPerUsd: sql`excluded.units_per_usd` },
    });
  const currencies = new Set(validRates.map(({ currency }) => currency));
  const stocks = await database
    .select({ symbol: listings.symbol, currency: listings.currency })
    .from(listings);
  await recomputeStocks(
    dependencies,
    stocks.filter(({ currency }) => currencies.has(getCurrencyUnit(currency).majorCurrency)),
  );
}
