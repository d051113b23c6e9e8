import { z } from 'zod';

import { splitIntoBatches } from '../../collections.js';
import type { DelayedQuote, FxRate } from '../market-data-provider.js';
import { replaceNotFound } from '../not-found.js';
import { rowListSchema, type EodhdClient } from './client.js';
import {
  codeSchema,
  missingValueSchema,
  optionalPriceSchema,
  unixTimeSchema,
  volumeSchema,
} from './fields.js';

const ROUTE = 'real-time';
/** The provider's recommended maximum. */
const SYMBOLS_PER_REQUEST = 20;

/** A request for one symbol returns a row, and a request for several returns an array. */
const quotesBodySchema = z.union([rowListSchema, z.looseObject({}).transform((row) => [row])]);

/** Ignores `previousClose` and `change_p`, which the provider does not adjust on a split day. */
const quoteRowSchema = z
  .object({
    code: codeSchema,
    timestamp: z.union([unixTimeSchema, missingValueSchema]),
    open: optionalPriceSchema,
    high: optionalPriceSchema,
    low: optionalPriceSchema,
    close: optionalPriceSchema,
    volume: volumeSchema,
  })
  .transform(({ code, timestamp, close, ...dayValues }): DelayedQuote | null =>
    timestamp === null || close === null
      ? null
      : { symbol: code, quotedAt: timestamp, price: close, ...dayValues },
  );

export async function fetchQuotes(client: EodhdClient, symbols: string[]): Promise<DelayedQuote[]> {
  const rawRows: unknown[] = [];
  for (const batch of splitIntoBatches(symbols, SYMBOLS_PER_REQUEST)) {
    const [subject, ...otherSymbols] = batch;
    const query = { s: otherSymbols.join(',') || undefined };
    const request = { route: ROUTE, subject, query, callCount: batch.length };
    rawRows.push(...(await replaceNotFound(client.fetchBody(request, quotesBodySchema), [])));
  }
  return client.parseRows(ROUTE, rawRows, quoteRowSchema);
}

export function fetchUsListedQuotes(client: EodhdClient): Promise<DelayedQuote[]> {
  // The path needs a symbol, which the provider ignores when `ex` is set.
  return client.fetchRows(
    { route: ROUTE, subject: 'AAPL.US', query: { ex: 'US' }, callCount: 100 },
    quoteRowSchema,
  );
}

function getFxSymbol(currency: string): string {
  return `USD${currency}.FOREX`;
}

export async function fetchFxRates(client: EodhdClient, currencies: string[]): Promise<FxRate[]> {
  const quotes = await fetchQuotes(client, currencies.map(getFxSymbol));
  return currencies.flatMap((currency) => {
    const quote = quotes.find(({ symbol }) => symbol === getFxSymbol(currency));
    return quote ? [{ currency, unitsPerUsd: quote.price }] : [];
  });
}
