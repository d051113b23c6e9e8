import { z } from 'zod';

import { CAP_TIERS } from '../filter-rows/cap-tiers.js';
import { pageBodySchema } from '../http/pagination.js';
import { createTextSchema } from '../http/validation.js';
import { liquidityGradeSchema } from '../risk/schemas.js';

const MAX_NAME_LENGTH = 120;
const MAX_LIST_LENGTH = 300;

export const MAX_SYMBOL_LIST_LENGTH = 2000;

const RANGE_FIELDS = [
  ['minPrice', 'maxPrice'],
  ['minChangePct', 'maxChangePct'],
  ['minGapPct', 'maxGapPct'],
  ['minRsi', 'maxRsi'],
] as const;

export const capTierSchema = z.enum(CAP_TIERS).exclude(['none']).meta({ id: 'CapTier' });

export const sortSchema = z.enum([
  'changePct',
  'relativeVolume',
  'dollarVolume',
  'price',
  'marketCap',
]);

export type ScreenerSort = z.infer<typeof sortSchema>;

const usdAmountSchema = z.number().nonnegative().nullish().describe('USD');
const rsiSchema = z.number().min(0).max(100).nullish();
const nameListSchema = z.array(createTextSchema(MAX_NAME_LENGTH)).max(MAX_LIST_LENGTH).nullish();

/** Bounds are inclusive. An absent field, null and an empty list each mean no filter. */
export const screenerFilterSchema = z
  .object({
    minPrice: usdAmountSchema,
    maxPrice: usdAmountSchema,
    minVolume: z.int().nonnegative().nullish(),
    capTiers: z.array(capTierSchema).max(capTierSchema.options.length).nullish(),
    sectors: nameListSchema,
    industries: nameListSchema,
    exchanges: nameListSchema,
    minChangePct: z.number().nullish(),
    maxChangePct: z.number().nullish(),
    minRelativeVolume: z.number().nonnegative().nullish(),
    minGapPct: z.number().nullish(),
    maxGapPct: z.number().nullish(),
    minDollarVolume: usdAmountSchema,
    minRsi: rsiSchema,
    maxRsi: rsiSchema,
    sma50Position: z.enum(['above', 'below']).nullish(),
    maxPctBelowHigh52: z.number().nonnegative().nullish(),
    minLiquidity: liquidityGradeSchema.nullish(),
    excludeRecentReverseSplits: z.boolean().nullish(),
  })
  .superRefine((filter, context) => {
    for (const [minField, maxField] of RANGE_FIELDS) {
      const min = filter[minField] ?? -Infinity;
      const max = filter[maxField] ?? Infinity;
      if (min > max) {
        context.addIssue(`${minField} (${min}) must not exceed ${maxField} (${max})`);
      }
    }
  })
  .meta({ id: 'ScreenerFilter' });

export type ScreenerFilter = z.infer<typeof screenerFilterSchema>;

export const screenerRequestSchema = screenerFilterSchema
  .safeExtend({
    sort: sortSchema.nullish().describe('Descending; changePct by default'),
    ...pageBodySchema.shape,
  })
  .meta({ id: 'ScreenerRequest' });

export type ScreenerRequest = z.infer<typeof screenerRequestSchema>;

export const symbolListSchema = z.object({
  symbols: z
    .array(z.string())
    .nullable()
    .describe(`Null when more than ${MAX_SYMBOL_LIST_LENGTH} stocks match`),
});
