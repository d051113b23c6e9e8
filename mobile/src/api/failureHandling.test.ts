import { fireEvent, screen } from '@testing-library/react-native';

import { buildMoverPage } from '../../test/buildMoverPage';
import { buildQuote } from '../../test/buildQuote';
import { advanceTime, pressButton, pullToRefresh, setAppState } from '../../test/interactions';
import { TestApp } from '../../test/TestApp';

async function launchWithCachedMovers() {
  const app = await TestApp.create();
  app.server.setResponse('/movers', buildMoverPage([buildQuote()]));
  await app.launch();
  await screen.findByText('VRDQ');
  return app;
}

describe('Acceptance check 9: Offline movers', () => {
  it('shows the cached rows with the "Last updated" banner', async () => {
    const app = await launchWithCachedMovers();

    await app.network.setOnline(false);

    expect(screen.getByText('VRDQ')).toBeVisible();
    expect(screen.getByText('Last updated 21:00')).toBeVisible();
  });

  it('shows an offline message on pull to refresh', async () => {
    const app = await launchWithCachedMovers();
    await app.network.setOnline(false);

    await pullToRefresh();

    expect(screen.getByText('You’re offline. Reconnect to refresh.')).toBeVisible();
  });

  it('shows the cached rows after a restart', async () => {
    const app = await launchWithCachedMovers();
    await app.network.setOnline(false);

    await app.restart();

    expect(await screen.findByText('VRDQ')).toBeVisible();
  });

  it('loads the rows on reconnecting when nothing is cached', async () => {
    const app = await TestApp.create();
    app.server.setResponse('/movers', buildMoverPage([buildQuote()]));
    await app.network.setOnline(false);
    await app.launch();
    await screen.findByText('No connection');

    await app.network.setOnline(true);

    expect(await screen.findByText('VRDQ')).toBeVisible();
  });
});

describe('cold start', () => {
  it('shows cached movers before any response arrives', async () => {
    const app = await launchWithCachedMovers();
    app.server.removeHandler('/movers');
    jest.setSystemTime(new Date('2026-07-13T12:00:00Z'));

    await app.restart();

    expect(await screen.findByText('VRDQ')).toBeVisible();
  });

  it('refreshes the cached page although the user scrolls to the next one', async () => {
    const app = await TestApp.create();
    const buildPage = (symbol) => buildMoverPage([buildQuote({ symbol })], { totalCount: 2 });
    app.server.setResponse('/movers', ({ offset }) =>
      offset === 0 ? buildPage('OLD.US') : new Promise(() => undefined),
    );
    await app.launch();
    app.server.setResponse('/movers', async ({ offset }) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return buildPage(offset === 0 ? 'FIRST.US' : 'SECOND.US');
    });
    jest.setSystemTime(new Date('2026-07-13T12:00:00Z'));
    await app.restart();

    fireEvent(screen.getByText('OLD'), 'endReached');
    await advanceTime(5000);

    expect(screen.getByText('FIRST')).toBeVisible();
    expect(screen.getByText('SECOND')).toBeVisible();
  });

  it('polls after Android recreates the activity of a process in the background', async () => {
    const app = await launchWithCachedMovers();
    await setAppState('background');
    await app.restart();

    await advanceTime(60_000);

    expect(app.server.getRequests('/movers')).toHaveLength(2);
  });
});

describe.each([
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
])('status %d', (status, code) => {
  it('keeps the cached rows under the "Last updated" banner', async () => {
    const app = await launchWithCachedMovers();
    app.server.setError('/movers', status, code);

    await pullToRefresh();

    expect(await screen.findByText('Last updated 21:00')).toBeVisible();
    expect(screen.getByText('VRDQ')).toBeVisible();
  });

  it('retries after 30, 60 and 120 s', async () => {
    const app = await TestApp.create();
    app.server.setError('/movers', status, code);
    await app.launch();

    const requestCounts = [];
    for (const durationMs of [29_000, 2000, 58_000, 2000, 118_000, 2000]) {
      await advanceTime(durationMs);
      requestCounts.push(app.server.getRequests('/movers').length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });
});

describe('error state', () => {
  it('requests again at once on Retry', async () => {
    const app = await TestApp.create();
    app.server.setTimeoutError('/movers');
    await app.launch();
    app.server.setResponse('/movers', buildMoverPage([buildQuote()]));

    await pressButton('Retry');

    expect(await screen.findByText('VRDQ')).toBeVisible();
  });

  it.each([
    ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
    ['null', null],
    ['a quote with a text price', buildMoverPage([buildQuote({ price: 'NA' })])],
  ])('appears when the response is %s', async (_description, body) => {
    const app = await TestApp.create();
    app.server.setResponse('/movers', body);

    await app.launch();

    expect(await screen.findByText('Data is unavailable right now')).toBeVisible();
  });
});
