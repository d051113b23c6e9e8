import { z } from 'zod';

import { defineRoute } from '../http/route.js';
import { symbolSchema } from '../quotes/schemas.js';
import type { FundamentalsDependencies } from './fundamentals-lookup.js';
import { getConsensus } from './queries.js';
import { consensusSchema } from './schemas.js';

export const consensusRoute = defineRoute({
  method: 'get',
  path: '/consensus',
  summary: "Get a stock's analyst consensus",
  input: z.object({ symbol: symbolSchema }),
  output: consensusSchema,
  errorCodes: ['not_found', 'provider_error', 'provider_timeout'],
  createHandler:
    (dependencies: FundamentalsDependencies) =>
    ({ symbol }) =>
      getConsensus(dependencies, symbol),
});
