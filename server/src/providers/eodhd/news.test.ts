import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

const SINCE = new Date('2026-07-10T12:00:00Z');
const ROW = {
  date: '2026-07-10T14:05:00+00:00',
  title: 'Zorb opens a plant',
  content: 'Article text.',
  link: 'https://news.example/zorb',
  symbols: ['ZORB.US'],
  sentiment: null,
};

describe('fetchNews', () => {
  it('returns an article without its text', async () => {
    server.setResponseBody('news', [ROW]);

    expect(await provider.fetchNews(SINCE)).toEqual([
      {
        title: 'Zorb opens a plant',
        url: 'https://news.example/zorb',
        symbols: ['ZORB.US'],
        publishedAt: new Date('2026-07-10T14:05:00Z'),
      },
    ]);
  });

  it('omits an article from earlier on the day of `since`', async () => {
    server.setResponseBody('news', [{ ...ROW, date: '2026-07-10T11:59:00+00:00' }]);

    expect(await provider.fetchNews(SINCE)).toEqual([]);
  });

  it.each([{ link: 'javascript:void(0)' }, { title: ' ' }])('omits a row with %o', async (row) => {
    server.setResponseBody('news', [ROW, { ...ROW, ...row }]);

    expect(await provider.fetchNews(SINCE)).toHaveLength(1);
  });

  it("requests one symbol's articles", async () => {
    await provider.fetchNews(SINCE, 'M&M.US');

    expect(server.requests[0].query).toMatchObject({ s: 'M&M.US', from: '2026-07-10' });
  });
});
