import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { CoreDependencies } from '../dependencies.js';
import { ApiError } from '../http/api-error.js';
import { defineRoute } from '../http/route.js';

export interface ReadinessDependencies extends CoreDependencies {
  isInitialLoadComplete: () => Promise<boolean>;
}

const statusSchema = z.object({ status: z.literal('ok') });
const OK_STATUS = { status: 'ok' } as const;

export const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Report that the process is running',
  input: z.object({}),
  output: statusSchema,
  createHandler: () => () => OK_STATUS,
});

export const readinessRoute = defineRoute({
  method: 'get',
  path: '/ready',
  summary: 'Report that the database answers and the initial load is complete',
  input: z.object({}),
  output: statusSchema,
  createHandler:
    ({ database, isInitialLoadComplete }: ReadinessDependencies) =>
    async () => {
      await database.execute(sql`select 1`);
      if (!(await isInitialLoadComplete())) {
        throw new ApiError('service_unavailable', 'The initial market load is not complete');
      }
      return OK_STATUS;
    },
});
