import { beforeEach, describe, expect, it } from 'vitest';

import { buildRedditPost, createRedditProviderStub } from '../../test/news-builders.js';
import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { newsItems } from '../news/tables.js';
import { ProviderError } from '../providers/provider-error.js';
import { ingestReddit } from './ingest-reddit.js';
import { deleteRemovedPosts } from './removed-posts.js';
import { redditMentions } from './tables.js';

const dependencies = await setUpTestDependencies();
const { database } = dependencies;
const provider = createRedditProviderStub([
  buildRedditPost({ id: 't3_live', title: 'Buying $ABCD' }),
  buildRedditPost({ id: 't3_removed', title: 'Selling $ABCD' }),
]);

beforeEach(async () => {
  await insertQuotes(dependencies, [{ symbol: 'ABCD.US' }]);
  await ingestReddit(dependencies, provider, ['pennystocks']);
});

describe('deleteRemovedPosts', () => {
  it('deletes a removed post with its mentions', async () => {
    provider.fetchRemovedItemIds.mockResolvedValueOnce(['t3_removed']);

    await deleteRemovedPosts(dependencies, provider);

    expect(await database.select().from(newsItems)).toMatchObject([{ id: 't3_live' }]);
    expect(await database.select().from(redditMentions)).toMatchObject([{ itemId: 't3_live' }]);
  });

  it('deletes nothing when the provider fails', async () => {
    provider.fetchRemovedItemIds.mockRejectedValueOnce(new ProviderError('unavailable', 'Outage'));

    await expect(deleteRemovedPosts(dependencies, provider)).rejects.toThrow('Outage');

    expect(await database.$count(newsItems)).toBe(2);
  });
});
