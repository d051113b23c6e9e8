import { z } from 'zod';

import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { symbolSchema } from '../quotes/schemas.js';

const mentionCountSchema = z
  .object({
    symbol: z.string(),
    mentions: z.int().describe('Posts and comments in the window before fetchedAt'),
    change24h: z
      .int()
      .nullable()
      .describe('Difference from the previous window; null until that window is fully covered'),
    window: z.literal('24h'),
    fetchedAt: z.iso.datetime(),
  })
  .meta({ id: 'MentionCount' });

export const mentionQuerySchema = pageQuerySchema.extend({ symbol: symbolSchema.optional() });

export type MentionQuery = z.infer<typeof mentionQuerySchema>;

export const mentionPageSchema = createPageSchema(mentionCountSchema)
  .extend({ isAvailable: z.boolean().describe('Reddit was read within the last 48 hours') })
  .meta({ id: 'MentionPage' });

export type MentionPage = z.infer<typeof mentionPageSchema>;
