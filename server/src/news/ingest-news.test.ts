import { beforeEach, describe, expect, it } from 'vitest';

import { buildArticle, createNewsProviderStub, insertNewsItems } from '../../test/news-builders.js';
import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { ProviderError } from '../providers/provider-error.js';
import { storeRequestedSymbols } from '../requested-symbols/queries.js';
import { ingestMarketNews, ingestRequestedSymbolNews } from './ingest-news.js';
import { loadLatestArticleTimes, loadNewsCoverageStart } from './news-coverage.js';
import { newsItems } from './tables.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

beforeEach(() => insertQuotes(dependencies, [{ symbol: 'ABCD.US' }]));

function ingestArticle(publishedAt) {
  return ingestMarketNews(dependencies, createNewsProviderStub([buildArticle({ publishedAt })]));
}

describe('ingestMarketNews', () => {
  it('resumes 5 hours before the previous poll', async () => {
    await ingestArticle('2026-07-10T20:00:00Z');
    clock.setTime('2026-07-10T21:15:00Z');
    const provider = createNewsProviderStub();

    await ingestMarketNews(dependencies, provider);

    expect(provider.fetchNews).toHaveBeenCalledWith(new Date('2026-07-10T16:00:00Z'));
  });

  it('stores an article once when two polls return it', async () => {
    const provider = createNewsProviderStub([buildArticle()]);

    await ingestMarketNews(dependencies, provider);
    await ingestMarketNews(dependencies, provider);

    expect(await database.$count(newsItems)).toBe(1);
  });

  it('keeps stored articles when the provider fails', async () => {
    await ingestArticle('2026-07-10T20:00:00Z');
    const provider = createNewsProviderStub();
    provider.fetchNews.mockRejectedValue(new ProviderError('quotaExceeded', 'Quota exceeded'));

    await expect(ingestMarketNews(dependencies, provider)).rejects.toThrow('Quota exceeded');

    expect(await database.$count(newsItems)).toBe(1);
  });
});

describe('loadNewsCoverageStart', () => {
  beforeEach(() => ingestArticle('2026-07-05T12:00:00Z'));

  const loadCoverageStart = () => loadNewsCoverageStart(database, clock.now());

  it('stays at the oldest article while polls overlap', async () => {
    clock.setTime('2026-07-11T01:00:00Z');

    await ingestArticle('2026-07-10T20:00:00Z');

    expect(await loadCoverageStart()).toEqual(new Date('2026-07-05T12:00:00Z'));
  });

  it('restarts when a poll does not reach back to the previous one', async () => {
    clock.setTime('2026-07-15T00:00:00Z');

    await ingestArticle('2026-07-13T00:00:00Z');

    expect(await loadCoverageStart()).toEqual(new Date('2026-07-13T00:00:00Z'));
  });

  it('is null after more than 2 hours of empty responses', async () => {
    clock.setTime('2026-07-10T23:01:00Z');

    await ingestMarketNews(dependencies, createNewsProviderStub([]));

    expect(await loadCoverageStart()).toBeNull();
  });
});

describe('loadLatestArticleTimes', () => {
  it("returns each symbol's latest article and ignores posts", async () => {
    await insertNewsItems(dependencies, [
      { id: 'a', symbols: ['A.US', 'B.US'], publishedAt: '2026-07-08T00:00:00Z' },
      { id: 'b', symbols: ['A.US'], publishedAt: '2026-07-09T00:00:00Z' },
      { id: 'c', symbols: ['B.US'], publishedAt: '2026-07-10T00:00:00Z', source: 'reddit' },
    ]);

    expect(Object.fromEntries(await loadLatestArticleTimes(database))).toEqual({
      'A.US': new Date('2026-07-09T00:00:00Z'),
      'B.US': new Date('2026-07-08T00:00:00Z'),
    });
  });
});

describe('ingestRequestedSymbolNews', () => {
  it('stores 30 days of articles about a requested symbol', async () => {
    await storeRequestedSymbols(database, ['ABCD.US'], clock.now());
    const provider = createNewsProviderStub([buildArticle()]);

    await ingestRequestedSymbolNews(dependencies, provider);

    expect(provider.fetchNews).toHaveBeenCalledWith(new Date('2026-06-10T21:00:00Z'), 'ABCD.US');
    expect(await database.$count(newsItems)).toBe(1);
  });

  it.each([
    [1, ['A.US', 'B.US']],
    [3, ['A.US', 'B.US', 'C.US']],
  ])('fetches two new symbols per run (%i runs)', async (runCount, expectedSymbols) => {
    await storeRequestedSymbols(database, ['A.US', 'B.US', 'C.US'], clock.now());
    const provider = createNewsProviderStub();

    for (let runIndex = 0; runIndex < runCount; runIndex++) {
      await ingestRequestedSymbolNews(dependencies, provider);
    }

    expect(provider.fetchNews.mock.calls.map(([, symbol]) => symbol)).toEqual(expectedSymbols);
  });
});
