import { and, eq, gte, inArray, lte, not, type Column, type SQL } from 'drizzle-orm';

import { filterRows } from '../filter-rows/tables.js';
import { addDays, formatUtcDate } from '../time.js';
import type { ScreenerFilter } from './schemas.js';

const MAX_DAYS_WITHOUT_TRADE = 30;

type FilterName = keyof ScreenerFilter;
type FilterValues = { [Name in FilterName]: NonNullable<ScreenerFilter[Name]> };
type ConditionBuilders = { [Name in FilterName]: (value: FilterValues[Name]) => SQL | undefined };

function buildListCondition(column: Column, values: string[]): SQL | undefined {
  return values.length > 0 ? inArray(column, values) : undefined;
}

/** One entry per field of `screenerFilterSchema`. A null column fails every comparison. */
const CONDITION_BUILDERS: ConditionBuilders = {
  minPrice: (price) => gte(filterRows.priceUsd, price),
  maxPrice: (price) => lte(filterRows.priceUsd, price),
  minVolume: (volume) => gte(filterRows.volume, volume),
  capTiers: (tiers) => buildListCondition(filterRows.capTier, tiers),
  sectors: (sectors) => buildListCondition(filterRows.sector, sectors),
  industries: (industries) => buildListCondition(filterRows.industry, industries),
  exchanges: (exchanges) => buildListCondition(filterRows.exchange, exchanges),
  minChangePct: (percent) => gte(filterRows.changePct, percent),
  maxChangePct: (percent) => lte(filterRows.changePct, percent),
  minRelativeVolume: (ratio) => gte(filterRows.relativeVolume, ratio),
  minGapPct: (percent) => gte(filterRows.gapPct, percent),
  maxGapPct: (percent) => lte(filterRows.gapPct, percent),
  minDollarVolume: (amount) => gte(filterRows.dollarVolume, amount),
  minRsi: (rsi) => gte(filterRows.rsi14, rsi),
  maxRsi: (rsi) => lte(filterRows.rsi14, rsi),
  sma50Position: (position) => eq(filterRows.sma50Sign, position === 'above' ? 1 : -1),
  maxPctBelowHigh52: (percent) => lte(filterRows.pctBelowHigh52, percent),
  minLiquidity: (grade) => gte(filterRows.liquidityGrade, grade),
  excludeRecentReverseSplits: (isExcluded) =>
    isExcluded ? not(filterRows.hasRecentReverseSplit) : undefined,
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

export function buildRecentTradeCondition(now: Date): SQL {
  return gte(filterRows.lastTradeDate, addDays(formatUtcDate(now), -MAX_DAYS_WITHOUT_TRADE));
}
