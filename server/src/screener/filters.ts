import { and, eq, gte, inArray, lt, lte, not, or, type Column, type SQL } from 'drizzle-orm';

import { quotes } from '../quotes/tables.js';
import { liquidityGradeSchema } from '../risk/schemas.js';
import type { CapTier, ScreenerFilter } from './schemas.js';

/** In USD. A tier includes its lower bound. */
const CAP_TIER_RANGES: Record<CapTier, { min: number; max: number }> = {
  nano: { min: 0, max: 50_000_000 },
  micro: { min: 50_000_000, max: 300_000_000 },
  small: { min: 300_000_000, max: 2_000_000_000 },
};

const ASCENDING_GRADES = liquidityGradeSchema.options;

type FilterName = keyof ScreenerFilter;
type FilterValues = { [Name in FilterName]: NonNullable<ScreenerFilter[Name]> };
type ConditionBuilders = { [Name in FilterName]: (value: FilterValues[Name]) => SQL | undefined };

function buildCapTierCondition(tier: CapTier): SQL | undefined {
  const { min, max } = CAP_TIER_RANGES[tier];
  return and(gte(quotes.marketCap, min), lt(quotes.marketCap, max));
}

function buildListCondition(column: Column, values: string[]): SQL | undefined {
  return values.length > 0 ? inArray(column, values) : undefined;
}

/** One entry per field of `screenerFilterSchema`. A null column fails every comparison. */
const CONDITION_BUILDERS: ConditionBuilders = {
  minPrice: (price) => gte(quotes.priceUsd, price),
  maxPrice: (price) => lte(quotes.priceUsd, price),
  minVolume: (volume) => gte(quotes.volume, volume),
  capTiers: (tiers) => or(...tiers.map(buildCapTierCondition)),
  sectors: (sectors) => buildListCondition(quotes.sector, sectors),
  industries: (industries) => buildListCondition(quotes.industry, industries),
  exchanges: (exchanges) => buildListCondition(quotes.exchange, exchanges),
  minChangePct: (percent) => gte(quotes.changePct, percent),
  maxChangePct: (percent) => lte(quotes.changePct, percent),
  minRelativeVolume: (ratio) => gte(quotes.relativeVolume, ratio),
  minGapPct: (percent) => gte(quotes.gapPct, percent),
  maxGapPct: (percent) => lte(quotes.gapPct, percent),
  minDollarVolume: (amount) => gte(quotes.dollarVolume, amount),
  minRsi: (rsi) => gte(quotes.rsi14, rsi),
  maxRsi: (rsi) => lte(quotes.rsi14, rsi),
  sma50Position: (position) => eq(quotes.isAboveSma50, position === 'above'),
  maxPctBelowHigh52: (percent) => lte(quotes.pctBelowHigh52, percent),
  minLiquidity: (grade) =>
    inArray(quotes.liquidityGrade, ASCENDING_GRADES.slice(ASCENDING_GRADES.indexOf(grade))),
  excludeRecentReverseSplits: (isExcluded) =>
    isExcluded ? not(quotes.hasRecentReverseSplit) : undefined,
};

const FILTER_NAMES = Object.keys(CONDITION_BUILDERS) as FilterName[];

function buildCondition<Name extends FilterName>(
  name: Name,
  value: FilterValues[Name] | null,
): SQL | undefined {
  return value === null ? undefined : CONDITION_BUILDERS[name](value);
}

export function buildFilterCondition(filter: ScreenerFilter): SQL | undefined {
  return and(...FILTER_NAMES.map((name) => buildCondition(name, filter[name] ?? null)));
}
