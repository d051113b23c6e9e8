import { z } from 'zod';

import { createPageSchema } from '../http/pagination.js';
import { createTextSchema } from '../http/validation.js';
import { liquidityGradeSchema, riskFlagCodeSchema } from '../risk/schemas.js';

const MAX_SYMBOL_LENGTH = 40;
const MAX_SYMBOL_COUNT = 100;

/** A symbol in a request: ticker plus market, such as `BRK-B.US`. */
export const symbolSchema = createTextSchema(MAX_SYMBOL_LENGTH).toUpperCase();

const splitSchema = z
  .object({ date: z.iso.date(), newShares: z.number(), oldShares: z.number() })
  .meta({ id: 'Split' });

const nullableNumber = z.number().nullable();

export const quoteSchema = z
  .object({
    symbol: z.string(),
    ticker: z.string(),
    name: z.string(),
    exchange: z.string(),
    currency: z.string().describe('Currency of every price field except priceUsd'),
    sector: z.string().nullable(),
    industry: z.string().nullable(),
    price: z.number(),
    priceUsd: nullableNumber,
    open: nullableNumber,
    dayHigh: nullableNumber,
    dayLow: nullableNumber,
    previousClose: nullableNumber,
    changePct: nullableNumber,
    gapPct: nullableNumber.describe('Open against the previous close'),
    dayRangePct: nullableNumber.describe('(dayHigh - dayLow) / open'),
    volume: z.number(),
    avgVolume20: nullableNumber,
    relativeVolume: nullableNumber.describe('volume / avgVolume20'),
    dollarVolume: nullableNumber.describe('USD'),
    marketCap: nullableNumber.describe('USD'),
    high52: nullableNumber.describe('Excludes the current session'),
    low52: nullableNumber.describe('Excludes the current session'),
    rsi14: nullableNumber,
    sma50: nullableNumber,
    macd: nullableNumber,
    macdSignal: nullableNumber,
    splits: z.array(splitSchema).describe('Splits of the past year'),
    hasUnverifiedGap: z.boolean().describe('The session opened with an unverified price gap'),
    liquidityGrade: liquidityGradeSchema.nullable(),
    riskFlags: z.array(riskFlagCodeSchema),
    sessionDate: z.iso.date().describe("Date of the quote in the exchange's time zone"),
    lastTradeDate: z.iso.date().nullable().describe('Latest session with volume above 0'),
    isStale: z.boolean().describe("No trade in the exchange's latest session or later"),
    quotedAt: z.iso.datetime().describe('Time of the price'),
    fetchedAt: z.iso.datetime().describe('Time at which the server stored the quote'),
    isMarketOpen: z.boolean(),
    isSample: z.boolean().describe('The provider invented this data'),
  })
  .meta({ id: 'Quote' });

export type Quote = z.infer<typeof quoteSchema>;

export const quotePageSchema = createPageSchema(quoteSchema).meta({ id: 'QuotePage' });

export const quotesRequestSchema = z.object({
  symbols: z
    .string()
    .describe(`Comma-separated, at most ${MAX_SYMBOL_COUNT}`)
    .transform((list) => list.split(',').filter((symbol) => symbol.trim() !== ''))
    .pipe(z.array(symbolSchema).min(1).max(MAX_SYMBOL_COUNT)),
});

const renamedSymbolSchema = z
  .object({ oldSymbol: z.string(), newSymbol: z.string() })
  .meta({ id: 'RenamedSymbol' });

export type RenamedSymbol = z.infer<typeof renamedSymbolSchema>;

export const quoteLookupSchema = z
  .object({
    items: z.array(quoteSchema).describe('In request order; a renamed stock has its new symbol'),
    unknownSymbols: z.array(z.string()),
    renamedSymbols: z.array(renamedSymbolSchema),
  })
  .meta({ id: 'QuoteLookup' });

export type QuoteLookup = z.infer<typeof quoteLookupSchema>;
