import { beforeEach, describe, expect, it } from 'vitest';

import { buildArticle } from '../../test/news-builders.js';
import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { convertArticles } from './articles.js';
import { storeNewsItems } from './store-items.js';
import { newsItems } from './tables.js';

const dependencies = await setUpTestDependencies();

beforeEach(() =>
  insertQuotes(dependencies, [
    { symbol: 'ABCD.US' },
    { symbol: 'PENNY.US', price: 5, marketCap: null },
    { symbol: 'SMALL.US', price: 40, marketCap: 1_999_999_999 },
    { symbol: 'LARGE.US', price: 40, marketCap: 2_000_000_000 },
    { symbol: 'NOCAP.US', price: 40, marketCap: null },
  ]),
);

/** Returns every stored row afterwards. */
async function storeItems(...itemFields) {
  const articles = convertArticles(
    itemFields.map((fields) => buildArticle(fields)),
    false,
  );
  await storeNewsItems(dependencies, articles);
  return dependencies.database.select().from(newsItems);
}

describe('storeNewsItems', () => {
  it.each([
    ['PENNY.US', true],
    ['SMALL.US', true],
    ['LARGE.US', false],
    ['NOCAP.US', false],
  ])('sets isInMainFeed of an article about %s to %s', async (symbol, isInMainFeed) => {
    expect(await storeItems({ symbols: [symbol] })).toMatchObject([{ isInMainFeed }]);
  });

  it('keeps the listed symbols, small stocks first', async () => {
    const [row] = await storeItems({ symbols: ['LARGE.US', 'GSPC.INDX', 'ABCD.US', 'ABCD.US'] });

    expect(row.symbols).toEqual(['ABCD.US', 'LARGE.US']);
  });

  it.each([
    { symbols: ['GSPC.INDX'] },
    { title: ' ' },
    { url: 'javascript:void(0)' },
    { url: 'not a URL' },
  ])('drops only the article with %j', async (fields) => {
    expect(await storeItems(fields, { title: 'Valid' })).toMatchObject([{ title: 'Valid' }]);
  });

  it('names the publisher by its host', async () => {
    const [row] = await storeItems({ url: 'https://www.wire.example/a' });

    expect(row.publisher).toBe('wire.example');
  });

  it('replaces control characters in a title', async () => {
    const [row] = await storeItems({ title: ' Q2\0\nresults ' });

    expect(row.title).toBe('Q2 results');
  });

  it('limits a future publication time to now', async () => {
    const [row] = await storeItems({ publishedAt: '2030-01-01T00:00:00Z' });

    expect(row.publishedAt).toEqual(new Date('2026-07-10T21:00:00Z'));
  });

  it('stores one article for links that differ only in tracking parameters', async () => {
    const rows = await storeItems(
      { url: 'https://news.example/a?id=1' },
      { url: 'https://news.example/a?id=1&utm_source=x#top' },
    );

    expect(rows).toHaveLength(1);
  });

  it('drops a syndicated copy of a stored article', async () => {
    await storeItems({ title: 'ABCD Reports Q2 Results' });

    expect(await storeItems({ title: 'ABCD reports Q2 results.' })).toHaveLength(1);
  });
});
