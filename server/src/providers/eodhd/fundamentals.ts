import { z } from 'zod';

import {
  NO_FUNDAMENTALS,
  type AnalystConsensus,
  type Fundamentals,
} from '../market-data-provider.js';
import type { EodhdClient } from './client.js';
import { missingValueSchema, optionalPositiveSchema } from './fields.js';

/** The provider's `Rating` is the analysts' mean, from 1 to 5. */
const RATINGS_BY_SCORE: Partial<Record<number, AnalystConsensus['rating']>> = {
  1: 'strongSell',
  2: 'sell',
  3: 'hold',
  4: 'buy',
  5: 'strongBuy',
};

const numberOrZeroSchema = optionalPositiveSchema.transform((value) => value ?? 0);

const analystRatingsSchema = z
  .object({
    Rating: numberOrZeroSchema,
    TargetPrice: optionalPositiveSchema,
    StrongBuy: numberOrZeroSchema,
    Buy: numberOrZeroSchema,
    Hold: numberOrZeroSchema,
    Sell: numberOrZeroSchema,
    StrongSell: numberOrZeroSchema,
  })
  .transform(({ Rating, TargetPrice, ...counts }): AnalystConsensus | null => {
    const rating = RATINGS_BY_SCORE[Math.round(Rating)];
    const analystCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
    return rating && analystCount > 0 ? { rating, analystCount, targetPrice: TargetPrice } : null;
  });

/** A float above the shares outstanding predates a reverse split, so it counts as unknown. */
const floatSharesSchema = z
  .object({ SharesFloat: optionalPositiveSchema, SharesOutstanding: optionalPositiveSchema })
  .transform(({ SharesFloat, SharesOutstanding }) =>
    SharesFloat !== null && SharesFloat <= (SharesOutstanding ?? Infinity) ? SharesFloat : null,
  );

const fundamentalsBodySchema = z.union([
  z
    .object({
      AnalystRatings: z.union([analystRatingsSchema, missingValueSchema]),
      SharesStats: z.union([floatSharesSchema, missingValueSchema]),
    })
    .transform((body) => ({ consensus: body.AnalystRatings, floatShares: body.SharesStats })),
  z.literal('NA').transform(() => NO_FUNDAMENTALS),
]);

export function fetchFundamentals(client: EodhdClient, symbol: string): Promise<Fundamentals> {
  // With two or more sections in the filter, the body is keyed by section name.
  const query = { filter: 'AnalystRatings,SharesStats' };
  const request = { route: 'fundamentals', subject: symbol, query, callCount: 10 };
  return client.fetchBody(request, fundamentalsBodySchema);
}
