import { describe, expect, it } from 'vitest';

import { insertMentionCounts } from '../../test/mention-builders.js';
import { insertNewsItems } from '../../test/news-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { newsRoute } from './routes.js';

const dependencies = await setUpTestDependencies();

const getNews = (query = {}) =>
  createTestClient([newsRoute], dependencies).get('/news').query(query);
const getNewsIds = async (query = {}) => (await getNews(query)).body.items.map(({ id }) => id);

describe('GET /news', () => {
  it('serves articles while Reddit is unavailable', async () => {
    await insertNewsItems(dependencies, [
      { id: 'a', title: 'Results', url: 'https://news.example/a' },
    ]);

    const { body } = await getNews();

    expect(body).toEqual({
      items: [
        {
          id: 'a',
          source: 'news',
          title: 'Results',
          url: 'https://news.example/a',
          publisher: 'news.example',
          symbols: ['ABCD.US'],
          publishedAt: '2026-07-10T20:00:00.000Z',
          isSample: false,
        },
      ],
      totalCount: 1,
      isRedditAvailable: false,
    });
  });

  it('reports Reddit as available after a poll', async () => {
    await insertMentionCounts(dependencies, []);

    expect((await getNews()).body.isRedditAvailable).toBe(true);
  });

  it('mixes articles and posts, newest first', async () => {
    await insertNewsItems(dependencies, [
      { id: 'oldest', publishedAt: '2026-07-10T10:00:00Z' },
      { id: 'newest', publishedAt: '2026-07-10T12:00:00Z' },
      { id: 'post', publishedAt: '2026-07-10T11:00:00Z', source: 'reddit' },
    ]);

    expect(await getNewsIds()).toEqual(['newest', 'post', 'oldest']);
  });

  it('pages by limit and offset', async () => {
    await insertNewsItems(dependencies, [{ id: 'c' }, { id: 'a' }, { id: 'b' }]);

    const { body } = await getNews({ limit: 1, offset: 1 });

    expect(body).toMatchObject({ items: [{ id: 'b' }], totalCount: 3 });
  });

  it('filters by source', async () => {
    await insertNewsItems(dependencies, [{ id: 'article' }, { id: 'post', source: 'reddit' }]);

    expect(await getNewsIds({ source: 'reddit' })).toEqual(['post']);
  });

  it.each(['M&M.US', 'A,"B}.US'])('filters by the symbol %s', async (symbol) => {
    await insertNewsItems(dependencies, [
      { id: 'other' },
      { id: 'match', symbols: ['ABCD.US', symbol] },
    ]);

    expect(await getNewsIds({ symbol })).toEqual(['match']);
  });

  it('lists an item about a large stock only under its symbol', async () => {
    await insertNewsItems(dependencies, [{ id: 'large', isInMainFeed: false }]);

    expect(await getNewsIds()).toEqual([]);
    expect(await getNewsIds({ symbol: 'ABCD.US' })).toEqual(['large']);
  });

  it('hides a post that is 48 hours old', async () => {
    const publishedAt = '2026-07-08T21:00:00Z';
    await insertNewsItems(dependencies, [
      { id: 'article', publishedAt },
      { id: 'post', source: 'reddit', publishedAt },
    ]);

    expect(await getNewsIds()).toEqual(['article']);
  });

  it.each([{ source: 'blog' }, { limit: 201 }, { symbol: 'A\0' }])('rejects %j', async (query) => {
    expect((await getNews(query)).status).toBe(400);
  });
});
