import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton, typeText } from '../../test/interactions';
import { launchWatchlists } from '../../test/launchWatchlists';

async function openNameSheet({ isDiscardConfirmed }) {
  const app = await launchWatchlists();
  app.services.requestConfirmation.mockResolvedValue(isDiscardConfirmed);
  await pressButton('New watchlist');
  return app;
}

describe('Sheet', () => {
  it('closes without a confirmation when nothing was typed', async () => {
    await openNameSheet({ isDiscardConfirmed: false });

    await pressButton('Close');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('keeps typed text when discarding is declined', async () => {
    await openNameSheet({ isDiscardConfirmed: false });
    await typeText('Name', 'Swing');

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swing');
  });

  it('closes when discarding is confirmed', async () => {
    await openNameSheet({ isDiscardConfirmed: true });
    await typeText('Name', 'Swing');

    await pressButton('Close');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('asks before the hardware back button discards typed text', async () => {
    const app = await openNameSheet({ isDiscardConfirmed: false });
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await typeText('Name', 'Swing');

    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(app.services.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Discard changes?' }),
    );
  });
});
