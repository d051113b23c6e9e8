import { z } from 'zod';

const limitSchema = z.coerce.number().int().positive();

/** There are no accounts, so these limits alone bound the cost of the vision model. */
export const analysisLimitsSchema = z.object({
  /** For each client address, in each API process. */
  ANALYSIS_LIMIT_PER_HOUR: limitSchema.default(120),
  /** For each API process. */
  ANALYSIS_MAX_CONCURRENCY: limitSchema.default(16),
  /** For each UTC day, shared by all API processes. */
  ANALYSIS_DAILY_BUDGET: limitSchema.default(5000),
});

export type AnalysisLimits = z.infer<typeof analysisLimitsSchema>;
