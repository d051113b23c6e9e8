import type { Clock } from '../../clock.js';
import { splitIntoBatches } from '../../collections.js';
import type { RedditListing, RedditProvider } from '../reddit-provider.js';
import { RedditClient } from './client.js';
import type { RedditConfig } from './config.js';
import { convertToItem, isMemberDiscussion, isRemoved } from './items.js';
import type { ListingChild } from './schemas.js';

/** The maximum of both a listing's `limit` and the number of ids that /api/info accepts. */
const PAGE_SIZE = 100;

/** A listing ends after about 1,000 items, but its pages may be short. */
const MAX_PAGE_COUNT = 15;

/** Pages from the newest item, because polling with `before` can miss items. */
async function fetchListing(
  client: RedditClient,
  path: string,
  since: Date,
): Promise<RedditListing> {
  const children: ListingChild[] = [];
  let oldestTime = since;
  let after: string | null = null;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await client.fetchListingPage(path, { limit: PAGE_SIZE, ...(after && { after }) });
    children.push(...page.children);
    oldestTime = children.at(-1)?.data.created_utc ?? since;
    after = page.after;
    if (after === null || oldestTime < since) {
      break;
    }
  }
  const items = children.filter(isMemberDiscussion).map(convertToItem);
  return {
    items: items.filter(({ createdAt }) => createdAt >= since),
    coveredSince: oldestTime < since ? since : oldestTime,
  };
}

export function createRedditProvider(config: RedditConfig, clock: Clock): RedditProvider {
  const client = new RedditClient(config, clock);
  return {
    isSample: false,

    async fetchItems(subreddit, since) {
      const path = `r/${encodeURIComponent(subreddit)}`;
      const posts = await fetchListing(client, `${path}/new`, since);
      const comments = await fetchListing(client, `${path}/comments`, since);
      const shorterListing = posts.coveredSince > comments.coveredSince ? posts : comments;
      return {
        items: [...posts.items, ...comments.items],
        coveredSince: shorterListing.coveredSince,
      };
    },

    async fetchRemovedItemIds(itemIds) {
      // Reddit leaves an unknown id out of its response, so only a listed item counts as live.
      const removedIds = new Set(itemIds);
      for (const batch of splitIntoBatches(itemIds, PAGE_SIZE)) {
        const { children } = await client.fetchListingPage('api/info', { id: batch.join(',') });
        for (const child of children.filter((child) => !isRemoved(child))) {
          removedIds.delete(child.data.name);
        }
      }
      return [...removedIds];
    },
  };
}
