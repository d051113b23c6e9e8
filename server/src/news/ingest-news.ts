import type { CoreDependencies } from '../dependencies.js';
import type { NewsProvider } from '../providers/market-data-provider.js';
import { findRequestedSymbols } from '../requested-symbols/queries.js';
import { refreshNewsAndMentionFlags } from '../risk/refresh-flags.js';
import { subtractDuration } from '../time.js';
import { convertArticles } from './articles.js';
import { getResumeTime, loadFeedCursors, storeFeedCursor } from './feed-cursors.js';
import { getArticleRetentionStart } from './retention.js';
import { storeNewsItems } from './store-items.js';

/** The provider adds an article about a small stock up to 4 hours after its publication. */
const POLL_OVERLAP = { hours: 5 };

/** Covers the five sessions that the `spikeWithoutNews` flag examines, with holidays. */
const MAX_MARKET_BACKFILL = { days: 10 };

const SYMBOL_REFRESH_INTERVAL = { hours: 4 };

/** At one run every 15 minutes, this is at most 192 provider requests a day. */
const MAX_SYMBOL_COUNT_PER_RUN = 2;

/** Stores the new articles of the provider's general feed. */
export async function ingestMarketNews(
  dependencies: CoreDependencies,
  provider: NewsProvider,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const [cursor] = await loadFeedCursors(database, 'marketNews');
  const since = getResumeTime(cursor, POLL_OVERLAP, subtractDuration(now, MAX_MARKET_BACKFILL));
  const articles = await provider.fetchNews(since);
  // The general feed is never empty for hours, so an empty response does not count as coverage.
  if (articles.length > 0) {
    await storeNewsItems(dependencies, convertArticles(articles, provider.isSample));
    // The provider truncates a long range, so coverage starts at the oldest article, not `since`.
    const coveredSince = articles.reduce(
      (oldestTime, { publishedAt }) => (publishedAt < oldestTime ? publishedAt : oldestTime),
      now,
    );
    await storeFeedCursor(database, { kind: 'marketNews', name: '', coveredSince, fetchedAt: now });
  }
  await refreshNewsAndMentionFlags(dependencies);
}

/** Fetches the earlier articles of the most recently requested symbols, beyond the general feed. */
export async function ingestRequestedSymbolNews(
  dependencies: CoreDependencies,
  provider: NewsProvider,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const intervalStart = subtractDuration(now, SYMBOL_REFRESH_INTERVAL);
  const cursors = await loadFeedCursors(database, 'symbolNews');
  const dueFeeds = (await findRequestedSymbols(database, intervalStart))
    .map((symbol) => ({ symbol, cursor: cursors.find(({ name }) => name === symbol) }))
    .filter(({ cursor }) => cursor === undefined || cursor.fetchedAt <= intervalStart);

  for (const { symbol, cursor } of dueFeeds.slice(0, MAX_SYMBOL_COUNT_PER_RUN)) {
    const since = getResumeTime(cursor, POLL_OVERLAP, getArticleRetentionStart(now));
    const articles = await provider.fetchNews(since, symbol);
    await storeNewsItems(dependencies, convertArticles(articles, provider.isSample));
    await storeFeedCursor(database, {
      kind: 'symbolNews',
      name: symbol,
      coveredSince: since,
      fetchedAt: now,
    });
  }
}
