import { screen } from '@testing-library/react-native';

import { chartCommandSchema } from '../../../../chart/messages';
import { buildCandleSeries } from '../../../../test/buildCandleSeries';
import { buildQuote } from '../../../../test/buildQuote';
import { advanceTime, pressButton, pressControl } from '../../../../test/interactions';
import {
  createStockApp,
  emitChartEvent,
  getChartWebView,
  getLastChartCommand,
  launchChart,
} from '../../../../test/launchStockDetail';

function getContent(app) {
  return getLastChartCommand(app, 'setContent').content;
}

describe('chart', () => {
  it('sends content that passes the validation of the page', async () => {
    const app = await createStockApp();

    await launchChart(app);

    const { content } = chartCommandSchema.parse(getLastChartCommand(app, 'setContent'));
    expect(content.series.items.map((candle) => candle.close)).toEqual([1.9, 2, 2.1]);
  });

  it.each([
    ['day', '1mo'],
    ['swing', '3mo'],
    ['long', '1y'],
  ])('starts a %s trader on the %s range', async (style, range) => {
    const app = await createStockApp({}, { style });

    await launchChart(app);

    expect(app.server.getRequests('/candles')).toEqual([{ symbol: 'VRDQ.US', range }]);
  });

  it('says when an intraday range has only daily bars', async () => {
    await launchChart(await createStockApp());

    await pressControl('radio', '1 day');

    expect(await screen.findByText(/No intraday prices for this stock/)).toBeOnTheScreen();
  });

  it('updates the last candle when the quote changes', async () => {
    const app = await createStockApp();
    await launchChart(app);
    app.server.setQuotes([buildQuote({ price: 2.5, fetchedAt: '2026-07-10T21:00:30.000Z' })]);
    app.server.setResponse('/candles', buildCandleSeries([1.9, 2, 2.5]));

    await advanceTime(60_000);
    await screen.findByLabelText('Price chart, from 1.90 to 2.50');

    expect(getContent(app).series.items.at(-1).close).toBe(2.5);
  });

  it.each([
    [{ language: 'ja' }, '#f5637f'],
    [{ language: 'zh-Hans' }, '#f5637f'],
    [{ language: 'ja', risingColor: 'green' }, '#2bd39b'],
  ])('with the settings %j, draws rising prices in %s', async (settings, expectedColor) => {
    const app = await createStockApp({}, { theme: 'dark', ...settings });

    await launchChart(app);

    expect(getContent(app).colors.priceUp).toBe(expectedColor);
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
  ])('answers a navigation to %s with %s', async (url, isAllowed) => {
    await launchChart(await createStockApp());

    expect(getChartWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it('stops the screen from scrolling during a chart gesture', async () => {
    await launchChart(await createStockApp());

    await emitChartEvent({ type: 'gestureChanged', isActive: true });

    expect(screen.getByTestId('stockContent')).toHaveProp('scrollEnabled', false);
  });

  it('opens full screen on the selected range', async () => {
    await launchChart(await createStockApp());
    await pressControl('radio', '5 years');

    await pressButton('Full-screen chart');

    expect(screen.queryByText('Signal')).toBeNull();
    expect(screen.getByRole('radio', { name: '5 years' })).toBeChecked();
  });

  it('says when the range has no candles', async () => {
    const app = await createStockApp();
    app.server.setResponse('/candles', buildCandleSeries([]));

    await launchChart(app);

    expect(screen.getByText(/No prices in this period/)).toBeOnTheScreen();
  });

  it('loads the candles on a retry after a failed request', async () => {
    const app = await createStockApp();
    app.server.setTimeoutError('/candles');
    await launchChart(app);
    app.server.setResponse('/candles', buildCandleSeries([1, 3]));

    await pressButton('Retry');

    expect(await screen.findByLabelText('Price chart, from 1.00 to 3.00')).toBeOnTheScreen();
  });

  it('says that an uncached range needs a connection', async () => {
    const app = await createStockApp();
    await launchChart(app);
    await app.network.setOnline(false);

    await pressControl('radio', '1 year');

    expect(screen.getByText('The chart will load when you’re back online.')).toBeOnTheScreen();
  });
});
