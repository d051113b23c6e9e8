import { describe, expect, it } from 'vitest';

import { FakeClock } from '../../../test/fake-clock.js';
import {
  buildCommentChild,
  buildPostChild,
  setUpRedditServer,
} from '../../../test/reddit-server.js';
import { createRedditProvider } from './provider.js';

const SINCE = new Date('2026-07-10T20:00:00Z');

const reddit = await setUpRedditServer();
const provider = createRedditProvider(reddit.config, new FakeClock('2026-07-10T21:00:00Z'));

const fetchListing = () => provider.fetchItems('pennystocks', SINCE);

function buildPosts(postCount, idPrefix, fields = {}) {
  return Array.from({ length: postCount }, (_, index) =>
    buildPostChild({ id: `${idPrefix}${index}`, ...fields }),
  );
}

describe('fetchItems', () => {
  it('returns posts and comments without their authors', async () => {
    reddit.posts = [buildPostChild({ id: 'p', title: 'Q&A', selftext: 'About $ABCD' })];
    reddit.comments = [buildCommentChild({ id: 'c', body: 'Agreed' })];

    const { items } = await fetchListing();

    const createdAt = new Date('2026-07-10T20:30:00Z');
    const post = { title: 'Q&A', url: 'https://www.reddit.com/r/pennystocks/comments/p/title/' };
    expect(items).toEqual([
      { id: 't3_p', createdAt, text: 'Q&A\nAbout $ABCD', post },
      { id: 't1_c', createdAt, text: 'Agreed', post: null },
    ]);
  });

  it('pages until it reaches an item before `since`', async () => {
    reddit.posts = [
      ...buildPosts(150, 'new'),
      ...buildPosts(150, 'old', { createdAt: '2026-07-10T19:00:00Z' }),
    ];

    const { items, coveredSince } = await fetchListing();

    expect(items).toHaveLength(150);
    expect(coveredSince).toEqual(SINCE);
    expect(reddit.apiRequests.filter(({ path }) => path.endsWith('/new'))).toHaveLength(2);
  });

  it('limits coverage to the oldest item of a listing that ends after `since`', async () => {
    reddit.comments = [buildCommentChild({ createdAt: '2026-07-10T20:45:00Z' })];

    const { coveredSince } = await fetchListing();

    expect(coveredSince).toEqual(new Date('2026-07-10T20:45:00Z'));
  });

  it.each([
    { selftext: '[deleted]' },
    { removed_by_category: 'moderator' },
    { stickied: true },
    { distinguished: 'moderator' },
    { author: 'AutoModerator' },
    { over_18: true },
    { created_utc: 'unreadable' },
  ])('omits only the post with %j', async (fields) => {
    reddit.posts = [buildPostChild({ id: 'omitted', ...fields }), buildPostChild({ id: 'kept' })];

    const { items } = await fetchListing();

    expect(items.map(({ id }) => id)).toEqual(['t3_kept']);
  });

  it('rejects a page on which no item is readable', async () => {
    reddit.posts = [buildPostChild({ title: null })];

    await expect(fetchListing()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it('omits a removed comment', async () => {
    reddit.comments = [buildCommentChild({ body: '[removed]' })];

    expect((await fetchListing()).items).toEqual([]);
  });

  it("keeps a post's link on reddit.com whatever its permalink", async () => {
    reddit.posts = [buildPostChild({ permalink: '//other.example/page' })];

    const { items } = await fetchListing();

    expect(new URL(items[0].post.url).host).toBe('www.reddit.com');
  });
});

describe('fetchRemovedItemIds', () => {
  it('returns the removed ids and those that Reddit no longer knows', async () => {
    reddit.posts = [
      buildPostChild({ id: 'live' }),
      buildPostChild({ id: 'removed', removed_by_category: 'deleted' }),
    ];

    const removedIds = await provider.fetchRemovedItemIds(['t3_live', 't3_removed', 't3_unknown']);

    expect(removedIds).toEqual(['t3_removed', 't3_unknown']);
  });

  it('checks more than 100 ids in several requests', async () => {
    reddit.posts = buildPosts(101, 'live');

    const removedIds = await provider.fetchRemovedItemIds(
      reddit.posts.map(({ data }) => data.name),
    );

    expect(removedIds).toEqual([]);
  });
});
