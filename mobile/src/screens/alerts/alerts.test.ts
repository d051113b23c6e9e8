import { act, screen } from '@testing-library/react-native';

import { buildAlert } from '../../../test/buildAlert';
import { buildMoverPage } from '../../../test/buildMoverPage';
import { buildQuote } from '../../../test/buildQuote';
import {
  advanceTime,
  openTab,
  pressButton,
  setAppState,
  setToggle,
  typeText,
} from '../../../test/interactions';
import { TestApp } from '../../../test/TestApp';
import { alertStore } from '../../stores/alertStore';

const SURGE_QUOTE = buildQuote({ volume: 4_000_000, avgVolume20: 1_000_000, isMarketOpen: true });

async function createApp(...alerts) {
  const app = await TestApp.create();
  app.server.setResponse('/movers', buildMoverPage([buildQuote()]));
  app.server.setQuotes([buildQuote()]);
  app.services.notifier.permission = alerts.length > 0 ? 'granted' : 'undetermined';
  alertStore.put(...alerts);
  return app;
}

async function openStockAlerts(app) {
  await app.launch();
  await pressButton(/^VRDQ/);
  await pressButton('Alerts');
}

async function openAlertList(app) {
  await app.launch();
  await openTab('More');
  await pressButton(/^Alerts/);
}

async function runBackgroundTask(app) {
  await act(() => app.services.backgroundRefresh.triggerTask());
}

describe('Acceptance check 12: Volume alert', () => {
  async function runSurgeInBackground() {
    const app = await createApp();
    await openStockAlerts(app);
    await setToggle('Volume surge', true);
    app.server.setQuotes([SURGE_QUOTE]);
    await runBackgroundTask(app);
    return app;
  }

  it('sends one notification when the background task finds 4 times the average volume', async () => {
    const app = await runSurgeInBackground();

    expect(app.services.notifier.notifications).toMatchObject([{ title: 'VRDQ · Volume surge' }]);
  });

  it('sends none on a second run the same day, even after a restart', async () => {
    const app = await runSurgeInBackground();
    await app.restart();

    await runBackgroundTask(app);

    expect(app.services.notifier.notifications).toHaveLength(1);
  });
});

describe('foreground check', () => {
  it('runs when the app launches', async () => {
    const app = await createApp(buildAlert());
    app.server.setQuotes([SURGE_QUOTE]);

    await app.launch();

    expect(app.services.notifier.notifications).toHaveLength(1);
  });

  it('runs when the app opens after 3 hours without a background run', async () => {
    const app = await createApp(buildAlert());
    await app.launch();
    await setAppState('background');
    app.server.setQuotes([SURGE_QUOTE]);
    jest.setSystemTime(Date.now() + 3 * 60 * 60_000);

    await setAppState('active');

    expect(app.services.notifier.notifications).toHaveLength(1);
  });
});

describe('Stock alerts', () => {
  it('opens the stock of a pressed notification', async () => {
    const app = await createApp();
    await app.launch();

    act(() => app.services.notifier.pressNotification({ symbol: 'VRDQ.US' }));
    await advanceTime(0);

    expect(await screen.findByRole('heading', { name: 'VRDQ' })).toBeVisible();
  });

  it('opens the stock of the notification that launched the app', async () => {
    const app = await createApp();
    jest.spyOn(app.services.notifier, 'subscribeToPresses').mockImplementationOnce((listener) => {
      listener('VRDQ.US');
      return jest.fn();
    });

    await app.launch();

    expect(screen.getByRole('heading', { name: 'VRDQ' })).toBeVisible();
  });

  it('saves a typed price threshold', async () => {
    await openStockAlerts(await createApp());

    await setToggle('Price below', true);
    await typeText('Price (USD)', '0,0351');
    await pressButton('Save');

    expect(screen.getByRole('switch', { name: 'At or below $0.0351' })).toBeChecked();
  });

  it('disables the toggles after the user refuses the prompt', async () => {
    const app = await createApp();
    app.services.notifier.promptResult = 'undetermined';
    await openStockAlerts(app);

    await setToggle('Volume surge', true);

    expect(screen.getByRole('switch', { name: 'Volume surge' })).toBeDisabled();
  });

  it('enables the toggles on return from the system settings', async () => {
    const app = await createApp();
    app.services.notifier.permission = 'denied';
    await openStockAlerts(app);

    await pressButton('Open Settings');
    await setAppState('active');

    expect(screen.getByRole('switch', { name: 'Volume surge' })).toBeEnabled();
  });

  it('saves quiet hours', async () => {
    await openStockAlerts(await createApp());

    await pressButton(/^Quiet hours/);
    await setToggle('Silence alerts', true);
    await pressButton('Save');

    expect(screen.getByText('22:00–07:00')).toBeVisible();
  });
});

describe('Alerts list', () => {
  it('shows when an alert was last checked', async () => {
    await openAlertList(await createApp(buildAlert()));

    expect(await screen.findByText('Checked 21:00')).toBeVisible();
  });

  it('unregisters the background task when the only alert is paused', async () => {
    const app = await createApp(buildAlert());
    await openAlertList(app);

    await setToggle('VRDQ Volume surge', false);

    expect(app.services.backgroundRefresh.isEnabled).toBe(false);
  });

  it('deletes an alert', async () => {
    await openAlertList(await createApp(buildAlert()));

    await pressButton('Delete VRDQ Volume surge');

    expect(screen.getByText('No alerts yet')).toBeVisible();
  });

  it('restores a deleted alert on Undo', async () => {
    await openAlertList(await createApp(buildAlert()));
    await pressButton('Delete VRDQ Volume surge');

    await pressButton('Undo');

    expect(await screen.findByRole('switch', { name: 'VRDQ Volume surge' })).toBeChecked();
  });
});
