import { z } from 'zod';

import type { CoreDependencies } from '../dependencies.js';
import { defineRoute } from '../http/route.js';
import { createCalendarLoader } from './holiday-queries.js';
import { listExchangeStatuses } from './queries.js';
import { exchangeListSchema } from './schemas.js';

export const exchangesRoute = defineRoute({
  method: 'get',
  path: '/exchanges',
  summary: 'List the exchanges with their hours and status',
  input: z.object({}),
  output: exchangeListSchema,
  createHandler: (dependencies: CoreDependencies) => {
    const loadCalendar = createCalendarLoader(dependencies.database);
    return async () => ({ items: await listExchangeStatuses(dependencies, await loadCalendar()) });
  },
});
