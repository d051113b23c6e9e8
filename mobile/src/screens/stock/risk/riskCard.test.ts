import { screen } from '@testing-library/react-native';

import {
  createStockApp,
  launchStockDetail,
  setRiskReport,
} from '../../../../test/launchStockDetail';

describe('risk card', () => {
  it('lists the flags under their count', async () => {
    const app = await createStockApp();
    setRiskReport(app, {
      flags: [
        { code: 'belowMinimumBid', sessionCount: 46 },
        { code: 'lowLiquidity', medianDollarVolume: 8000 },
      ],
    });

    await launchStockDetail(app);

    expect(screen.getByRole('heading', { name: '2 risks to know' })).toBeOnTheScreen();
    expect(screen.getByText('Under $1 for 46 trading days')).toBeOnTheScreen();
    expect(screen.getByText('Can be hard to sell')).toBeOnTheScreen();
  });

  it('is counted beside the price before its request is answered', async () => {
    const app = await createStockApp({ riskFlags: ['lowLiquidity', 'subPennyPrice'] });
    app.server.removeHandler('/risk');

    await launchStockDetail(app);

    expect(screen.getByRole('button', { name: '2 risks to know' })).toBeOnTheScreen();
  });

  it('does not call a stock without flags safe', async () => {
    await launchStockDetail(await createStockApp());

    expect(screen.getByText(/doesn’t make this stock safe/)).toBeOnTheScreen();
  });

  it('does not show a failed request as an absence of flags', async () => {
    const app = await createStockApp();
    app.server.setTimeoutError('/risk');

    await launchStockDetail(app);

    expect(screen.getByText('The risk checks didn’t load.')).toBeOnTheScreen();
    expect(screen.queryByText(/raised no flags/)).toBeNull();
  });
});
