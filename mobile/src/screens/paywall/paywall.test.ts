import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, pressControl } from '../../../test/interactions';
import { launchAnalysis } from '../../../test/launchAnalysis';
import { unavailableBilling } from '../../services/billing';
import { settingsStore } from '../../stores/settingsStore';

async function buyLifetime() {
  await pressButton('See plans');
  await pressControl('radio', /Lifetime/);
  await pressButton('Buy for $59.99');
}

async function restartOnAnalysisTab(app) {
  await app.restart();
  await openTab('Analysis');
}

async function reinstallApp(app) {
  await AsyncStorage.clear();
  settingsStore.update({ riskAccepted: true });
  await restartOnAnalysisTab(app);
}

describe('Acceptance check 11: Lifetime unlock', () => {
  it('shows Unlimited after the purchase', async () => {
    await launchAnalysis();

    await buyLifetime();
    await pressButton('Done');

    expect(screen.getByText('Unlimited')).toBeOnTheScreen();
  });

  it('survives a reinstall through Restore', async () => {
    const app = await launchAnalysis();
    await buyLifetime();
    await reinstallApp(app);

    await pressButton('See plans');
    await pressButton('Restore purchases');
    await pressButton('Done');

    expect(screen.getByText('Unlimited')).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  it('sells a weekly plan that lasts 7 days', async () => {
    await launchAnalysis();

    await pressButton('See plans');
    await pressButton('Subscribe for $4.99 a week');

    expect(screen.getByText('Your plan: Weekly, until 17 Jul')).toBeOnTheScreen();
  });

  it('mentions the shared daily capacity in the terms', async () => {
    await launchAnalysis();

    await pressButton('See plans');

    expect(screen.getByText(/daily capacity shared by all users/)).toBeOnTheScreen();
  });

  it('returns to the offers without an error after a cancelled purchase', async () => {
    const app = await launchAnalysis();
    app.services.requestConfirmation.mockResolvedValue(false);

    await buyLifetime();

    expect(
      await screen.findByRole('button', { name: 'Buy for $59.99', busy: false }),
    ).toBeEnabled();
    expect(screen.queryByText(/didn’t go through/)).toBeNull();
  });

  it('reports a failed purchase', async () => {
    const app = await launchAnalysis();
    jest.spyOn(app.services.billing, 'buy').mockRejectedValue(new Error('Payment declined'));

    await buyLifetime();

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  });

  it('disables the purchase while offline', async () => {
    const app = await launchAnalysis();
    await app.network.setOnline(false);

    await pressButton('See plans');

    expect(await screen.findByRole('button', { name: /Subscribe/ })).toBeDisabled();
  });

  it('loads the plans again on Retry', async () => {
    const app = await launchAnalysis();
    jest.spyOn(app.services.billing, 'getPlans').mockRejectedValueOnce(new Error('Store failed'));
    await pressButton('See plans');

    await pressButton('Retry');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it("says that no plan is on sale with the production entry's billing", async () => {
    const app = await launchAnalysis();
    app.services.billing = unavailableBilling;

    await pressButton('See plans');

    expect(await screen.findByText('Plans aren’t on sale in this version')).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    await launchAnalysis();
    await pressButton('See plans');

    await pressButton('Restore purchases');

    expect(screen.getByText('No purchases found')).toBeOnTheScreen();
  });

  it('reports a failed restore', async () => {
    const app = await launchAnalysis();
    jest.spyOn(app.services.billing, 'restore').mockRejectedValue(new Error('Store failed'));
    await pressButton('See plans');

    await pressButton('Restore purchases');

    expect(screen.getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
  });
});

describe('PlanRows', () => {
  it('shows the plan that Restore purchases finds', async () => {
    const app = await launchAnalysis({ plan: 'lifetime' });
    await reinstallApp(app);
    await openTab('More');

    await pressButton('Restore purchases');

    expect(screen.getByRole('button', { name: /^Plan/ })).toHaveTextContent(/Lifetime/);
  });
});

describe('entitlement', () => {
  it('returns to the free quota when a weekly plan expires', async () => {
    await launchAnalysis({ plan: 'weekly' });

    jest.setSystemTime(new Date('2026-07-17T20:59:50Z'));
    await advanceTime(30_000);

    expect(screen.getByText('3 free analyses left today')).toBeOnTheScreen();
  });

  it('drops a stored plan that the app store no longer reports', async () => {
    const app = await launchAnalysis({ plan: 'lifetime' });
    app.services.billing = unavailableBilling;

    await restartOnAnalysisTab(app);

    expect(screen.getByText('3 free analyses left today')).toBeOnTheScreen();
  });

  it('keeps a stored plan while the app store is unreachable', async () => {
    const app = await launchAnalysis({ plan: 'lifetime' });
    jest.spyOn(app.services.billing, 'current').mockRejectedValue(new Error('Store failed'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await restartOnAnalysisTab(app);

    expect(screen.getByText('Unlimited')).toBeOnTheScreen();
  });
});
