import { and, desc, eq, gte, isNotNull, lte, sql } from 'drizzle-orm';

import type { Database } from '../../src/database/client.js';
import type { CoreDependencies } from '../../src/dependencies.js';
import { ingestReddit } from '../../src/mentions/ingest-reddit.js';
import { ingestMarketNews } from '../../src/news/ingest-news.js';
import { deleteExpiredNewsAndMentions } from '../../src/news/retention.js';
import { quotes } from '../../src/quotes/tables.js';
import {
  createSampleNewsProvider,
  createSampleRedditProvider,
  type SampleStock,
} from './sample-providers.js';

const SUBREDDITS = ['pennystocks', 'smallstreetbets', 'OTCstocks'];
const STOCK_COUNT = 150;
const MAX_PRICE_USD = 10;
const MIN_DOLLAR_VOLUME = 100_000;

/** Returns the largest movers, which are the stocks that the app shows first. */
async function findCoveredStocks(database: Database): Promise<SampleStock[]> {
  return database
    .select({ symbol: quotes.symbol, ticker: quotes.ticker, name: quotes.name })
    .from(quotes)
    .where(
      and(
        eq(quotes.isSample, true),
        eq(quotes.country, 'US'),
        lte(quotes.priceUsd, MAX_PRICE_USD),
        gte(quotes.dollarVolume, MIN_DOLLAR_VOLUME),
        isNotNull(quotes.changePct),
      ),
    )
    .orderBy(desc(sql`abs(${quotes.changePct})`), quotes.symbol)
    .limit(STOCK_COUNT);
}

/** Invents nothing for a replayed market, whose companies are real. */
export async function refreshSampleNews(dependencies: CoreDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const stocks = await findCoveredStocks(database);
  if (stocks.length === 0) {
    return;
  }
  await ingestMarketNews(dependencies, createSampleNewsProvider(stocks, clock));
  await ingestReddit(dependencies, createSampleRedditProvider(stocks, clock), SUBREDDITS);
  await deleteExpiredNewsAndMentions(dependencies);
}
