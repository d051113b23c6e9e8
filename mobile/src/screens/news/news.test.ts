import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pullToRefresh } from '../../../test/interactions';
import { buildNewsItem, buildNewsPage, launchNews } from '../../../test/launchNews';
import { TestApp } from '../../../test/TestApp';

const ARTICLE = buildNewsItem({ title: 'An article' });
const POST = buildNewsItem({ title: 'A post', source: 'reddit', publisher: 'r/pennystocks' });

describe('News', () => {
  it.each([
    ['2026-07-10T21:02:00.000Z', 'Just now'],
    ['2026-07-10T20:30:00.000Z', '30 min ago'],
    ['2026-07-09T21:30:00.000Z', '23 h ago'],
    ['2026-07-09T21:00:00.000Z', '9 Jul'],
  ])('dates an item published at %s as "%s"', async (publishedAt, expectedAge) => {
    await launchNews(buildNewsPage([{ ...ARTICLE, publishedAt }]));

    const name = `An article, ${expectedAge}, wire.example`;
    expect(await screen.findByRole('link', { name })).toBeVisible();
  });

  it('labels a sample item', async () => {
    await launchNews(buildNewsPage([buildNewsItem({ isSample: true })]));

    expect(await screen.findByText(/^Sample · /)).toBeVisible();
  });

  it('shows only the selected source', async () => {
    await launchNews(({ source }) => buildNewsPage(source === 'reddit' ? [POST] : [ARTICLE, POST]));

    await pressControl('radio', 'Reddit');

    expect(await screen.findByText('A post')).toBeVisible();
    expect(screen.queryByText('An article')).toBeNull();
  });

  it('loads the next page at the end of the list', async () => {
    await launchNews(({ offset }) =>
      buildNewsPage([offset === 0 ? ARTICLE : POST], { totalCount: 2 }),
    );

    expect(await screen.findByText('A post')).toBeVisible();
  });

  it('shows new items after a pull to refresh', async () => {
    const app = await launchNews(buildNewsPage([]));
    await screen.findByText('No recent stories');
    app.server.setResponse('/news', buildNewsPage([ARTICLE]));

    await pullToRefresh();

    expect(await screen.findByText('An article')).toBeVisible();
  });

  it('names the market on the chip of a stock outside the US', async () => {
    await launchNews(buildNewsPage([buildNewsItem({ symbols: ['BA.US', 'BA.V'] })]));

    expect(await screen.findByRole('button', { name: 'Open BA TSXV' })).toBeVisible();
  });

  it('shows skeleton rows while it loads', async () => {
    await launchNews(() => new Promise(() => undefined));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('recovers from a server error with Retry', async () => {
    const app = await TestApp.create();
    app.server.setError('/news', 500, 'internal_error');
    await app.launch();
    await pressButton('News');
    await screen.findByText('Data is unavailable right now');
    app.server.setResponse('/news', buildNewsPage([ARTICLE]));

    await pressButton('Retry');

    expect(await screen.findByText('An article')).toBeVisible();
  });
});

describe('News without Reddit', () => {
  beforeEach(() =>
    launchNews(({ source }) =>
      buildNewsPage(source === 'reddit' ? [] : [ARTICLE], { isRedditAvailable: false }),
    ),
  );

  it('says so above the articles', async () => {
    expect(await screen.findByText('An article')).toBeVisible();
    expect(screen.getByText(/no access to Reddit/)).toBeVisible();
  });

  it('leads from the unavailable Reddit filter back to all sources', async () => {
    await pressControl('radio', 'Reddit');
    await screen.findByText('Reddit posts are unavailable');

    await pressButton('Show all sources');

    expect(await screen.findByText('An article')).toBeVisible();
  });
});

describe('Cached news', () => {
  async function reopenOffline(time) {
    const app = await launchNews(buildNewsPage([ARTICLE, POST]));
    await screen.findByText('A post');
    await app.network.setOnline(false);
    jest.setSystemTime(new Date(time));
    await app.restart();
    await pressButton('News');
  }

  it('shows offline with its update time', async () => {
    await reopenOffline('2026-07-12T20:00:00Z');

    expect(await screen.findByText('A post')).toBeVisible();
    expect(screen.getByText('Last updated 10 Jul 21:00')).toBeVisible();
  });

  it('hides a Reddit post 48 hours after its publication', async () => {
    await reopenOffline('2026-07-12T20:30:00Z');

    expect(await screen.findByText('An article')).toBeVisible();
    expect(screen.queryByText('A post')).toBeNull();
  });

  it('is deleted from storage 48 hours after it was fetched', async () => {
    await reopenOffline('2026-07-12T21:01:00Z');

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain('A post');
  });
});
