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

const { enum: codes } = riskFlagCodeSchema;

const riskFlagSchema = z
  .discriminatedUnion('code', [
    z.object({
      code: z.literal(codes.lowLiquidity),
      medianDollarVolume: z.number().describe('USD'),
    }),
    z.object({
      code: z.literal(codes.recentReverseSplit),
      date: z.iso.date(),
      newShares: z.number(),
      oldShares: z.number(),
      splitCount: z
        .number()
        .describe('Reverse splits in 365 days; the other fields are the latest'),
    }),
    z.object({
      code: z.literal(codes.belowMinimumBid),
      sessionCount: z.number().describe('Consecutive closes under $1'),
    }),
    z.object({ code: z.literal(codes.subPennyPrice), priceUsd: z.number() }),
    z.object({ code: z.literal(codes.limitedDisclosure), exchange: z.string() }),
    z.object({
      code: z.literal(codes.deepDrawdown),
      drawdownPct: z.number().describe('Positive: 95 means 95% below high52'),
      high52: z.number(),
    }),
    z.object({
      code: z.literal(codes.unverifiedPriceGap),
      date: z.iso.date(),
      previousClose: z.number(),
      open: z.number(),
    }),
    z.object({
      code: z.literal(codes.noRecentTrades),
      lastTradeDate: z.iso.date().nullable().describe('Null when the stored history has no trade'),
    }),
    z.object({
      code: z.literal(codes.spikeWithoutNews),
      changePct: z.number().describe('Over 5 sessions'),
      relativeVolume: z.number().describe('The highest of those sessions'),
    }),
    z.object({
      code: z.literal(codes.mentionSpike),
      mentions: z.number(),
      previousMentions: z.number(),
    }),
  ])
  .meta({ id: 'RiskFlag' });

export type RiskFlag = z.infer<typeof riskFlagSchema>;

export const riskReportSchema = z
  .object({
    liquidityGrade: liquidityGradeSchema.nullable(),
    medianDollarVolume: z.number().nullable().describe('USD, over the previous 20 sessions'),
    floatShares: z.number().nullable(),
    flags: z.array(riskFlagSchema).describe('An empty list does not mean that the stock is safe'),
  })
  .meta({ id: 'RiskReport' });

export type RiskReport = z.infer<typeof riskReportSchema>;
