import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildMoverPage } from '../test/buildMoverPage';
import { buildQuote } from '../test/buildQuote';
import { pressButton } from '../test/interactions';
import { TestApp } from '../test/TestApp';
import * as priceFormat from './format/price';

async function createApp() {
  const app = await TestApp.create();
  app.server.setResponse('/movers', buildMoverPage([buildQuote()]));
  return app;
}

describe('App', () => {
  it('recovers from a rendering error on Retry', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const formatPrice = jest.spyOn(priceFormat, 'formatCurrencyPrice').mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    await (await createApp()).launch();
    await screen.findByText('Something went wrong');
    formatPrice.mockRestore();
    logError.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('VRDQ')).toBeVisible();
  });

  it('opens with the saved settings on Retry after storage could not be read', async () => {
    const app = await createApp();
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Injected read error'));
    await app.launch();
    await screen.findByText('Can’t open your saved data');

    await pressButton('Retry');

    expect(await screen.findByText('VRDQ')).toBeVisible();
  });
});
