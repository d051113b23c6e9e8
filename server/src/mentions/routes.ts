import { defineRoute } from '../http/route.js';
import { listMentionCounts } from './queries.js';
import { mentionPageSchema, mentionQuerySchema } from './schemas.js';

export const mentionsRoute = defineRoute({
  method: 'get',
  path: '/mentions',
  summary: 'List the symbols mentioned on Reddit in the latest 24 hours, most mentioned first',
  input: mentionQuerySchema,
  output: mentionPageSchema,
  createHandler: (dependencies) => (query) => listMentionCounts(dependencies, query),
});
