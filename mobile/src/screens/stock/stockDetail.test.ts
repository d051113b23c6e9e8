import { screen } from '@testing-library/react-native';

import { buildQuote } from '../../../test/buildQuote';
import {
  createStockApp,
  getFigure,
  launchStockDetail,
  setRiskReport,
} from '../../../test/launchStockDetail';

describe('Stock Detail', () => {
  it("shows the row's quote before its own request is answered", async () => {
    const app = await createStockApp({ price: 0.8412 });
    app.server.removeHandler('/quotes');

    await launchStockDetail(app);

    expect(screen.getByText('Veridaq Therapeutics · Nasdaq')).toBeOnTheScreen();
    expect(screen.getByText('$0.8412')).toBeOnTheScreen();
  });

  it('includes today in the 52-week range', async () => {
    await launchStockDetail(await createStockApp({ low52: 1, high52: 2, dayHigh: 2.2 }));

    expect(getFigure('52-week range')).toHaveTextContent('52-week range1.002.20');
  });

  it('shows dashes for a missing 52-week range', async () => {
    await launchStockDetail(await createStockApp({ low52: null, high52: null }));

    expect(getFigure('52-week range')).toHaveTextContent('52-week range——');
  });

  it('explains an unverified gap', async () => {
    await launchStockDetail(await createStockApp({ hasUnverifiedGap: true, changePct: null }));

    expect(screen.getByText(/unreported split or a data error, so no change/)).toBeOnTheScreen();
  });

  it('gives the date of an old last trade', async () => {
    await launchStockDetail(await createStockApp({ isStale: true, lastTradeDate: '2026-06-20' }));

    expect(screen.getByText(/No trades since 20 Jun/)).toBeOnTheScreen();
  });

  it('says that a delisted stock is unavailable', async () => {
    const app = await createStockApp();
    app.server.setQuotes([]);

    await launchStockDetail(app);

    expect(await screen.findByText('This stock is unavailable')).toBeOnTheScreen();
  });

  it('follows a renamed symbol', async () => {
    const app = await createStockApp();
    app.server.setResponse('/quotes', {
      items: [buildQuote({ symbol: 'VRDX.US' })],
      unknownSymbols: [],
      renamedSymbols: [{ oldSymbol: 'VRDQ.US', newSymbol: 'VRDX.US' }],
    });

    await launchStockDetail(app);

    expect(await screen.findByText('VRDQ now trades as VRDX')).toBeOnTheScreen();
    expect(app.server.getRequests('/candles').at(-1).symbol).toBe('VRDX.US');
  });

  it('keeps the quote under a "Last updated" banner when offline', async () => {
    const app = await createStockApp({ price: 0.8412 });
    await launchStockDetail(app);

    await app.network.setOnline(false);

    expect(screen.getByText('Last updated 21:00')).toBeOnTheScreen();
    expect(screen.getByText('$0.8412')).toBeOnTheScreen();
  });

  it.each([
    ['low', 'LiquidityLow'],
    [null, 'Liquidity—'],
  ])('shows a liquidity grade of %s', async (liquidityGrade, expectedText) => {
    await launchStockDetail(await createStockApp({ liquidityGrade }));

    expect(getFigure('Liquidity')).toHaveTextContent(expectedText);
  });

  it.each([
    [4_000_000, 'Float rotation2.5×'],
    [500_000_000, 'Float rotation0.02×'],
    [0, 'Float rotation—'],
    [null, 'Float rotation—'],
  ])('shows the rotation of a float of %s', async (floatShares, expectedText) => {
    const app = await createStockApp({ volume: 10_000_000 });
    setRiskReport(app, { floatShares });

    await launchStockDetail(app);

    expect(getFigure('Float rotation')).toHaveTextContent(expectedText);
  });
});
