import type { CoreDependencies } from '../dependencies.js';
import { getResumeTime, loadFeedCursors, storeFeedCursor } from '../news/feed-cursors.js';
import { ACCOUNT_ERROR_KINDS, ProviderError } from '../providers/provider-error.js';
import type { RedditListing, RedditProvider } from '../providers/reddit-provider.js';
import { refreshNewsAndMentionFlags } from '../risk/refresh-flags.js';
import { recountMentions } from './recount-mentions.js';
import { getRedditRetentionStart } from './reddit-availability.js';
import { storeRedditItems } from './store-reddit-items.js';

/** Reddit may serve a cached listing, and it lists a filtered item only after approval. */
const POLL_OVERLAP = { minutes: 15 };

/** Omits a subreddit that fails. The next poll is its retry, so no provider error is thrown. */
async function fetchListings(
  { database, logger }: CoreDependencies,
  provider: RedditProvider,
  subreddits: string[],
  now: Date,
): Promise<(RedditListing & { subreddit: string })[]> {
  const cursors = await loadFeedCursors(database, 'subreddit');
  const listings = [];
  for (const subreddit of subreddits) {
    const cursor = cursors.find(({ name }) => name === subreddit);
    const since = getResumeTime(cursor, POLL_OVERLAP, getRedditRetentionStart(now));
    try {
      listings.push({ subreddit, ...(await provider.fetchItems(subreddit, since)) });
    } catch (error) {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      logger.warn({ err: error, subreddit }, 'Subreddit poll failed');
      if (ACCOUNT_ERROR_KINDS.includes(error.kind)) {
        break;
      }
    }
  }
  return listings;
}

/** Stores new mentions and posts. When no subreddit answers, the previous totals stay as they are. */
export async function ingestReddit(
  dependencies: CoreDependencies,
  provider: RedditProvider,
  subreddits: string[],
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const listings = await fetchListings(dependencies, provider, subreddits, now);
  if (listings.length === 0) {
    return;
  }
  const items = listings.flatMap(({ subreddit, items }) =>
    items.map((item) => ({ ...item, subreddit })),
  );
  await storeRedditItems(dependencies, items, provider.isSample);
  for (const { subreddit, coveredSince } of listings) {
    await storeFeedCursor(database, {
      kind: 'subreddit',
      name: subreddit,
      coveredSince,
      fetchedAt: now,
    });
  }
  await recountMentions(database, now);
  await refreshNewsAndMentionFlags(dependencies);
}
