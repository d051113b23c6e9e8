import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { getCurrencyUnit } from '../exchanges/currencies.js';
import { fxRates } from './tables.js';

/** Units per USD, by major currency unit. */
export type FxTable = Map<string, number>;

export async function loadFxTable(database: NodePgDatabase): Promise<FxTable> {
  const rows = await database.select().from(fxRates);
  return new Map(rows.map(({ currency, unitsPerUsd }) => [currency, unitsPerUsd])).set('USD', 1);
}

/** Returns null without a rate. `currency` may be a minor unit such as `GBX`. */
export function convertToUsd(
  amount: number | null,
  currency: string,
  fxTable: FxTable,
): number | null {
  const { majorCurrency, unitsPerMajor } = getCurrencyUnit(currency);
  const unitsPerUsd = fxTable.get(majorCurrency);
  return amount === null || unitsPerUsd === undefined ? null : amount / unitsPerMajor / unitsPerUsd;
}
