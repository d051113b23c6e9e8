import { z } from 'zod';

import { createValueStore } from './persistence/createValueStore';

/** Keeps out stocks whose move is a single tiny trade. */
const DEFAULT_MIN_DOLLAR_VOLUME = 10_000;

const moversFilterSchema = z.object({
  /** Null includes every country. */
  country: z.string().nullable(),
  minDollarVolume: z.number().nonnegative(),
});

/** The third filter of Movers, the price cap, is `defaultMaxPrice` in the settings. */
export const moversFilterStore = createValueStore(
  { name: 'moversFilter', version: 1, schema: moversFilterSchema },
  () => ({ country: 'US', minDollarVolume: DEFAULT_MIN_DOLLAR_VOLUME }),
);
