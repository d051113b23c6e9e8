import { eq, inArray } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import { newsItems } from '../news/tables.js';
import type { RedditProvider } from '../providers/reddit-provider.js';
import { redditMentions } from './tables.js';

/** Deletes the stored copy of each post that is gone from Reddit. The next poll updates the totals. */
export async function deleteRemovedPosts(
  { database }: CoreDependencies,
  provider: RedditProvider,
): Promise<void> {
  const posts = await database
    .select({ id: newsItems.id })
    .from(newsItems)
    .where(eq(newsItems.source, 'reddit'));
  const removedIds = await provider.fetchRemovedItemIds(posts.map(({ id }) => id));
  await database.delete(redditMentions).where(inArray(redditMentions.itemId, removedIds));
  await database.delete(newsItems).where(inArray(newsItems.id, removedIds));
}
