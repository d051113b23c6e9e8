import { z } from 'zod';

import { ProviderError } from '../provider-error.js';
import { TRENDS, type ChartReading } from '../vision-model.js';

const MARKDOWN_FENCE_PATTERN = /```(?:json)?([\s\S]*)```/;

/** A refinement adds no keyword to the JSON Schema; some servers reject `minLength`. */
const sectionSchema = z.string().refine((text) => text.trim() !== '');

/** The model writes in key order, so it transcribes the axis before it names any level. */
const modelOutputSchema = z.object({
  is_chart: z.boolean().describe('True only for a chart of a traded price over time'),
  axis_low: z.number().nullable().describe('Lowest label of the price axis; null if unreadable'),
  axis_high: z.number().nullable().describe('Highest label of the price axis; null if unreadable'),
  last_price: z
    .number()
    .nullable()
    .describe('The printed last price, else the last close read against the axis, else null'),
  trend: z.enum(TRENDS).describe('Direction of price across the visible period'),
  confidence: z.number().describe('Integer from 0 to 100: how clearly the chart could be read'),
  levels: z
    .array(z.number())
    .describe(
      'Up to 6 prices at which the chart visibly turned or stalled, most significant first',
    ),
  patterns: z
    .array(z.string())
    .describe('Up to 6 short names of clearly visible candlestick or chart patterns'),
  sections: z.object({
    overview: sectionSchema.describe('Chart type, period and what price did'),
    volume: sectionSchema.describe('Volume and its relation to price'),
    price_swings: sectionSchema.describe('Size and sequence of the swing highs and lows'),
    market_phase: sectionSchema.describe('Accumulation, advance, distribution or decline, and why'),
    patterns: sectionSchema.describe('Candlestick and chart patterns, and where they are'),
    indicators: sectionSchema.describe('What the indicators drawn on the chart show'),
    momentum: sectionSchema.describe('Momentum and where it shifted'),
    levels_and_breakouts: sectionSchema.describe('Support and resistance zones, and breakouts'),
  }),
});

const notAChartSchema = z.object({ is_chart: z.literal(false) });

export function buildOutputJsonSchema(): object {
  const { $schema, ...jsonSchema } = z.toJSONSchema(modelOutputSchema);
  return jsonSchema;
}

/** A server that ignores `response_format` may wrap the JSON in a Markdown fence. */
function parseJsonContent(content: string): unknown {
  try {
    return JSON.parse(MARKDOWN_FENCE_PATTERN.exec(content)?.[1] ?? content);
  } catch {
    throw new ProviderError('invalidResponse', 'Vision model content is not valid JSON');
  }
}

/** Returns null for an image that is not a chart. Errors omit `content`, which describes it. */
export function parseModelOutput(content: string): ChartReading | null {
  const json = parseJsonContent(content);
  if (notAChartSchema.safeParse(json).success) {
    return null;
  }
  const result = modelOutputSchema.safeParse(json);
  if (!result.success) {
    const fieldNames = result.error.issues.map(({ path }) => path.join('.')).join(', ');
    throw new ProviderError('invalidResponse', `Vision model fields are invalid: ${fieldNames}`);
  }
  const output = result.data;
  const { price_swings, market_phase, levels_and_breakouts, ...otherSections } = output.sections;
  return {
    trend: output.trend,
    confidence: output.confidence,
    axisLow: output.axis_low,
    axisHigh: output.axis_high,
    lastPrice: output.last_price,
    levels: output.levels,
    patterns: output.patterns,
    sections: {
      ...otherSections,
      priceSwings: price_swings,
      marketPhase: market_phase,
      levelsAndBreakouts: levels_and_breakouts,
    },
  };
}
