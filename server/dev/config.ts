import { z } from 'zod';

import { analysisLimitsSchema } from '../src/analyses/config.js';
import { httpConfigSchema, processConfigSchema } from '../src/config.js';
import { DEFAULT_DATABASE_URL } from './local-database.js';

export const devConfigSchema = httpConfigSchema.extend({
  ...analysisLimitsSchema.shape,
  DATABASE_URL: processConfigSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  LOG_LEVEL: processConfigSchema.shape.LOG_LEVEL.default('warn'),
  SAMPLE_SYMBOL_COUNT: z.coerce.number().int().min(1).max(100_000).default(5000),
  MARKET_REPLAY_DIRECTORY: z.string().optional(),
  /** npm sets this to the directory in which the command was typed. */
  INIT_CWD: z.string().default('.'),
});

export type DevConfig = z.infer<typeof devConfigSchema>;
