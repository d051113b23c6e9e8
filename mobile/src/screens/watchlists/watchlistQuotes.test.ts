import { screen } from '@testing-library/react-native';

import { buildMoverPage } from '../../../test/buildMoverPage';
import { buildQuote } from '../../../test/buildQuote';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  setAppState,
} from '../../../test/interactions';
import { getRowTitles, launchSwingList, launchWatchlists } from '../../../test/launchWatchlists';
import * as priceFormat from '../../format/price';

const VRDQ = buildQuote({ symbol: 'VRDQ.US', changePct: 9 });
const KLTH = buildQuote({ symbol: 'KLTH.US', changePct: -3 });

function getRow(name) {
  return screen.getByRole('button', { name });
}

describe('Watchlist rows', () => {
  it('shows the price, change, volume, market cap and 52-week range', async () => {
    await launchSwingList([
      buildQuote({
        price: 2.1,
        changePct: 5,
        volume: 48_100_000,
        marketCap: 31_400_000,
        low52: 0.41,
        high52: 6.8,
      }),
    ]);

    expect(getRow(/^VRDQ/)).toHaveTextContent(
      /\$2\.10.*48\.1M\+5\.00%Cap \$31\.4M52w 0\.41006\.80$/,
    );
  });

  it('shows dashes for a missing market cap and 52-week range', async () => {
    await launchSwingList([buildQuote({ marketCap: null, low52: null, high52: null })]);

    expect(getRow(/market cap —, 52-week low —, 52-week high —$/)).toBeVisible();
  });

  it('shows two listings of one ticker with their exchanges', async () => {
    await launchSwingList([
      buildQuote({ symbol: 'BA.LSE', exchange: 'LSE' }),
      buildQuote({ symbol: 'BA.US', exchange: 'NYSE' }),
    ]);

    expect(getRow(/^BA,.*, LSE,/)).toBeVisible();
    expect(getRow(/^BA,.*, NYSE,/)).toBeVisible();
  });

  it('shows the date of an old last trade', async () => {
    await launchSwingList([buildQuote({ isStale: true, lastTradeDate: '2026-06-20' })]);

    expect(screen.getByText('20 Jun')).toBeVisible();
  });

  it('marks a delisted stock as unavailable beside the quoted ones', async () => {
    await launchSwingList([VRDQ], ['GONE.US', 'VRDQ.US']);

    expect(getRowTitles(/volume|Unavailable/)).toEqual(['VRDQ', 'GONE']);
  });

  it('shows the average change', async () => {
    await launchSwingList([VRDQ, KLTH]);

    expect(screen.getByText('+3.00%')).toBeVisible();
  });

  it('follows the selected sort order', async () => {
    await launchSwingList([VRDQ, KLTH]);

    await pressButton('Options for Swing');
    await pressControl('radio', 'Ticker');
    await pressButton('Close');

    expect(getRowTitles(/volume/)).toEqual(['KLTH', 'VRDQ']);
  });
});

describe('Watchlist refresh', () => {
  it('requests the whole list once a minute', async () => {
    const app = await launchSwingList([VRDQ, KLTH]);

    await advanceTime(60_000);

    const request = { symbols: 'VRDQ.US,KLTH.US' };
    expect(app.server.getRequests('/quotes')).toEqual([request, request]);
  });

  it('requests no list but the open one', async () => {
    const app = await launchWatchlists({ Swing: ['VRDQ.US'], Biotech: ['KLTH.US'] });

    await pressButton(/^Biotech/);

    expect(app.server.getRequests('/quotes')).toEqual([{ symbols: 'KLTH.US' }]);
  });

  it.each([
    ['on another tab', () => openTab('More')],
    ['in the background', () => setAppState('background')],
  ])('stops %s', async (_description, hideList) => {
    const app = await launchSwingList([VRDQ]);

    await hideList();
    await advanceTime(180_000);

    expect(app.server.getRequests('/quotes')).toHaveLength(1);
  });

  it('renders only the row whose quote changed', async () => {
    const app = await launchSwingList([VRDQ, KLTH]);
    app.server.setQuotes([VRDQ, { ...KLTH, price: 2.15 }]);
    const formatPrice = jest.spyOn(priceFormat, 'formatCurrencyPrice');

    await advanceTime(61_000);

    expect(new Set(formatPrice.mock.calls.map(([price]) => price))).toEqual(new Set([2.15]));
    formatPrice.mockRestore();
  });

  it('shows the cached quotes with their age after an offline restart', async () => {
    const app = await launchSwingList([VRDQ]);
    await app.network.setOnline(false);

    await app.restart();
    await openTab('Watchlists');
    await pressButton(/^Swing/);

    expect(getRow(/^VRDQ.*\$2\.10/)).toBeVisible();
    expect(screen.getByText('Last updated 21:00')).toBeVisible();
  });

  it('prefers a newer quote from Movers while offline', async () => {
    const app = await launchSwingList([VRDQ]);
    await pressButton('Back');
    await advanceTime(60_000);
    app.server.setResponse('/movers', buildMoverPage([{ ...VRDQ, price: 2.15 }]));
    await app.restart();
    await app.network.setOnline(false);

    await openTab('Watchlists');
    await pressButton(/^Swing/);

    expect(getRow(/^VRDQ.*\$2\.15/)).toBeVisible();
  });

  it('lists a stock that has no cached quote while offline', async () => {
    const app = await launchWatchlists({ Swing: ['VRDQ.US'] });
    await app.network.setOnline(false);

    await pressButton(/^Swing/);

    expect(getRow('VRDQ, US, No saved price yet')).toBeVisible();
  });

  it('loads the quotes on Retry after a server error', async () => {
    const app = await launchWatchlists({ Swing: ['VRDQ.US'] });
    app.server.setError('/quotes', 503, 'service_unavailable');
    await pressButton(/^Swing/);
    app.server.setQuotes([VRDQ]);

    await pressButton('Retry');

    expect(await screen.findByText('$2.10')).toBeVisible();
  });
});
