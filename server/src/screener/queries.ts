import { and, inArray, type Column, type SQL } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import { CAP_TIERS } from '../filter-rows/cap-tiers.js';
import type { Page } from '../http/pagination.js';
import { sortDescending, type QuoteReader } from '../quotes/quote-reader.js';
import type { Quote } from '../quotes/schemas.js';
import { filterRows } from '../filter-rows/tables.js';
import { buildFilterCondition, buildRecentTradeCondition } from './filters.js';
import {
  MAX_SYMBOL_LIST_LENGTH,
  type ScreenerFilter,
  type ScreenerRequest,
  type ScreenerSort,
} from './schemas.js';

const SORT_COLUMNS: Record<ScreenerSort, Column> = {
  changePct: filterRows.changePct,
  relativeVolume: filterRows.relativeVolume,
  dollarVolume: filterRows.dollarVolume,
  price: filterRows.priceUsd,
  marketCap: filterRows.marketCap,
};

function buildScreenCondition(filter: ScreenerFilter, now: Date): SQL | undefined {
  return and(
    buildRecentTradeCondition(now),
    // Always true. It lets PostgreSQL seek to the price range within each tier of an index.
    filter.capTiers?.length ? undefined : inArray(filterRows.capTier, CAP_TIERS),
    buildFilterCondition(filter),
  );
}

export function screenQuotes(
  reader: QuoteReader,
  { sort, limit, offset, ...filter }: ScreenerRequest,
  now: Date,
): Promise<Page<Quote>> {
  const orderBy = [sortDescending(SORT_COLUMNS[sort ?? 'changePct'])];
  return reader.findPage({ where: buildScreenCondition(filter, now), orderBy }, { limit, offset });
}

/** Returns null when more than `MAX_SYMBOL_LIST_LENGTH` stocks match. */
export async function screenSymbols(
  { database, clock }: CoreDependencies,
  filter: ScreenerFilter,
): Promise<string[] | null> {
  const rows = await database
    .select({ symbol: filterRows.symbol })
    .from(filterRows)
    .where(buildScreenCondition(filter, clock.now()))
    .limit(MAX_SYMBOL_LIST_LENGTH + 1);
  return rows.length > MAX_SYMBOL_LIST_LENGTH ? null : rows.map(({ symbol }) => symbol).sort();
}
