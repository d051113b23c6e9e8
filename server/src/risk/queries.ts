import { eq } from 'drizzle-orm';

import type { FundamentalsDependencies } from '../consensus/fundamentals-lookup.js';
import { ApiError } from '../http/api-error.js';
import { ProviderError } from '../providers/provider-error.js';
import { gradeLiquidity } from './liquidity.js';
import type { RiskReport } from './schemas.js';
import { riskAssessments } from './tables.js';

/** Returns null when the provider fails, because the flags do not depend on the float. */
async function findFloatShares(
  { lookUpFundamentals, logger }: FundamentalsDependencies,
  symbol: string,
): Promise<number | null> {
  try {
    return (await lookUpFundamentals(symbol)).floatShares;
  } catch (error) {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    logger.warn({ kind: error.kind }, 'Float lookup failed');
    return null;
  }
}

export async function loadRiskReport(
  dependencies: FundamentalsDependencies,
  symbol: string,
): Promise<RiskReport> {
  const [assessment] = await dependencies.database
    .select()
    .from(riskAssessments)
    .where(eq(riskAssessments.symbol, symbol));
  if (assessment === undefined) {
    throw new ApiError('not_found', `symbol (${symbol}) has no quote`);
  }
  const { medianDollarVolume, flags } = assessment;
  return {
    liquidityGrade: gradeLiquidity(medianDollarVolume),
    medianDollarVolume,
    floatShares: await findFloatShares(dependencies, symbol),
    flags,
  };
}
