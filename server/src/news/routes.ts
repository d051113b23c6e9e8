import { defineRoute } from '../http/route.js';
import { listNews } from './queries.js';
import { newsPageSchema, newsQuerySchema } from './schemas.js';

export const newsRoute = defineRoute({
  method: 'get',
  path: '/news',
  summary: 'List articles and Reddit posts about small stocks or about one symbol, newest first',
  input: newsQuerySchema,
  output: newsPageSchema,
  createHandler: (dependencies) => (query) => listNews(dependencies, query),
});
