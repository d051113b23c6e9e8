import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildRedditComment,
  buildRedditPost,
  createRedditProviderStub,
} from '../../test/news-builders.js';
import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { newsItems } from '../news/tables.js';
import { ProviderError } from '../providers/provider-error.js';
import { ingestReddit } from './ingest-reddit.js';
import { listMentionCounts, loadMentionWindows } from './queries.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

beforeEach(() =>
  insertQuotes(dependencies, [{ symbol: 'ABCD.US' }, { symbol: 'WXYZ.LSE', country: 'GB' }]),
);

const ingestItems = (items) =>
  ingestReddit(dependencies, createRedditProviderStub(items), ['pennystocks']);
const loadCounts = async () =>
  (await listMentionCounts(dependencies, { limit: 50, offset: 0 })).items;

function createProviderWithFailure(errorKind, items = []) {
  const provider = createRedditProviderStub(items);
  provider.fetchItems.mockRejectedValueOnce(new ProviderError(errorKind, 'Request failed'));
  return provider;
}

describe('ingestReddit', () => {
  it('counts one mention per ticker per item', async () => {
    await ingestItems([buildRedditComment({ text: 'ABCD $ABCD abcd' }), buildRedditPost()]);

    expect(await loadCounts()).toMatchObject([{ symbol: 'ABCD.US', mentions: 2 }]);
  });

  it('counts an item once when two polls return it', async () => {
    const items = [buildRedditComment()];

    await ingestItems(items);
    await ingestItems(items);

    expect(await loadCounts()).toMatchObject([{ mentions: 1 }]);
  });

  it('ignores a ticker that is listed only outside the US', async () => {
    await ingestItems([buildRedditComment({ text: '$WXYZ' })]);

    expect(await loadCounts()).toEqual([]);
  });

  it('adds only the posts that mention a stock to the news feed', async () => {
    await ingestItems([
      buildRedditComment(),
      buildRedditPost({ id: 't3_a' }),
      buildRedditPost({ title: 'Which broker?' }),
    ]);

    expect(await database.select().from(newsItems)).toMatchObject([
      { id: 't3_a', source: 'reddit', publisher: 'r/pennystocks', symbols: ['ABCD.US'] },
    ]);
  });

  it('resumes 15 minutes before the previous poll', async () => {
    await ingestItems([]);
    clock.setTime('2026-07-10T21:02:00Z');
    const provider = createRedditProviderStub();

    await ingestReddit(dependencies, provider, ['pennystocks']);

    expect(provider.fetchItems).toHaveBeenCalledWith(
      'pennystocks',
      new Date('2026-07-10T20:45:00Z'),
    );
  });
});

describe('change24h', () => {
  const items = ['2026-07-09T10:00:00Z', '2026-07-09T21:00:00Z', '2026-07-09T21:00:01Z'].map(
    (createdAt) => buildRedditComment({ createdAt }),
  );

  it('is the difference from the previous 24 hours', async () => {
    await ingestItems(items);

    expect(await loadCounts()).toMatchObject([{ mentions: 1, change24h: -1 }]);
  });

  it('gives loadMentionWindows the previous count', async () => {
    await ingestItems(items);

    const windows = await loadMentionWindows(database, clock.now());

    expect(windows.get('ABCD.US')).toEqual({ mentions: 1, previousMentions: 2 });
  });

  it('is null while one subreddit covers less than 48 hours', async () => {
    const provider = createRedditProviderStub(items);
    provider.fetchItems.mockResolvedValueOnce({
      items: [],
      coveredSince: new Date('2026-07-08T21:00:01Z'),
    });

    await ingestReddit(dependencies, provider, ['wallstreetbets', 'pennystocks']);

    expect(await loadCounts()).toMatchObject([{ mentions: 1, change24h: null }]);
  });

  it.each([
    ['2026-07-10T21:02:00Z', 1],
    ['2026-07-10T22:01:00Z', null],
  ])('becomes null once a subreddit has failed for an hour (%s)', async (time, change24h) => {
    const subreddits = ['OTCstocks', 'pennystocks'];
    await ingestReddit(dependencies, createRedditProviderStub([buildRedditComment()]), subreddits);
    clock.setTime(time);

    await ingestReddit(dependencies, createProviderWithFailure('forbidden'), subreddits);

    expect(await loadCounts()).toMatchObject([{ change24h }]);
  });
});

describe('provider errors', () => {
  it.each([
    'unauthorized',
    'forbidden',
    'notFound',
    'rateLimited',
    'unavailable',
    'timeout',
    'invalidResponse',
  ])('keeps 40 stored mentions and their age after %s', async (errorKind) => {
    await ingestItems(Array.from({ length: 40 }, () => buildRedditComment()));
    clock.setTime('2026-07-12T03:00:00Z');

    await ingestReddit(dependencies, createProviderWithFailure(errorKind), ['pennystocks']);

    expect(await loadCounts()).toMatchObject([
      { mentions: 40, fetchedAt: '2026-07-10T21:00:00.000Z' },
    ]);
  });

  it('continues after a subreddit that is private', async () => {
    const provider = createProviderWithFailure('forbidden', [buildRedditComment()]);

    await ingestReddit(dependencies, provider, ['private', 'pennystocks']);

    expect(await loadCounts()).toMatchObject([{ mentions: 1, change24h: 1 }]);
  });

  it.each(['unauthorized', 'rateLimited'])(
    'skips the remaining subreddits after %s',
    async (errorKind) => {
      const provider = createProviderWithFailure(errorKind);

      await ingestReddit(dependencies, provider, ['OTCstocks', 'pennystocks']);

      expect(provider.fetchItems).toHaveBeenCalledTimes(1);
    },
  );
});
