import { z } from 'zod';

import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { quoteSchema } from '../quotes/schemas.js';

export const moverKindSchema = z
  .enum([
    'gainers',
    'losers',
    'volatile',
    'volumeSurge',
    'mostActive',
    'newHighs',
    'newLows',
    'overbought',
    'redditTrending',
  ])
  .meta({ id: 'MoverKind' });

export type MoverKind = z.infer<typeof moverKindSchema>;

/** Coercion alone would read an empty parameter as 0. */
const usdAmountSchema = z
  .preprocess((value) => (value === '' ? NaN : Number(value)), z.number().nonnegative())
  .optional()
  .describe('USD, inclusive');

export const moversRequestSchema = z.object({
  kind: moverKindSchema,
  country: z
    .string()
    .regex(/^[A-Za-z]{2}$/)
    .toUpperCase()
    .optional()
    .describe("ISO 3166-1 alpha-2 code of the exchange's country"),
  maxPrice: usdAmountSchema,
  minDollarVolume: usdAmountSchema,
  ...pageQuerySchema.shape,
});

export type MoversRequest = z.infer<typeof moversRequestSchema>;

const mentionFieldsSchema = z.object({
  mentions: z.int().optional().describe('Only in redditTrending'),
  mentionChange24h: z.int().nullish().describe('Only in redditTrending'),
});

const moverSchema = quoteSchema.and(mentionFieldsSchema).meta({ id: 'Mover' });

export const moverPageSchema = createPageSchema(moverSchema)
  .extend({
    isAvailable: z.boolean().describe('False only for redditTrending without Reddit data'),
    mentionsFetchedAt: z.iso.datetime().optional().describe('Only in redditTrending'),
  })
  .meta({ id: 'MoverPage' });

export type MoverPage = z.infer<typeof moverPageSchema>;
