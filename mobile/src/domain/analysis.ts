import { z } from 'zod';

const candlestickPatternSchema = z.object({
  name: z.enum([
    'bearishEngulfing',
    'bearishMarubozu',
    'bullishEngulfing',
    'bullishMarubozu',
    'darkCloudCover',
    'doji',
    'eveningStar',
    'hammer',
    'hangingMan',
    'invertedHammer',
    'morningStar',
    'piercingLine',
    'shootingStar',
    'threeBlackCrows',
    'threeWhiteSoldiers',
  ]),
  date: z.iso.date(),
});

const marketCheckSchema = z.object({
  status: z.enum(['matched', 'priceMismatch', 'lastPriceUnreadable']),
  symbol: z.string(),
  ticker: z.string(),
  currency: z.string(),
  price: z.number(),
  confirmedLevels: z.array(z.number()),
  candlestickPatterns: z.array(candlestickPatternSchema),
});

const analysisInputSchema = z.object({
  id: z.string(),
  /** Relative to the `ImageStore`, because iOS moves the documents directory in an update. */
  imageUri: z.string(),
  imageAspectRatio: z.number().positive(),
  ticker: z.string().nullable(),
  /** Set when the image is the app's own chart of that stock. */
  symbol: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

const doneAnalysisSchema = analysisInputSchema.extend({
  status: z.literal('done'),
  trend: z.enum(['uptrend', 'downtrend', 'sideways']),
  confidence: z.int().min(0).max(100),
  patterns: z.array(z.string()),
  supports: z.array(z.number()),
  resistances: z.array(z.number()),
  sections: z.array(z.object({ title: z.string(), body: z.string() })),
  lastPrice: z.number().nullable(),
  levelStatus: z.enum(['checked', 'axisUnreadable', 'lastPriceUnreadable']),
  droppedLevelCount: z.int(),
  marketCheck: marketCheckSchema.nullable(),
  isSample: z.boolean(),
});

/** The stored format. It is separate from the API's, so a new response field keeps old history. */
export const analysisSchema = z.discriminatedUnion('status', [
  analysisInputSchema.extend({ status: z.literal('pending') }),
  analysisInputSchema.extend({ status: z.literal('failed'), errorCode: z.string() }),
  doneAnalysisSchema,
]);

export type Analysis = z.infer<typeof analysisSchema>;
export type AnalysisInput = z.infer<typeof analysisInputSchema>;
export type DoneAnalysis = z.infer<typeof doneAnalysisSchema>;
export type MarketCheck = z.infer<typeof marketCheckSchema>;

/** No request survives a restart, so an analysis that is loaded as pending has failed. */
export function failIfPending(analysis: Analysis): Analysis {
  return analysis.status === 'pending'
    ? { ...analysis, status: 'failed', errorCode: 'interrupted' }
    : analysis;
}
