import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { Quote } from '../src/api/types';
import { watchlistStore } from '../src/stores/watchlistStore';
import { buildWatchlist } from './buildWatchlist';
import { openTab, pressButton } from './interactions';
import { TestApp } from './TestApp';

// The sortable grid observes its scroll view by a native tag, which the mock lacks.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

export async function createAppWithWatchlists(symbolsByListName: Record<string, string[]> = {}) {
  const app = await TestApp.create();
  const watchlists = Object.entries(symbolsByListName).map(([name, symbols], order) =>
    buildWatchlist(symbols, { name, order }),
  );
  watchlistStore.put(...watchlists);
  return app;
}

export async function launchWatchlists(symbolsByListName = {}) {
  const app = await createAppWithWatchlists(symbolsByListName);
  await app.launch();
  await openTab('Watchlists');
  return app;
}

/** Opens a list named Swing. The server knows only the symbols of `quotes`. */
export async function launchSwingList(
  quotes: Quote[],
  symbols = quotes.map(({ symbol }) => symbol),
) {
  const app = await launchWatchlists({ Swing: symbols });
  app.server.setQuotes(quotes);
  await pressButton(/^Swing/);
  return app;
}

/** A recycling list keeps its rows in any order, and positions each by the `index` of its cell. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the title of each row whose accessible name matches `namePattern`, from the top down. */
export function getRowTitles(namePattern: RegExp) {
  return screen
    .queryAllByLabelText(namePattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}
