import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { openTab, pressButton, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/TestApp';
import { clearStores } from '../../stores/persistedStores';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

async function launchFreshInstall(languageTag = 'en-US') {
  getLocales.mockReturnValue([{ languageTag }]);
  const app = await TestApp.create();
  await clearStores();
  await app.launch();
  return app;
}

async function advanceToRiskNotice(profileOption = /^Day trading/) {
  await pressButton('Next');
  await pressControl('radio', profileOption);
  await pressButton('Next');
}

async function completeOnboarding(profileOption) {
  await advanceToRiskNotice(profileOption);
  await pressControl('checkbox', 'I understand and accept these risks');
  await pressButton('Continue');
}

describe('Acceptance check 1: Risk notice', () => {
  it('keeps Continue disabled until the notice is accepted', async () => {
    await launchFreshInstall();
    await advanceToRiskNotice();

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('leads to Movers once it is accepted', async () => {
    await launchFreshInstall();

    await completeOnboarding();

    expect(screen.getByRole('heading', { name: 'Movers' })).toBeVisible();
  });

  it('stays accepted after a restart', async () => {
    const app = await launchFreshInstall();
    await completeOnboarding();

    await app.restart();

    expect(screen.getByRole('heading', { name: 'Movers' })).toBeVisible();
  });

  it('cannot be skipped by a restart', async () => {
    const app = await launchFreshInstall();
    await advanceToRiskNotice();

    await app.restart();

    expect(screen.getByText('Small stocks, up close')).toBeVisible();
  });
});

describe('Onboarding', () => {
  it.each([
    ['ja-JP', '日本語'],
    ['zh-HK', '繁體中文'],
    ['de-DE', 'English'],
  ])('preselects the language for a %s device', async (languageTag, expectedName) => {
    await launchFreshInstall(languageTag);

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });

  it('applies the language at once', async () => {
    await launchFreshInstall();

    await pressControl('radio', '简体中文');

    expect(screen.getByRole('button', { name: '下一步' })).toBeVisible();
  });

  it.each([
    ['Light', '#0f1723'],
    ['Dark', '#f0f3f8'],
  ])('applies the %s theme at once', async (themeName, expectedColor) => {
    await launchFreshInstall();

    await pressControl('radio', themeName);

    expect(screen.getByText('PennyLoupe')).toHaveStyle({ color: expectedColor });
  });

  it.each([
    [/^Day trading/, 5],
    [/^Swing trading/, 10],
    [/^Long-term/, 20],
  ])('caps Movers for %s at $%d', async (styleOption, expectedMaxPrice) => {
    const app = await launchFreshInstall();

    await completeOnboarding(styleOption);

    expect(app.server.getRequests('/movers')).toMatchObject([{ maxPrice: expectedMaxPrice }]);
  });

  it('lists the scans of the chosen style first', async () => {
    await launchFreshInstall();
    await completeOnboarding(/^Long-term/);

    await openTab('Screener');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Liquid small caps/);
  });

  it.each([
    [/^New to trading/, 1],
    [/^Experienced/, 0],
  ])('shows %s %d explanations on Movers', async (experienceOption, expectedCount) => {
    await launchFreshInstall();

    await completeOnboarding(experienceOption);

    expect(screen.queryAllByText(/^The biggest rises/)).toHaveLength(expectedCount);
  });
});
