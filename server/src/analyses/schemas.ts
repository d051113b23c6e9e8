import { z } from 'zod';

import { LANGUAGES, SECTION_KEYS, TRENDS } from '../providers/vision-model.js';
import { symbolSchema } from '../quotes/schemas.js';

/** A form sends a blank field as an empty string. */
function convertBlankToUndefined(value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? undefined : value;
}

export const analysisFieldsSchema = z.object({
  ticker: z
    .preprocess(convertBlankToUndefined, symbolSchema.optional())
    .describe('A ticker as typed, or a symbol'),
  language: z.enum(LANGUAGES).default('en'),
});

export type AnalysisFields = z.infer<typeof analysisFieldsSchema>;

export const analysisFormSchema = analysisFieldsSchema.extend({
  image: z.string().meta({ format: 'binary', description: 'PNG, JPEG or WebP, under 4 MB' }),
});

const candlestickPatternNameSchema = z.enum([
  'morningStar',
  'eveningStar',
  'threeWhiteSoldiers',
  'threeBlackCrows',
  'bullishEngulfing',
  'bearishEngulfing',
  'piercingLine',
  'darkCloudCover',
  'hammer',
  'hangingMan',
  'invertedHammer',
  'shootingStar',
  'bullishMarubozu',
  'bearishMarubozu',
  'doji',
]);

const candlestickPatternSchema = z
  .object({
    name: candlestickPatternNameSchema,
    date: z.iso.date().describe("Date of the pattern's last daily bar"),
  })
  .meta({ id: 'CandlestickPattern' });

export type CandlestickPattern = z.infer<typeof candlestickPatternSchema>;

const marketCheckSchema = z
  .object({
    status: z
      .enum(['matched', 'priceMismatch', 'lastPriceUnreadable'])
      .describe("Whether the image's last price is near the quote"),
    symbol: z.string(),
    ticker: z.string(),
    currency: z.string(),
    price: z.number().describe('The quote at the time of the analysis'),
    confirmedLevels: z
      .array(z.number())
      .describe('The supports and resistances that lie at a swing point; empty unless matched'),
    candlestickPatterns: z
      .array(candlestickPatternSchema)
      .describe('Found in the latest daily bars, newest first; empty unless matched'),
  })
  .meta({ id: 'MarketCheck' });

export type MarketCheck = z.infer<typeof marketCheckSchema>;

export const analysisResultSchema = z
  .object({
    trend: z.enum(TRENDS),
    confidence: z.int().min(0).max(100).describe('How clearly the chart could be read'),
    patterns: z.array(z.string()),
    supports: z.array(z.number()).describe('At or below lastPrice, nearest first'),
    resistances: z.array(z.number()).describe('Above lastPrice, nearest first'),
    sections: z
      .array(z.object({ key: z.enum(SECTION_KEYS), title: z.string(), body: z.string() }))
      .length(SECTION_KEYS.length),
    lastPrice: z.number().nullable().describe('Read from the image'),
    levelStatus: z
      .enum(['checked', 'axisUnreadable', 'lastPriceUnreadable'])
      .describe('Any status but checked is the reason that there are no levels'),
    droppedLevelCount: z.int().describe('Levels that the model gave and the server rejected'),
    marketCheck: marketCheckSchema.nullable().describe('Null without a known ticker'),
    isSample: z.boolean().describe('The text is a fixture and does not describe the image'),
  })
  .meta({ id: 'AnalysisResult' });

export type AnalysisResult = z.infer<typeof analysisResultSchema>;
