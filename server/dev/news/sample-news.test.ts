import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { httpConfigSchema } from '../../src/config.js';
import { createHttpApp } from '../../src/http/http-app.js';
import { mentionsRoute } from '../../src/mentions/routes.js';
import { newsRoute } from '../../src/news/routes.js';
import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { refreshSampleNews } from './refresh-sample-news.js';
import { createSamplePagesRouter } from './sample-pages.js';

const dependencies = await setUpTestDependencies();
const api = createHttpApp([newsRoute, mentionsRoute], dependencies, httpConfigSchema.parse({}));
const client = supertest(express().use(createSamplePagesRouter(dependencies.database), api));

async function loadSampleNews(quoteFields = {}) {
  await insertQuotes(dependencies, [{ symbol: 'ABCD.US', isSample: true, ...quoteFields }]);
  await refreshSampleNews(dependencies);
}

describe('refreshSampleNews', () => {
  it.each(['news', 'reddit'])('stores %s items that are labelled as samples', async (source) => {
    await loadSampleNews();

    const { body } = await client.get('/news').query({ source, limit: 1 });

    expect(body.items).toMatchObject([{ symbols: ['ABCD.US'], isSample: true }]);
  });

  it('covers both mention windows at the first refresh', async () => {
    await loadSampleNews();

    const { body } = await client.get('/mentions');

    expect(body.items).toMatchObject([{ symbol: 'ABCD.US', change24h: expect.any(Number) }]);
  });

  it('invents nothing about a real company', async () => {
    await loadSampleNews({ isSample: false });

    const { body } = await client.get('/news');

    expect(body).toEqual({ items: [], totalCount: 0, isRedditAvailable: false });
  });
});

describe('sample pages', () => {
  it('links to the host that the client called', async () => {
    await loadSampleNews();

    const { body } = await client.get('/news').set('Host', 'laptop.example:4000');

    expect(new URL(body.items[0].url).origin).toBe('http://laptop.example:4000');
  });

  it("serves an item's page with its title escaped", async () => {
    await loadSampleNews({ name: '<Ore> Mining' });
    const { body } = await client.get('/news').query({ source: 'news' });

    const response = await client.get(new URL(body.items[0].url).pathname);

    expect(response.text).toContain('<h1>&#60;Ore&#62; Mining');
  });

  it('responds with 404 for an unknown page', async () => {
    expect((await client.get('/sample-pages/newswire.example/0')).status).toBe(404);
  });
});
