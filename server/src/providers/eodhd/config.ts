import { z } from 'zod';

/** The reserves in call-budget/allocation.ts are sized for a plan with at least this quota. */
const MIN_DAILY_CALL_LIMIT = 100_000;

export const eodhdConfigSchema = z.object({
  EODHD_API_TOKEN: z.string(),
  EODHD_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://eodhd.com/api'),
  EODHD_DAILY_CALL_LIMIT: z.coerce
    .number()
    .int()
    .min(MIN_DAILY_CALL_LIMIT)
    .default(MIN_DAILY_CALL_LIMIT),
  EODHD_REQUESTS_PER_SECOND: z.coerce.number().int().positive().default(10),
  EODHD_SCREENER_PAGE_SIZE: z.coerce.number().int().min(1).max(500).default(500),
});

export type EodhdConfig = z.infer<typeof eodhdConfigSchema>;
