import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildAlert } from '../../../test/buildAlert';
import { buildMoverPage } from '../../../test/buildMoverPage';
import { buildQuote } from '../../../test/buildQuote';
import { advanceTime, openTab, pressButton, pressControl } from '../../../test/interactions';
import { createAppWithWatchlists } from '../../../test/launchWatchlists';
import { checkAlerts } from '../../alerts/checkAlerts';
import { alertStore } from '../../stores/alertStore';

async function launchUsedApp() {
  const app = await createAppWithWatchlists({ Swing: ['VRDQ.US'] });
  alertStore.put(buildAlert());
  app.services.notifier.permission = 'granted';
  await app.services.notifier.schedule({ symbol: 'VRDQ.US' });
  await app.services.imageStore.saveImage('chart.jpg');
  await AsyncStorage.setItem('backup/store/presets/1', '{"vers');
  app.server.setResponse('/movers', buildMoverPage([buildQuote()]));
  app.server.setQuotes([buildQuote()]);
  await app.launch();
  await openTab('More');
  return app;
}

describe('Clear all data', () => {
  it('returns to onboarding', async () => {
    await launchUsedApp();

    await pressButton('Clear all data');

    expect(screen.getByText('Small stocks, up close')).toBeVisible();
  });

  it('leaves no record, backup or cached response in storage', async () => {
    await launchUsedApp();

    await pressButton('Clear all data');
    await advanceTime(120_000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('leaves no alert when its check ends while storage is being emptied', async () => {
    const { services } = await launchUsedApp();
    const multiRemove = AsyncStorage.multiRemove.getMockImplementation();
    AsyncStorage.multiRemove.mockImplementationOnce(async (keys) => {
      await multiRemove(keys);
      await checkAlerts(services);
    });

    await pressButton('Clear all data');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('empties storage even when the system refuses to remove notifications', async () => {
    const { services } = await launchUsedApp();
    jest
      .spyOn(services.notifier, 'clearNotifications')
      .mockRejectedValue(new Error('Injected error'));

    await pressButton('Clear all data');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('leaves no cached response in memory', async () => {
    const app = await launchUsedApp();
    app.server.removeHandler('/movers');

    await pressButton('Clear all data');
    await pressButton('Next');
    await pressButton('Next');
    await pressControl('checkbox', /accept/);
    await pressButton('Continue');

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('deletes every image', async () => {
    const { services } = await launchUsedApp();

    await pressButton('Clear all data');

    expect(services.imageStore.fileNames.size).toBe(0);
  });

  it('removes the notifications', async () => {
    const { services } = await launchUsedApp();

    await pressButton('Clear all data');

    expect(services.notifier.notifications).toEqual([]);
  });

  it('stops the background refresh', async () => {
    const { services } = await launchUsedApp();

    await pressButton('Clear all data');

    expect(services.backgroundRefresh.isEnabled).toBe(false);
  });

  it('keeps everything when it is declined', async () => {
    const { services } = await launchUsedApp();
    const keysBefore = await AsyncStorage.getAllKeys();
    services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Clear all data');

    expect(await AsyncStorage.getAllKeys()).toEqual(keysBefore);
  });

  it('reports a storage failure', async () => {
    await launchUsedApp();
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Injected read error'));

    await pressButton('Clear all data');

    expect(screen.getByText('Some data could not be cleared. Please try again.')).toBeVisible();
  });
});
