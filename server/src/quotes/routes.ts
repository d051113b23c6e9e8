import type { CoreDependencies } from '../dependencies.js';
import { defineRoute } from '../http/route.js';
import { createRequestedSymbolRecorder } from '../requested-symbols/recorder.js';
import { lookUpQuotes } from './queries.js';
import { QuoteReader } from './quote-reader.js';
import { quoteLookupSchema, quotesRequestSchema } from './schemas.js';

export const quotesRoute = defineRoute({
  method: 'get',
  path: '/quotes',
  summary: 'Get the quotes of a list of symbols',
  input: quotesRequestSchema,
  output: quoteLookupSchema,
  createHandler: (dependencies: CoreDependencies) => {
    const reader = new QuoteReader(dependencies);
    const recordRequestedSymbols = createRequestedSymbolRecorder(dependencies);
    return async ({ symbols }) => {
      const lookup = await lookUpQuotes(dependencies.database, reader, symbols);
      recordRequestedSymbols(lookup.items.map(({ symbol }) => symbol));
      return lookup;
    };
  },
});
