import { z } from 'zod';

import { EXCHANGES } from '../../src/exchanges/exchanges.js';

const EXCHANGES_BY_CODE = new Map(EXCHANGES.map((exchange) => [exchange.code, exchange]));
/** The replay files' spellings that differ from the exchange table's. */
const EXCHANGE_CODES = new Map([
  ['HKEX', 'HK'],
  ['EXPERT', 'OTC'],
]);

const exchangeSchema = z
  .string()
  .transform((code) => EXCHANGES_BY_CODE.get(EXCHANGE_CODES.get(code) ?? code))
  .nonoptional('is not in the exchange table');

const stockRecordSchema = z.object({ ticker: z.string().trim().min(1), exchange: exchangeSchema });

/** An empty field becomes 0, which ingestion treats as a missing price or market cap. */
const numberSchema = z.coerce.number();
const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => text || null);

export const listingRecordSchema = stockRecordSchema.extend({
  name: z.string(),
  currency: z.string(),
  sector: optionalTextSchema,
  industry: optionalTextSchema,
  market_cap: numberSchema,
});

export type ListingRecord = z.infer<typeof listingRecordSchema>;

export const barRecordSchema = stockRecordSchema.extend({
  date: z.iso.date(),
  open: numberSchema,
  high: numberSchema,
  low: numberSchema,
  close: numberSchema,
  volume: numberSchema,
});

export const splitRecordSchema = stockRecordSchema.extend({
  date: z.iso.date(),
  new_shares: numberSchema,
  old_shares: numberSchema,
});

export const fxRecordSchema = z.object({
  currency: z.string().min(1),
  units_per_usd: numberSchema,
});

export function getSymbol({ ticker, exchange }: z.infer<typeof stockRecordSchema>): string {
  return `${ticker.toUpperCase()}.${exchange.market}`;
}

/** The files write pence as `GBp`, and most London prices without a currency are in pence. */
export function getCurrency({ currency, exchange }: ListingRecord): string {
  if (currency === 'GBp' || (currency === '' && exchange.code === 'LSE')) {
    return 'GBX';
  }
  return currency || exchange.currency;
}
