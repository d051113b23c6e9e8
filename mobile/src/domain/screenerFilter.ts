import { z } from 'zod';

import type { NumberRule } from './numberRule';

export const CAP_TIERS = ['nano', 'micro', 'small'] as const;

/** The stored format, the form's state and its validation all derive from this table. */
export const NUMBER_FILTER_RULES = {
  minPrice: { kind: 'decimal' },
  maxPrice: { kind: 'decimal' },
  minVolume: { kind: 'quantity', isInteger: true },
  minChangePct: { kind: 'decimal', range: 'signed' },
  maxChangePct: { kind: 'decimal', range: 'signed' },
  minRelativeVolume: { kind: 'decimal' },
  minGapPct: { kind: 'decimal', range: 'signed' },
  maxGapPct: { kind: 'decimal', range: 'signed' },
  minRsi: { kind: 'decimal', range: 'percent' },
  maxRsi: { kind: 'decimal', range: 'percent' },
  maxPctBelowHigh52: { kind: 'decimal', range: 'percent' },
  minDollarVolume: { kind: 'quantity', isInteger: true },
} satisfies Record<string, NumberRule>;

export type NumberFilterName = keyof typeof NUMBER_FILTER_RULES;

const NUMBER_FILTER_NAMES = Object.keys(NUMBER_FILTER_RULES) as NumberFilterName[];

export const FILTER_RANGES = {
  price: ['minPrice', 'maxPrice'],
  changePct: ['minChangePct', 'maxChangePct'],
  gapPct: ['minGapPct', 'maxGapPct'],
  rsi: ['minRsi', 'maxRsi'],
} as const;

export type ListFilterName = 'sectors' | 'industries' | 'exchanges';

export function mapNumberFilters<Value>(
  getValue: (name: NumberFilterName) => Value,
): Record<NumberFilterName, Value> {
  const entries = NUMBER_FILTER_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<NumberFilterName, Value>;
}

/** Every field has a default, so a preset saved before a filter existed still loads. */
export const screenerFilterSchema = z.object({
  ...mapNumberFilters(() => z.number().nullable().default(null)),
  capTiers: z.array(z.enum(CAP_TIERS)).default([]),
  sectors: z.array(z.string()).default([]),
  industries: z.array(z.string()).default([]),
  exchanges: z.array(z.string()).default([]),
  sma50Position: z.enum(['above', 'below']).nullable().default(null),
  minLiquidity: z.enum(['medium', 'high']).nullable().default(null),
  excludeRecentReverseSplits: z.boolean().default(false),
});

export type ScreenerFilter = z.infer<typeof screenerFilterSchema>;

/** Fills in the absent fields, and drops any that are not filters, such as a preset's name. */
export function createFilter(fields: Partial<ScreenerFilter> = {}): ScreenerFilter {
  return screenerFilterSchema.parse(fields);
}

export function isSameFilter(
  first: Partial<ScreenerFilter>,
  second: Partial<ScreenerFilter>,
): boolean {
  return JSON.stringify(createFilter(first)) === JSON.stringify(createFilter(second));
}

export function countActiveFilters(fields: Partial<ScreenerFilter>): number {
  const values = Object.values(createFilter(fields));
  return values.filter((value) =>
    Array.isArray(value) ? value.length > 0 : value !== null && value !== false,
  ).length;
}
