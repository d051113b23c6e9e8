import { screen } from '@testing-library/react-native';

import { buildQuote } from '../../../test/buildQuote';
import { pressButton, pullToRefresh } from '../../../test/interactions';
import { buildNewsItem, buildNewsPage, launchNews } from '../../../test/launchNews';

const STOCK_ITEMS = ['First', 'Second', 'Third', 'Fourth'].map((title) => buildNewsItem({ title }));

let app;

beforeEach(async () => {
  app = await launchNews(buildNewsPage([buildNewsItem()]));
  app.server.setQuotes([buildQuote()]);
});

async function openStock(items) {
  app.server.setResponse('/news', buildNewsPage(items));
  await pressButton('Open VRDQ');
}

describe('News on Stock Detail', () => {
  it("requests the news of the chip's stock", async () => {
    await openStock(STOCK_ITEMS);
    await screen.findByText('First');

    expect(app.server.getRequests('/news').at(-1)).toEqual({ symbol: 'VRDQ.US', offset: 0 });
  });

  it('shows the latest three items', async () => {
    await openStock(STOCK_ITEMS);

    expect(await screen.findByText('Third')).toBeVisible();
    expect(screen.queryByText('Fourth')).toBeNull();
  });

  it("opens the stock's full list", async () => {
    await openStock(STOCK_ITEMS);

    await pressButton('See all news');

    expect(await screen.findByRole('heading', { name: 'VRDQ news' })).toBeVisible();
    expect(await screen.findByText('Fourth')).toBeVisible();
  });

  it('has chips only for other stocks', async () => {
    await openStock([buildNewsItem({ symbols: ['VRDQ.US', 'KLTH.US'] })]);

    expect(await screen.findByRole('button', { name: 'Open KLTH' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Open VRDQ' })).toBeNull();
  });

  it('says when the stock has no news', async () => {
    await openStock([]);

    expect(await screen.findByText('No recent news about this stock.')).toBeVisible();
  });

  it('shows new items after a pull to refresh', async () => {
    await openStock([]);
    await screen.findByText('No recent news about this stock.');
    app.server.setResponse('/news', buildNewsPage(STOCK_ITEMS));

    await pullToRefresh();

    expect(await screen.findByText('First')).toBeVisible();
  });

  it('recovers from a server error with Retry', async () => {
    app.server.setError('/news', 500, 'internal_error');
    await pressButton('Open VRDQ');
    await screen.findByText('News couldn’t be loaded.');
    app.server.setResponse('/news', buildNewsPage(STOCK_ITEMS));

    await pressButton('Retry');

    expect(await screen.findByText('First')).toBeVisible();
  });
});
