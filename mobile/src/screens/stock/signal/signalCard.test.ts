import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/interactions';
import {
  createStockApp,
  getFigure,
  launchStockDetail,
  setConsensus,
} from '../../../../test/launchStockDetail';

const BULLISH_FIELDS = { rsi14: 25, price: 2.1, sma50: 2, macd: 0.02, macdSignal: 0.01 };
const RSI_EXPLANATION = /Under 30 after a fast fall/;

describe('Acceptance check 8: Signal rating', () => {
  it('rates three positive votes and a buy consensus as strong buy at 1.6', async () => {
    const app = await createStockApp(BULLISH_FIELDS);
    setConsensus(app, 'buy');

    await launchStockDetail(app);

    expect(getFigure('Strong buy')).toHaveTextContent('Score +1.6Strong buy');
  });
});

describe('signal card', () => {
  it('says that the signal is not financial advice', async () => {
    await launchStockDetail(await createStockApp());

    expect(screen.getByText('Not financial advice')).toBeOnTheScreen();
  });

  it('shows each input with its vote', async () => {
    const app = await createStockApp({ rsi14: 78, price: 2, sma50: 2, macd: 2, macdSignal: 1 });
    setConsensus(app, 'sell', { targetPrice: 1.5 });

    await launchStockDetail(app);

    expect(getFigure('Overbought')).toHaveTextContent('RSI 78.0Overbought-2');
    expect(getFigure('Level')).toHaveTextContent('50-day average $2.00Level0');
    expect(getFigure('MACD')).toHaveTextContent('MACDAbove signal line+2');
    expect(getFigure('Analysts (3)')).toHaveTextContent('Analysts (3)Sell-1Average target $1.50');
  });

  it('shows "No coverage" for a stock without analysts', async () => {
    await launchStockDetail(await createStockApp());

    expect(getFigure('Analysts')).toHaveTextContent('AnalystsNo coverage');
  });

  it('withholds the rating while the consensus loads', async () => {
    const app = await createStockApp(BULLISH_FIELDS);
    app.server.removeHandler('/consensus');

    await launchStockDetail(app);

    expect(getFigure('Analysts')).toHaveTextContent('AnalystsLoading');
    expect(screen.queryByText('Strong buy')).toBeNull();
  });

  it('shows a failed consensus request as unavailable', async () => {
    const app = await createStockApp();
    app.server.setTimeoutError('/consensus');

    await launchStockDetail(app);

    expect(getFigure('Analysts')).toHaveTextContent('AnalystsUnavailable');
  });

  it('counts the consensus after a successful retry', async () => {
    const app = await createStockApp(BULLISH_FIELDS);
    app.server.setTimeoutError('/consensus');
    await launchStockDetail(app);
    setConsensus(app, 'strongSell');

    await pressButton('Retry');

    expect(await screen.findByText('Score +0.4')).toBeOnTheScreen();
  });

  it.each([
    ['15 closes of 0.0001', { price: 0.0001, rsi14: null }, /hasn’t moved in 15 trading days/],
    ['a short history', { sma50: null }, /needs 50 trading days/],
    ['an unverified gap', { sma50: null, hasUnverifiedGap: true }, /jump is unverified/],
  ])('says why a stock with %s has no rating', async (_, quoteFields, expectedReason) => {
    await launchStockDetail(await createStockApp(quoteFields));

    expect(screen.getByText('No rating')).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('gives the track record with its baseline and sample size', async () => {
    const app = await createStockApp();
    app.server.setResponse('/signal-statistics', {
      statistics: {
        sampleCount: 5230,
        gainRate: 0.418,
        baselineGainRate: 0.431,
        medianReturnPct: -1,
      },
    });

    await launchStockDetail(app);

    expect(screen.getByText(/42% of the time \(5,230 cases\), against 43%/)).toBeOnTheScreen();
  });

  it('gives no track record when the server has none', async () => {
    await launchStockDetail(await createStockApp());

    expect(screen.queryByText(/a week later/)).toBeNull();
  });

  it('explains the indicators to a new trader', async () => {
    await launchStockDetail(await createStockApp({}, { experience: 'new' }));

    expect(screen.getByText(RSI_EXPLANATION)).toBeOnTheScreen();
  });

  it('hides the explanations from an experienced trader', async () => {
    await launchStockDetail(await createStockApp({}, { experience: 'experienced' }));

    expect(screen.queryByText(RSI_EXPLANATION)).toBeNull();
  });
});
