import { z } from 'zod';

import type { FundamentalsDependencies } from '../consensus/fundamentals-lookup.js';
import { defineRoute } from '../http/route.js';
import { symbolSchema } from '../quotes/schemas.js';
import { loadRiskReport } from './queries.js';
import { riskReportSchema } from './schemas.js';

export const riskRoute = defineRoute({
  method: 'get',
  path: '/risk',
  summary: "Get a stock's liquidity grade, float and risk flags with their evidence",
  input: z.object({ symbol: symbolSchema }),
  output: riskReportSchema,
  errorCodes: ['not_found'],
  createHandler:
    (dependencies: FundamentalsDependencies) =>
    ({ symbol }) =>
      loadRiskReport(dependencies, symbol),
});
