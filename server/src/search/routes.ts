import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { createTextSchema } from '../http/validation.js';
import type { CoreDependencies } from '../dependencies.js';
import { QuoteReader } from '../quotes/quote-reader.js';
import { quotePageSchema } from '../quotes/schemas.js';
import { searchQuotes } from './queries.js';

const MAX_QUERY_LENGTH = 100;

export const searchRoute = defineRoute({
  method: 'get',
  path: '/search',
  summary: 'Search stocks by ticker or name, exact tickers first',
  input: pageQuerySchema.extend({ query: createTextSchema(MAX_QUERY_LENGTH) }),
  output: quotePageSchema,
  createHandler: (dependencies: CoreDependencies) => {
    const reader = new QuoteReader(dependencies);
    return ({ query, ...page }) => searchQuotes(reader, query, page);
  },
});
