import type { CoreDependencies } from '../dependencies.js';
import { defineRoute } from '../http/route.js';
import { QuoteReader } from '../quotes/quote-reader.js';
import { quotePageSchema } from '../quotes/schemas.js';
import { screenQuotes, screenSymbols } from './queries.js';
import { screenerFilterSchema, screenerRequestSchema, symbolListSchema } from './schemas.js';

export const screenerRoute = defineRoute({
  method: 'post',
  path: '/screener',
  summary: 'List the stocks that match a filter, with their exact count',
  input: screenerRequestSchema,
  output: quotePageSchema,
  createHandler: (dependencies: CoreDependencies) => {
    const reader = new QuoteReader(dependencies);
    return (request) => screenQuotes(reader, request, dependencies.clock.now());
  },
});

export const screenerSymbolsRoute = defineRoute({
  method: 'post',
  path: '/screener/symbols',
  summary: 'List the symbols of all stocks that match a filter',
  input: screenerFilterSchema,
  output: symbolListSchema,
  createHandler: (dependencies: CoreDependencies) => async (filter) => ({
    symbols: await screenSymbols(dependencies, filter),
  }),
});
