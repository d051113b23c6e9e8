import { z } from 'zod';

export const liquidityGradeSchema = z.enum(['low', 'medium', 'high']);

export type LiquidityGrade = z.infer<typeof liquidityGradeSchema>;

export const riskFlagCodeSchema = z.enum([
  'lowLiquidity',
  'recentReverseSplit',
  'belowMinimumBid',
  'subPennyPrice',
  'limitedDisclosure',
  'deepDrawdown',
  'unverifiedPriceGap',
  'noRecentTrades',
  'spikeWithoutNews',
  'mentionSpike',
]);

export type RiskFlagCode = z.infer<typeof riskFlagCodeSchema>;
