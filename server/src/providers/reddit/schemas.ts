import { z } from 'zod';

/** A grant error arrives with status 200. */
export const tokenResponseSchema = z.union([
  z.object({ access_token: z.string(), expires_in: z.number() }),
  z.object({ error: z.string() }),
]);

const itemFieldsSchema = z.object({
  name: z.string().regex(/^t\d_\w+$/),
  author: z.string().nullish(),
  created_utc: z
    .number()
    .transform((seconds) => new Date(seconds * 1000))
    .pipe(z.date()),
  stickied: z.boolean(),
  over_18: z.boolean(),
  distinguished: z.string().nullable(),
});

const itemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('t1'), data: itemFieldsSchema.extend({ body: z.string() }) }),
  z.object({
    kind: z.literal('t3'),
    data: itemFieldsSchema.extend({
      title: z.string(),
      selftext: z.string(),
      permalink: z.string(),
      removed_by_category: z.string().nullish(),
    }),
  }),
]);

/** Kind `t1` is a comment, and `t3` is a post. */
export type ListingChild = z.infer<typeof itemSchema>;

/** Omits an unreadable child but rejects a page with no readable one, which is a new format. */
export const listingSchema = z.object({
  data: z.object({
    after: z.string().nullable(),
    children: z
      .array(itemSchema.nullable().catch(null))
      .refine((children) => children.length === 0 || children.some((child) => child !== null))
      .transform((children) => children.filter((child) => child !== null)),
  }),
});
