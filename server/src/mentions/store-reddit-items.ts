import { eq } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { insertNewRows } from '../database/insert-new-rows.js';
import type { CoreDependencies } from '../dependencies.js';
import { storeNewsItems, type FetchedNewsItem } from '../news/store-items.js';
import type { RedditItem } from '../providers/reddit-provider.js';
import { quotes } from '../quotes/tables.js';
import { extractTickers } from './extract-tickers.js';
import { redditMentions } from './tables.js';

async function loadUsTickers(database: Database): Promise<Set<string>> {
  const rows = await database
    .select({ ticker: quotes.ticker })
    .from(quotes)
    .where(eq(quotes.country, 'US'));
  return new Set(rows.map(({ ticker }) => ticker));
}

/** Stores each item's mentions of US stocks, and each post's title and link, but no text. */
export async function storeRedditItems(
  dependencies: CoreDependencies,
  items: (RedditItem & { subreddit: string })[],
  isSample: boolean,
): Promise<void> {
  const { database } = dependencies;
  const knownTickers = await loadUsTickers(database);
  const mentions: (typeof redditMentions.$inferInsert)[] = [];
  const posts: FetchedNewsItem[] = [];
  for (const { id, createdAt, text, post, subreddit } of items) {
    const symbols = extractTickers(text, knownTickers).map((ticker) => `${ticker}.US`);
    mentions.push(...symbols.map((symbol) => ({ itemId: id, symbol, createdAt })));
    if (post !== null) {
      const publisher = `r/${subreddit}`;
      posts.push({
        ...post,
        id,
        source: 'reddit',
        publisher,
        symbols,
        publishedAt: createdAt,
        isSample,
      });
    }
  }
  await insertNewRows(database, redditMentions, mentions);
  await storeNewsItems(dependencies, posts);
}
