import { z } from 'zod';

import type { CoreDependencies } from '../dependencies.js';
import { defineRoute } from '../http/route.js';
import { listSectors } from './queries.js';
import { sectorListSchema } from './schemas.js';

export const sectorsRoute = defineRoute({
  method: 'get',
  path: '/sectors',
  summary: 'List the sectors with their industries',
  input: z.object({}),
  output: sectorListSchema,
  createHandler:
    ({ database }: CoreDependencies) =>
    async () => ({ items: await listSectors(database) }),
});
