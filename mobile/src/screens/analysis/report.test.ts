import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildAnalysis, buildMarketCheck } from '../../../test/buildAnalysis';
import { advanceTime, pressButton } from '../../../test/interactions';
import { launchAnalysis } from '../../../test/launchAnalysis';

async function openReport(overrides = {}) {
  const app = await launchAnalysis({ analyses: [buildAnalysis(overrides)] });
  await pressButton(/Confidence 72%/);
  return app;
}

function getTexts(pattern) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe('analysis report', () => {
  it('expands only the overview at first', async () => {
    await openReport();

    expect(getTexts(/^Text of/)).toEqual(['Text of overview.']);
  });

  it('toggles each section on its own', async () => {
    await openReport();

    await pressButton('Momentum');
    await pressButton('Overview');

    expect(getTexts(/^Text of/)).toEqual(['Text of momentum.']);
  });

  it('lists the levels from the highest down and marks the confirmed one', async () => {
    await openReport({
      supports: [0.0351, 0.0004],
      resistances: [3.5],
      marketCheck: buildMarketCheck({ confirmedLevels: [0.0351] }),
    });

    expect(getTexts(/^(Support|Resistance|[\d.]+|In market data|Read from image)$/)).toEqual([
      ...['Resistance', '3.50', 'Read from image'],
      ...['Support', '0.0351', 'In market data'],
      ...['Support', '0.0004', 'Read from image'],
    ]);
  });

  it.each([
    [/how clearly the chart could be read, not the odds/, {}],
    [/Not financial advice/, {}],
    ['Bull flag', { patterns: ['Bull flag'] }],
    ['No clear pattern', { patterns: [] }],
    ['Sample analysis', { isSample: true }],
    [/No clear support or resistance/, { supports: [], resistances: [] }],
    [/2 levels were left out/, { droppedLevelCount: 2 }],
    [/price axis couldn’t be read/, { levelStatus: 'axisUnreadable' }],
    [/last price couldn’t be read/, { levelStatus: 'lastPriceUnreadable' }],
    [/no stock with the ticker NOSUCH/, { ticker: 'NOSUCH', marketCheck: null }],
    [
      /0\.7000, doesn’t match ABC at \$4\.20/,
      { lastPrice: 0.7, marketCheck: buildMarketCheck({ status: 'priceMismatch', price: 4.2 }) },
    ],
    [
      'Hammer',
      {
        marketCheck: buildMarketCheck({
          candlestickPatterns: [{ name: 'hammer', date: '2026-07-09' }],
        }),
      },
    ],
  ])('shows %s', async (expectedText, overrides) => {
    await openReport(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no warning for a real result that matches the market', async () => {
    await openReport({ ticker: 'ABC', marketCheck: buildMarketCheck() });

    expect(screen.queryByText(/Sample analysis|Not confirmed|No price levels/)).toBeNull();
  });

  it('opens the stock that the ticker names', async () => {
    const app = await openReport({ marketCheck: buildMarketCheck() });

    await pressButton('Open ABC');

    expect(app.server.getRequests('/quotes')).toContainEqual({ symbols: 'ABC.US' });
  });

  it.each([
    ['Zoom in', 2],
    ['Zoom out', 1],
  ])('scales the enlarged image on %s to %i', async (buttonName, scale) => {
    await openReport();
    await pressButton('Enlarge chart image');

    await pressButton(buttonName);
    await advanceTime(1000);

    expect(getAnimatedStyle(screen.getByRole('img')).transform).toContainEqual({ scale });
  });
});
