import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildQuote } from '../../../test/buildQuote';
import { advanceTime, pressButton } from '../../../test/interactions';
import { getRowTitles, launchSwingList } from '../../../test/launchWatchlists';

jest.mock('expo-haptics');

const QUOTES = [
  buildQuote({ symbol: 'AAA.US', changePct: 3 }),
  buildQuote({ symbol: 'BBB.US', changePct: 2 }),
  buildQuote({ symbol: 'CCC.US', changePct: 1 }),
];

function getTickers() {
  return getRowTitles(/volume|Unavailable/);
}

async function swipeRow(symbol, endEvent = {}) {
  fireGestureHandler(getByGestureTestId(symbol), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, translationX: -400, velocityX: 0, ...endEvent },
  ]);
  await advanceTime(500);
}

describe('Removing a stock from a watchlist', () => {
  it.each([
    ['a long swipe', {}],
    ['a flick', { translationX: -100, velocityX: -3000 }],
  ])('removes the row after %s', async (_description, endEvent) => {
    await launchSwingList(QUOTES);

    await swipeRow('AAA.US', endEvent);

    expect(getTickers()).toEqual(['BBB', 'CCC']);
  });

  it.each([
    ['a short swipe', { translationX: -60 }],
    ['a cancelled swipe', { state: State.CANCELLED }],
  ])('keeps the row after %s', async (_description, endEvent) => {
    await launchSwingList(QUOTES);

    await swipeRow('AAA.US', endEvent);

    expect(getTickers()).toEqual(['AAA', 'BBB', 'CCC']);
  });

  it('plays a haptic', async () => {
    await launchSwingList(QUOTES);
    impactAsync.mockClear();

    await swipeRow('AAA.US');

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('restores the row on Undo, also offline', async () => {
    const app = await launchSwingList(QUOTES);
    await app.network.setOnline(false);
    await swipeRow('AAA.US');

    await pressButton('Undo');

    expect(getTickers()).toEqual(['AAA', 'BBB', 'CCC']);
  });

  it('removes a delisted stock with the accessibility action', async () => {
    await launchSwingList(QUOTES, ['AAA.US', 'GONE.US']);

    fireEvent(screen.getByLabelText(/^GONE/), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    await advanceTime(0);

    expect(getTickers()).toEqual(['AAA']);
  });

  it('leaves one cached response for the list', async () => {
    await launchSwingList(QUOTES);

    await swipeRow('AAA.US');
    await advanceTime(0);

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes('BBB.US'))).toHaveLength(1);
  });
});
