import { z } from 'zod';

import { defineRoute } from '../http/route.js';
import { symbolSchema } from '../quotes/schemas.js';
import { findSignalStatistics } from './queries.js';
import { signalStatisticsSchema } from './schemas.js';

export const signalStatisticsRoute = defineRoute({
  method: 'get',
  path: '/signal-statistics',
  summary: "Get how often low-priced stocks with this stock's readings were higher a week later",
  input: z.object({ symbol: symbolSchema }),
  output: z.object({ statistics: signalStatisticsSchema.nullable() }),
  errorCodes: ['not_found'],
  createHandler:
    ({ database }) =>
    async ({ symbol }) => ({ statistics: await findSignalStatistics(database, symbol) }),
});
