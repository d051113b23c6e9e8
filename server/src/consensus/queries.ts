import { requireQuoteRow } from '../quotes/require-quote.js';
import type { FundamentalsDependencies } from './fundamentals-lookup.js';
import type { Consensus } from './schemas.js';

/** Rejects when the provider fails, so that a failure never reads as a lack of coverage. */
export async function getConsensus(
  { database, lookUpFundamentals }: FundamentalsDependencies,
  symbol: string,
): Promise<Consensus> {
  await requireQuoteRow(database, symbol);
  const { consensus } = await lookUpFundamentals(symbol);
  return {
    consensus: consensus?.rating ?? null,
    analystCount: consensus?.analystCount ?? 0,
    targetPrice: consensus?.targetPrice ?? null,
  };
}
