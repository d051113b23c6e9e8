import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, typeText } from '../../../test/interactions';
import { getRowTitles, launchWatchlists } from '../../../test/launchWatchlists';
import { findWatchlistByName } from '../../stores/watchlistStore';

function getListNames() {
  return getRowTitles(/, \d+ stocks?$/);
}

async function createList(name) {
  await pressButton('New watchlist');
  await typeText('Name', name);
  await pressButton('Save');
}

describe('Watchlists', () => {
  it('opens a new list with its next step', async () => {
    await launchWatchlists();

    await createList('Swing');

    expect(screen.getByRole('button', { name: 'Find stocks' })).toBeVisible();
  });

  it('has a new list last after a restart', async () => {
    const app = await launchWatchlists({ Swing: [] });
    await createList('Biotech');

    await app.restart();
    await openTab('Watchlists');

    expect(getListNames()).toEqual(['Swing', 'Biotech']);
  });

  it('loads the other lists when one record is corrupt', async () => {
    const app = await launchWatchlists({ Swing: [], Biotech: [] });
    await AsyncStorage.setItem(`store/watchlists/${findWatchlistByName('Swing').id}`, '{"vers');

    await app.restart();
    await openTab('Watchlists');

    expect(getListNames()).toEqual(['Biotech']);
  });

  it.each([
    [' ', 'Enter a name'],
    ['x'.repeat(31), 'Use 30 characters or fewer'],
    ['swing ', 'Another watchlist has this name'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await launchWatchlists({ Swing: [] });

    await createList(name);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it.each(['Momentum', 'SWING'])('renames a list to %j', async (name) => {
    await launchWatchlists({ Swing: [] });
    await pressButton('Options for Swing');

    await pressButton('Rename');
    await typeText('Name', name);
    await pressButton('Save');

    expect(getListNames()).toEqual([name]);
  });

  it('returns to the remaining lists after deleting the open one', async () => {
    await launchWatchlists({ Swing: [], Biotech: [] });
    await pressButton(/^Swing/);

    await pressButton('Options for Swing');
    await pressButton('Delete watchlist');

    expect(getListNames()).toEqual(['Biotech']);
  });

  it('keeps a list when its deletion is declined', async () => {
    const app = await launchWatchlists({ Swing: [] });
    app.services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Options for Swing');
    await pressButton('Delete watchlist');
    await pressButton('Close');

    expect(getListNames()).toEqual(['Swing']);
  });

  it.each([
    ['moveUp', ['B', 'A', 'C']],
    ['moveDown', ['A', 'C', 'B']],
  ])('saves the order from the %s accessibility action', async (actionName, expectedNames) => {
    const app = await launchWatchlists({ A: [], B: [], C: [] });

    fireEvent(screen.getByLabelText(/^B,/), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime(0);
    await app.restart();
    await openTab('Watchlists');

    expect(getListNames()).toEqual(expectedNames);
  });

  it('offers no move above the first position', async () => {
    await launchWatchlists({ A: [], B: [] });

    expect(screen.getByLabelText(/^A,/)).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });
});
