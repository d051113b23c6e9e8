import { fireEvent, screen } from '@testing-library/react-native';

import { buildExchange } from '../../../test/buildExchange';
import { buildMoverPage } from '../../../test/buildMoverPage';
import { buildQuote } from '../../../test/buildQuote';
import { advanceTime, pressButton, pressControl, typeText } from '../../../test/interactions';
import { TestApp } from '../../../test/TestApp';
import * as priceFormat from '../../format/price';

async function launchApp(moverPage = buildMoverPage([buildQuote()]), settings = {}) {
  const app = await TestApp.create(settings);
  app.server.setResponse('/movers', moverPage);
  app.server.setResponse('/exchanges', {
    items: [buildExchange({ isOpen: true }), buildExchange({ code: 'TO', country: 'CA' })],
  });
  await app.launch();
  return app;
}

describe('Movers', () => {
  it('shows the ticker, name, price, change, volume and badge of a stock', async () => {
    const quote = buildQuote({
      price: 0.0004,
      changePct: 41.97,
      volume: 6_200_000_000,
      relativeVolume: 14.2,
    });

    await launchApp(buildMoverPage([quote]));

    const name = 'VRDQ, Veridaq Therapeutics, $0.0004, +41.97%, volume 6.2B, 14.2× vol';
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('requests US gainers under the price cap with $10,000 traded by default', async () => {
    const app = await launchApp(undefined, { defaultMaxPrice: 10 });

    expect(app.server.getRequests('/movers')).toEqual([
      { kind: 'gainers', country: 'US', maxPrice: 10, minDollarVolume: 10_000, offset: 0 },
    ]);
  });

  it('requests the selected list', async () => {
    const app = await launchApp();

    await pressControl('radio', '52w lows');

    expect(app.server.getRequests('/movers').at(-1).kind).toBe('newLows');
  });

  it('shows the exchange time while the market is open', async () => {
    await launchApp();

    expect(await screen.findByText('Open · 17:00 ET')).toBeVisible();
  });

  it('labels sample data', async () => {
    await launchApp(buildMoverPage([buildQuote({ isSample: true })]));

    expect(await screen.findByText('Sample · Close, 10 Jul')).toBeVisible();
  });

  it('marks a stock with a recent reverse split', async () => {
    await launchApp(buildMoverPage([buildQuote({ riskFlags: ['recentReverseSplit'] })]));

    expect(await screen.findByRole('button', { name: /has risks to know/ })).toBeVisible();
  });

  it('explains the list to a new trader', async () => {
    await launchApp(undefined, { experience: 'new' });

    expect(screen.getByText('The biggest rises since the previous close.')).toBeVisible();
  });

  it('hides the explanation from an experienced trader', async () => {
    await launchApp(undefined, { experience: 'experienced' });

    expect(screen.queryByText('The biggest rises since the previous close.')).toBeNull();
  });

  it('shows a stock once when it moves to the next page', async () => {
    const [first, second] = [buildQuote({ symbol: 'AAA.US' }), buildQuote({ symbol: 'BBB.US' })];
    await launchApp(({ offset }) =>
      buildMoverPage(offset === 0 ? [first] : [first, second], { totalCount: 3 }),
    );

    fireEvent(await screen.findByText('AAA'), 'endReached');
    await screen.findByText('BBB');

    expect(screen.getAllByText('AAA')).toHaveLength(1);
  });

  it('renders only the changed row after a refresh', async () => {
    const [first, second] = [buildQuote({ symbol: 'AAA.US' }), buildQuote({ symbol: 'BBB.US' })];
    const app = await launchApp(buildMoverPage([first, second]));
    await screen.findByText('BBB');
    const formatPrice = jest.spyOn(priceFormat, 'formatCurrencyPrice');
    const fetchedAt = '2026-07-10T21:01:00.000Z';
    app.server.setResponse(
      '/movers',
      buildMoverPage([
        { ...first, fetchedAt },
        { ...second, fetchedAt, price: 3 },
      ]),
    );

    await advanceTime(61_000);

    expect(new Set(formatPrice.mock.calls.map(([price]) => price))).toEqual(new Set([3]));
  });
});

describe('Reddit trending', () => {
  it('shows the mentions and their 24-hour change', async () => {
    await launchApp(buildMoverPage([{ ...buildQuote(), mentions: 40, mentionChange24h: 12 }]));

    await pressControl('radio', 'Reddit trending');

    expect(await screen.findByText('40 mentions +12')).toBeVisible();
  });

  it('says that the list is unavailable without Reddit access', async () => {
    await launchApp(({ kind }) => buildMoverPage([], { isAvailable: kind !== 'redditTrending' }));

    await pressControl('radio', 'Reddit trending');

    expect(await screen.findByText('Reddit mentions are unavailable')).toBeVisible();
  });
});

describe('Movers filter', () => {
  it('requests the list with the applied filter', async () => {
    const app = await launchApp();
    await pressButton(/^Change filters/);

    await typeText('Price cap (USD)', '0,50');
    await typeText('Minimum traded value (USD)', '1m');
    await pressButton(/^Country/);
    await pressControl('radio', 'Worldwide');
    await pressButton('Apply');

    expect(app.server.getRequests('/movers').at(-1)).toEqual({
      kind: 'gainers',
      maxPrice: 0.5,
      minDollarVolume: 1_000_000,
      offset: 0,
    });
  });

  it('includes every country when the server has no US data', async () => {
    const app = await TestApp.create();
    app.server.setResponse('/exchanges', {
      items: [buildExchange({ latestSessionDate: null }), buildExchange({ country: 'GB' })],
    });

    await app.launch();

    expect(await screen.findByText(/^Worldwide/)).toBeVisible();
  });

  it('refuses a price cap of 0', async () => {
    await launchApp();
    await pressButton(/^Change filters/);

    await typeText('Price cap (USD)', '0');
    await pressButton('Apply');

    expect(screen.getByText('Enter a number above 0')).toBeVisible();
  });
});
