import { z } from 'zod';

import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { symbolSchema } from '../quotes/schemas.js';
import { NEWS_SOURCES } from './tables.js';

const newsSourceSchema = z.enum(NEWS_SOURCES).meta({ id: 'NewsSource' });

const newsItemSchema = z
  .object({
    id: z.string(),
    source: newsSourceSchema,
    title: z.string(),
    url: z.string().describe('An http or https URL'),
    publisher: z.string().describe('Host name of an article, or r/ and the subreddit of a post'),
    symbols: z.array(z.string()).describe('Listed stocks, the low-priced and small-cap ones first'),
    publishedAt: z.iso.datetime(),
    isSample: z.boolean().describe('The provider invented this item'),
  })
  .meta({ id: 'NewsItem' });

export const newsQuerySchema = pageQuerySchema.extend({
  symbol: symbolSchema.optional(),
  source: newsSourceSchema.optional(),
});

export type NewsQuery = z.infer<typeof newsQuerySchema>;

export const newsPageSchema = createPageSchema(newsItemSchema)
  .extend({ isRedditAvailable: z.boolean().describe('Reddit was read within the last 48 hours') })
  .meta({ id: 'NewsPage' });

export type NewsPage = z.infer<typeof newsPageSchema>;
