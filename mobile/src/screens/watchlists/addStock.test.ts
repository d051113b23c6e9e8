import { screen } from '@testing-library/react-native';

import { buildMoverPage } from '../../../test/buildMoverPage';
import { buildQuote } from '../../../test/buildQuote';
import { buildSymbols } from '../../../test/buildWatchlist';
import { openTab, pressButton, typeText } from '../../../test/interactions';
import {
  createAppWithWatchlists,
  getRowTitles,
  launchSwingList,
} from '../../../test/launchWatchlists';
import { findWatchlistByName } from '../../stores/watchlistStore';

async function launchMovers(symbolsByListName = {}) {
  const app = await createAppWithWatchlists(symbolsByListName);
  app.server.setResponse('/movers', buildMoverPage([buildQuote()]));
  app.server.setQuotes([buildQuote()]);
  await app.launch();
}

async function openSheetFromStockDetail() {
  await pressButton(/^VRDQ/);
  await pressButton('Add to watchlist');
}

describe('Acceptance check 4: Watchlist add', () => {
  it('shows "Already in this list" on the second add from Stock Detail', async () => {
    await launchMovers();
    await openTab('Watchlists');
    await pressButton('Create a watchlist');
    await typeText('Name', 'Swing');
    await pressButton('Save');
    await openTab('Movers');
    await openSheetFromStockDetail();
    await pressButton(/^Swing/);
    await screen.findByText('VRDQ added');
    await pressButton('Done');

    await pressButton('Add to watchlist');
    await pressButton(/^Swing/);

    expect(screen.getByText('Already in this list')).toBeVisible();
  });

  it('asks for a name at once when there is no list', async () => {
    await launchMovers();

    await openSheetFromStockDetail();

    expect(screen.getByText('New watchlist for VRDQ')).toBeVisible();
  });

  it('creates a list with the stock in place', async () => {
    await launchMovers({ Swing: [] });
    await openSheetFromStockDetail();

    await pressButton('New watchlist');
    await typeText('Name', 'Biotech');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Biotech/ })).toBeSelected();
  });

  it('refuses the 101st stock', async () => {
    await launchMovers({ Swing: buildSymbols(100) });
    await openSheetFromStockDetail();

    await pressButton(/^Swing/);

    expect(screen.getByText('This list is full. It holds up to 100 stocks.')).toBeVisible();
  });

  it('removes the stock from the chosen list only', async () => {
    await launchMovers({ Swing: ['VRDQ.US'], Biotech: ['VRDQ.US'] });
    await openSheetFromStockDetail();

    await pressButton('Remove from Swing');

    expect(findWatchlistByName('Swing').items).toHaveLength(0);
    expect(findWatchlistByName('Biotech').items).toHaveLength(1);
  });

  it('adds a stock from search', async () => {
    const app = await launchSwingList([buildQuote()], []);
    app.server.setResponse('/search', { items: [buildQuote()], totalCount: 1 });
    await pressButton('Add stocks');
    await typeText('Ticker or company name', 'vr');

    await pressButton(/^VRDQ/);
    await pressButton('Done');

    expect(getRowTitles(/market cap/)).toEqual(['VRDQ']);
  });
});
