import { fireEvent, screen } from '@testing-library/react-native';

import { buildCandleSeries } from '../../../../test/buildCandleSeries';
import { advanceTime, pressButton, pressControl } from '../../../../test/interactions';
import {
  createStockApp,
  emitChartEvent,
  getChartWebView,
  getLastChartCommand,
  launchChart,
  launchStockDetail,
} from '../../../../test/launchStockDetail';

describe('fallback chart', () => {
  it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
    "appears on the WebView's %s event",
    async (eventName) => {
      await launchChart(await createStockApp());

      fireEvent(getChartWebView(), eventName);

      expect(await screen.findByTestId('fallbackLine')).toBeOnTheScreen();
    },
  );

  it('appears when the page does not report ready before the timeout', async () => {
    await launchStockDetail(await createStockApp());

    await advanceTime(10_000);

    expect(screen.getByTestId('fallbackLine')).toBeOnTheScreen();
  });

  it('does not appear after the page reported ready', async () => {
    await launchChart(await createStockApp());

    await advanceTime(10_000);

    expect(screen.queryByTestId('fallbackLine')).toBeNull();
  });

  it('shows daily closes on an intraday range', async () => {
    const app = await createStockApp();
    await launchChart(app);
    app.server.setResponse('/candles', buildCandleSeries([7, 8], { interval: '5m' }));
    await pressControl('radio', '1 day');

    await emitChartEvent({ type: 'failed' });

    expect(screen.getByLabelText('Price chart, from 1.90 to 2.10')).toBeOnTheScreen();
  });

  it('lets the screen scroll when the page fails during a gesture', async () => {
    await launchChart(await createStockApp());
    await emitChartEvent({ type: 'gestureChanged', isActive: true });

    await emitChartEvent({ type: 'failed' });

    expect(screen.getByTestId('stockContent')).toHaveProp('scrollEnabled', true);
  });

  it('disables "Analyse this chart"', async () => {
    await launchChart(await createStockApp());

    await emitChartEvent({ type: 'failed' });

    expect(screen.getByRole('button', { name: 'Analyse this chart' })).toBeDisabled();
  });

  it('sends the candles to a new page after Retry', async () => {
    const app = await createStockApp();
    await launchChart(app);
    await emitChartEvent({ type: 'failed' });
    app.webView.postMessage.mockClear();

    await pressButton('Retry');
    await emitChartEvent({ type: 'ready' });

    expect(getLastChartCommand(app, 'setContent').content.series.items).toHaveLength(3);
  });
});
