import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../../test/interactions';
import { launchScreener } from '../../../test/launchScreener';

describe('Acceptance check 3: Filter validation', () => {
  async function runInvertedPriceRange() {
    const app = await launchScreener();
    await typeText('Price (USD), minimum', '5');
    await typeText('Price (USD), maximum', '2');
    await pressButton('Run');
    return app;
  }

  it('shows an error for a minimum price of 5 and a maximum of 2', async () => {
    await runInvertedPriceRange();

    expect(screen.getByText('The minimum can’t be above the maximum')).toBeVisible();
  });

  it('makes no request for an invalid form', async () => {
    const app = await runInvertedPriceRange();

    expect(app.server.getRequests('/screener')).toEqual([]);
  });

  it('refuses an empty form', async () => {
    await launchScreener();

    await pressButton('Run');

    expect(screen.getByText('Set at least one filter')).toBeVisible();
  });

  it('expands a collapsed group that contains an error', async () => {
    await launchScreener();
    await pressButton(/^Momentum and volume/);
    await typeText('RSI, maximum', '120');
    await pressButton(/^Momentum and volume/);

    await pressButton('Run');

    expect(screen.getByText('Enter a number from 0 to 100')).toBeOnTheScreen();
  });
});

describe('Screener', () => {
  it('sends the typed and selected filters', async () => {
    const app = await launchScreener();

    await typeText('Price (USD), maximum', '$0,50');
    await typeText('Minimum volume', '500k');
    await pressControl('checkbox', /^Nano/);
    await pressButton('Run');

    expect(app.server.getRequests('/screener')).toMatchObject([
      { maxPrice: 0.5, minVolume: 500_000, capTiers: ['nano'], sort: 'changePct' },
    ]);
  });

  it('shows the total count of the results', async () => {
    await launchScreener();

    await typeText('Price (USD), maximum', '5');
    await pressButton('Run');

    expect(await screen.findByText('1 stock')).toBeVisible();
  });

  it('requests the selected sort order', async () => {
    const app = await launchScreener();
    await typeText('Price (USD), maximum', '5');
    await pressButton('Run');

    await pressControl('radio', 'Market cap');

    expect(app.server.getRequests('/screener').at(-1).sort).toBe('marketCap');
  });

  it('fills the form from a built-in scan', async () => {
    await launchScreener();

    await pressControl('radio', 'Volume 3× average');
    await pressButton(/^Momentum and volume/);

    expect(screen.getByLabelText('Minimum relative volume')).toHaveDisplayValue('3');
  });

  it('restores typed filters when loading a scan is undone', async () => {
    await launchScreener();
    await typeText('Minimum volume', '500k');
    await pressControl('radio', 'Volume 3× average');

    await pressButton('Undo');

    expect(screen.getByLabelText('Minimum volume')).toHaveDisplayValue('500k');
  });
});

describe('multi-select', () => {
  it('narrows the options by search', async () => {
    await launchScreener();
    await pressButton(/^Industries/);

    await typeText('Search this list', 'bio');

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/^Biotechnology/);
  });

  it('lists only the industries of the selected sectors', async () => {
    await launchScreener();
    await pressButton(/^Sectors/);
    await pressControl('checkbox', 'Energy');
    await pressButton('Done');

    await pressButton(/^Industries/);

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/^Uranium/);
  });

  it('sends the code of a selected exchange', async () => {
    const app = await launchScreener();
    await pressButton(/^Exchanges/);
    await pressControl('checkbox', /^Nasdaq/);
    await pressButton('Done');

    await pressButton('Run');

    expect(app.server.getRequests('/screener')).toMatchObject([{ exchanges: ['NASDAQ'] }]);
  });
});
