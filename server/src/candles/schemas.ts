import { z } from 'zod';

import { symbolSchema } from '../quotes/schemas.js';

const candleRangeSchema = z
  .enum(['1d', '5d', '1mo', '3mo', '6mo', '1y', '5y'])
  .meta({ id: 'CandleRange' });

export type CandleRange = z.infer<typeof candleRangeSchema>;

export const candleQuerySchema = z.object({ symbol: symbolSchema, range: candleRangeSchema });

const candleSchema = z
  .object({
    time: z.string().describe('YYYY-MM-DD of a daily candle, or the UTC start of an intraday one'),
    open: z.number(),
    high: z.number(),
    low: z.number(),
    close: z.number(),
    volume: z.number(),
  })
  .meta({ id: 'Candle' });

export type Candle = z.infer<typeof candleSchema>;

export const candleSeriesSchema = z
  .object({
    items: z.array(candleSchema).describe('Split-adjusted candles of the range, oldest first'),
    warmupItems: z.array(candleSchema).describe('The earlier candles that indicators need'),
    interval: z
      .enum(['5m', '1h', '1d'])
      .describe('1d for an intraday range means that intraday bars are unavailable'),
  })
  .meta({ id: 'CandleSeries' });

export type CandleSeries = z.infer<typeof candleSeriesSchema>;
