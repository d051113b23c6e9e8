import { fireEvent, screen } from '@testing-library/react-native';

import type { ChartEvent } from '../chart/messages';
import type { Quote } from '../src/api/types';
import { buildCandleSeries } from './buildCandleSeries';
import { buildMoverPage } from './buildMoverPage';
import { buildQuote } from './buildQuote';
import { advanceTime, pressButton } from './interactions';
import { TestApp } from './TestApp';

export function setConsensus(app: TestApp, consensus, fields = {}) {
  app.server.setResponse('/consensus', {
    consensus,
    analystCount: 3,
    targetPrice: null,
    ...fields,
  });
}

export function setRiskReport(app: TestApp, fields = {}) {
  const report = { liquidityGrade: 'high', medianDollarVolume: 2e6, floatShares: null, flags: [] };
  app.server.setResponse('/risk', { ...report, ...fields });
}

/** Returns an app whose only mover is VRDQ, with a response for each part of Stock Detail. */
export async function createStockApp(quoteFields: Partial<Quote> = {}, settings = {}) {
  const app = await TestApp.create({ experience: 'some', ...settings });
  const quote = buildQuote(quoteFields);
  app.server.setResponse('/movers', buildMoverPage([quote]));
  app.server.setQuotes([quote]);
  app.server.setResponse('/candles', buildCandleSeries([1.9, 2, 2.1]));
  app.server.setResponse('/signal-statistics', { statistics: null });
  setConsensus(app, null);
  setRiskReport(app);
  return app;
}

export async function launchStockDetail(app: TestApp) {
  await app.launch();
  await pressButton(/VRDQ/);
  await advanceTime(1);
}

/** Sends `event` from the chart page of the visible screen. */
export async function emitChartEvent(event: ChartEvent) {
  fireEvent(getChartWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
  await advanceTime(1);
}

export async function launchChart(app: TestApp) {
  await launchStockDetail(app);
  await emitChartEvent({ type: 'ready' });
}

export function getChartWebView() {
  return screen.getAllByTestId('webView', { includeHiddenElements: true }).at(-1);
}

export function getLastChartCommand(app: TestApp, type) {
  const commands = app.webView.postMessage.mock.calls.map(([message]) => JSON.parse(message));
  return commands.findLast((command) => command.type === type);
}

/** Returns the row or tile that a screen reader speaks together with `label`. */
export function getFigure(label) {
  let element = screen.getByText(label);
  do {
    element = element.parent;
  } while (element.type !== 'View' || !element.props.accessible);
  return element;
}
