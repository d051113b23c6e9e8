import { and, eq, inArray } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import type { Page } from '../http/pagination.js';
import { loadRedditFetchTime } from '../mentions/reddit-availability.js';
import { mentionCounts } from '../mentions/tables.js';
import type { QuoteReader } from '../quotes/quote-reader.js';
import type { Quote } from '../quotes/schemas.js';
import { filterRows } from '../filter-rows/tables.js';
import { buildFilterCondition, buildRecentTradeCondition } from '../screener/filters.js';
import { MOVER_LISTS } from './mover-lists.js';
import type { MoverPage, MoversRequest } from './schemas.js';

function findMoverQuotes(
  reader: QuoteReader,
  { kind, country, maxPrice, minDollarVolume, ...page }: MoversRequest,
  now: Date,
): Promise<Page<Quote>> {
  const list = MOVER_LISTS[kind];
  const where = and(
    eq(filterRows.isMoverEligible, true),
    // An exchange that the provider drops keeps its latest session forever.
    buildRecentTradeCondition(now),
    list.where,
    country === undefined ? undefined : eq(filterRows.country, country),
    buildFilterCondition({ maxPrice, minDollarVolume }),
  );
  return reader.findPage({ where, orderBy: list.orderBy }, page);
}

async function findRedditMovers(
  { database, clock }: CoreDependencies,
  reader: QuoteReader,
  request: MoversRequest,
): Promise<MoverPage> {
  const fetchTime = await loadRedditFetchTime(database, clock.now());
  if (fetchTime === null) {
    return { items: [], totalCount: 0, isAvailable: false };
  }

  const { items, totalCount } = await findMoverQuotes(reader, request, clock.now());
  const symbols = items.map(({ symbol }) => symbol);
  const counts = await database
    .select()
    .from(mentionCounts)
    .where(inArray(mentionCounts.symbol, symbols));
  const countsBySymbol = new Map(counts.map((count) => [count.symbol, count]));
  return {
    items: items.map((quote) => {
      const count = countsBySymbol.get(quote.symbol);
      return { ...quote, mentions: count?.mentions, mentionChange24h: count?.change24h };
    }),
    totalCount,
    isAvailable: true,
    mentionsFetchedAt: fetchTime.toISOString(),
  };
}

export async function findMovers(
  dependencies: CoreDependencies,
  reader: QuoteReader,
  request: MoversRequest,
): Promise<MoverPage> {
  if (request.kind === 'redditTrending') {
    return findRedditMovers(dependencies, reader, request);
  }
  return {
    ...(await findMoverQuotes(reader, request, dependencies.clock.now())),
    isAvailable: true,
  };
}
