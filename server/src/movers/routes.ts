import type { CoreDependencies } from '../dependencies.js';
import { defineRoute } from '../http/route.js';
import { QuoteReader } from '../quotes/quote-reader.js';
import { findMovers } from './queries.js';
import { moverPageSchema, moversRequestSchema } from './schemas.js';

export const moversRoute = defineRoute({
  method: 'get',
  path: '/movers',
  summary: "List one kind of the latest session's movers",
  input: moversRequestSchema,
  output: moverPageSchema,
  createHandler: (dependencies: CoreDependencies) => {
    const reader = new QuoteReader(dependencies);
    return (request) => findMovers(dependencies, reader, request);
  },
});
