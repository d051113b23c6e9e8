import { screen } from '@testing-library/react-native';

import { buildQuote } from '../../../test/buildQuote';
import { advanceTime, pressButton, typeText } from '../../../test/interactions';
import { TestApp } from '../../../test/TestApp';

async function launchSearch(items) {
  const app = await TestApp.create();
  app.server.setResponse('/search', { items, totalCount: items.length });
  await app.launch();
  await pressButton('Search');
  return app;
}

describe('Search', () => {
  it('shows a match with its exchange and listing currency', async () => {
    await launchSearch([
      buildQuote({ symbol: 'BA.LSE', exchange: 'LSE', currency: 'GBX', price: 250 }),
    ]);

    await typeText('Ticker or company name', 'ba');

    expect(await screen.findByRole('button', { name: /^BA, .*250\.00p.*LSE$/ })).toBeVisible();
  });

  it('sends one request for several quick keystrokes', async () => {
    const app = await launchSearch([]);

    await typeText('Ticker or company name', 'M');
    await typeText('Ticker or company name', 'M&M ');
    await advanceTime(1000);

    expect(app.server.getRequests('/search')).toEqual([{ query: 'M&M', offset: 0 }]);
  });

  it('names the query that has no match', async () => {
    await launchSearch([]);

    await typeText('Ticker or company name', 'zzz');

    expect(await screen.findByText('No stocks match “zzz”')).toBeVisible();
  });
});
