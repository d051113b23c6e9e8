import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAnalysis } from '../../../test/buildAnalysis';
import { advanceTime, openTab, pressButton } from '../../../test/interactions';
import { analyseScreenshot, getSentForms, launchAnalysis } from '../../../test/launchAnalysis';

/** Both presses reach the handler of the same render. */
async function doublePressButton(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

describe('Acceptance check 5: Free limit', () => {
  it('opens the Paywall after 3 done analyses', async () => {
    await launchAnalysis();
    for (let doneCount = 0; doneCount < 3; doneCount += 1) {
      await analyseScreenshot();
      await pressButton('Back');
    }

    await pressButton('Analyse');

    expect(screen.getByText(/You’ve used today’s 3 free analyses/)).toBeOnTheScreen();
  });

  it('opens the Paywall instead of uploading a picked image', async () => {
    const app = await launchAnalysis({ usedCount: 3 });

    await analyseScreenshot();

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
    expect(getSentForms(app)).toEqual([]);
  });

  it('opens the Paywall instead of retrying', async () => {
    await launchAnalysis({ usedCount: 3, analyses: [buildAnalysis({ status: 'failed' })] });

    await pressButton(/Chart analysis/);
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  it.each(['weekly', 'lifetime'])('does not apply to the %s plan', async (plan) => {
    await launchAnalysis({ usedCount: 3, plan });

    await analyseScreenshot();

    expect(screen.getByText('Uptrend')).toBeOnTheScreen();
  });

  it('resets at local midnight while the screen is open', async () => {
    await launchAnalysis({ usedCount: 3 });

    jest.setSystemTime(new Date('2026-07-10T23:59:50Z'));
    await advanceTime(30_000);

    expect(screen.getByText('3 free analyses left today')).toBeOnTheScreen();
  });

  it('keeps counting a deleted analysis after a restart', async () => {
    const app = await launchAnalysis();
    await analyseScreenshot();
    await pressButton('Delete');

    await app.restart();
    await openTab('Analysis');

    expect(screen.getByText('2 free analyses left today')).toBeOnTheScreen();
  });
});

describe('concurrent analyses', () => {
  it('sends one request for a double tap on Analyse', async () => {
    const app = await launchAnalysis();
    await pressButton(/Pick screenshot/);

    await doublePressButton('Analyse');

    expect(getSentForms(app)).toHaveLength(1);
  });

  it('sends one request for a double tap on Retry', async () => {
    const app = await launchAnalysis({ analyses: [buildAnalysis({ status: 'failed' })] });
    await pressButton(/Chart analysis/);

    await doublePressButton('Retry');

    expect(getSentForms(app)).toHaveLength(1);
  });

  it('refuses a retry while the last free analysis is pending', async () => {
    const analyses = [buildAnalysis({ status: 'failed', ticker: 'ABC' })];
    const app = await launchAnalysis({ usedCount: 2, analyses });
    app.server.removeHandler('/analyses');
    await analyseScreenshot();
    await pressButton('Back');

    await pressButton(/ABC analysis/);
    await pressButton('Retry');

    expect(screen.getByText(/remaining free analyses are in progress/)).toBeOnTheScreen();
    expect(getSentForms(app)).toHaveLength(1);
  });
});
