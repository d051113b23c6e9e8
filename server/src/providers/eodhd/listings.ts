import { z } from 'zod';

import { getUsualPriceCurrency } from '../../exchanges/currencies.js';
import type { Listing } from '../market-data-provider.js';
import type { EodhdClient } from './client.js';
import { codeSchema, optionalTextSchema } from './fields.js';

const ROUTE = 'exchange-symbol-list';
const MUTUAL_FUND_VENUE = 'NMFQS';

/** Any other US venue, including the provider's "unknown", becomes `OTC`. */
const US_EXCHANGES_BY_VENUE = new Map([
  ['NASDAQ', 'NASDAQ'],
  ['NYSE', 'NYSE'],
  ['NYSE ARCA', 'NYSE'],
  // The exchange table has no Cboe row, and its few listings must not be labelled OTC.
  ['BATS', 'AMEX'],
  ['AMEX', 'AMEX'],
  ['NYSE MKT', 'AMEX'],
  ['OTCQX', 'OTCQX'],
  ['OTCQB', 'OTCQB'],
  ['PINK', 'PINK'],
  ['OTCID', 'PINK'],
  ['OTCGREY', 'GREY'],
]);

/** Upper-casing these would turn pence into pounds and cents into rand. */
const MINOR_UNIT_CODES = new Map([
  ['GBp', 'GBX'],
  ['ZAc', 'ZAC'],
]);

const listingRowSchema = z.object({
  Code: codeSchema,
  Name: optionalTextSchema,
  Exchange: optionalTextSchema,
  Currency: optionalTextSchema,
  Type: optionalTextSchema,
});

function normalizeCurrency(currency: string | null, market: string): string {
  if (currency === null || !/^[a-z]{3}$/i.test(currency)) {
    return getUsualPriceCurrency(market);
  }
  return MINOR_UNIT_CODES.get(currency) ?? currency.toUpperCase();
}

export async function fetchListings(client: EodhdClient, market: string): Promise<Listing[]> {
  const rows = await client.fetchRows(
    { route: ROUTE, subject: market, callCount: 1 },
    listingRowSchema,
  );
  return rows
    .filter((row) => row.Type === 'Common Stock' && row.Exchange !== MUTUAL_FUND_VENUE)
    .map((row) => ({
      symbol: `${row.Code}.${market}`,
      ticker: row.Code,
      exchange: market === 'US' ? (US_EXCHANGES_BY_VENUE.get(row.Exchange ?? '') ?? 'OTC') : market,
      name: row.Name ?? row.Code,
      currency: normalizeCurrency(row.Currency, market),
    }));
}

export async function fetchDelistedSymbols(client: EodhdClient, market: string): Promise<string[]> {
  const rows = await client.fetchRows(
    { route: ROUTE, subject: market, query: { delisted: 1 }, callCount: 1 },
    listingRowSchema,
  );
  return rows.map((row) => `${row.Code}.${market}`);
}
