import { z } from 'zod';

const DEFAULT_LIMIT = 50;
const MAX_LIMIT = 200;
const MAX_OFFSET = 200_000;

/** Paging fields of a JSON body. */
export const pageBodySchema = z.object({
  limit: z.int().min(1).max(MAX_LIMIT).default(DEFAULT_LIMIT),
  offset: z.int().min(0).max(MAX_OFFSET).default(0),
});

/** Paging parameters of a query string. */
export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_LIMIT).default(DEFAULT_LIMIT),
  offset: z.coerce.number().int().min(0).max(MAX_OFFSET).default(0),
});

export type PageRequest = z.infer<typeof pageBodySchema>;

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; totalCount: z.ZodInt }> {
  return z.object({ items: z.array(itemSchema), totalCount: z.int() });
}
