import { screen } from '@testing-library/react-native';

import { buildAnalysis } from '../../../test/buildAnalysis';
import { openTab, pressButton } from '../../../test/interactions';
import { analyseScreenshot, getSentForms, launchAnalysis } from '../../../test/launchAnalysis';

async function openFailedAnalysis() {
  const app = await launchAnalysis({ analyses: [buildAnalysis({ status: 'failed' })] });
  await pressButton(/Chart analysis/);
  return app;
}

describe('Acceptance check 7: Failed analysis', () => {
  it('offers Retry after a timeout', async () => {
    const app = await launchAnalysis();
    app.server.setTimeoutError('/analyses');

    await analyseScreenshot();

    expect(screen.getByText('The analysis took too long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('leaves the counter unchanged after a timeout', async () => {
    const app = await launchAnalysis();
    app.server.setTimeoutError('/analyses');

    await analyseScreenshot();
    await pressButton('Back');

    expect(screen.getByText('3 free analyses left today')).toBeOnTheScreen();
  });

  it.each([
    [422, 'not_a_chart', "This doesn't look like a price chart"],
    [413, 'payload_too_large', 'The image couldn’t be read'],
    [429, 'capacity_exceeded', 'Today’s capacity is used up'],
    [429, 'rate_limited', 'Too many analyses right now'],
    [502, 'provider_refused', 'The AI model declined this image'],
    [502, 'provider_error', 'The analysis failed'],
    [504, 'provider_timeout', 'The analysis took too long'],
  ])('explains %i %s', async (status, code, expectedTitle) => {
    const app = await launchAnalysis();
    app.server.setError('/analyses', status, code);

    await analyseScreenshot();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('fails on a malformed response', async () => {
    const app = await launchAnalysis();
    app.server.setResponse('/analyses', { trend: 'uptrend' });

    await analyseScreenshot();

    expect(screen.getByText('The analysis failed')).toBeOnTheScreen();
  });

  it('counts a successful retry', async () => {
    await openFailedAnalysis();

    await pressButton('Retry');
    await pressButton('Back');

    expect(screen.getByText('2 free analyses left today')).toBeOnTheScreen();
  });

  it('disables Retry while offline', async () => {
    const app = await openFailedAnalysis();

    await app.network.setOnline(false);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });

  it('ends the progress state on Cancel', async () => {
    const app = await launchAnalysis();
    app.server.removeHandler('/analyses');
    await analyseScreenshot();

    await pressButton('Cancel');

    expect(screen.getByText('Analysis cancelled')).toBeOnTheScreen();
  });

  it('fails an analysis that is still pending at launch', async () => {
    await launchAnalysis({ analyses: [buildAnalysis({ status: 'pending' })] });

    expect(screen.getByText('The analysis was interrupted')).toBeOnTheScreen();
  });

  it('retries from the new documents directory after an update', async () => {
    const app = await launchAnalysis();
    app.server.setTimeoutError('/analyses');
    await analyseScreenshot();
    app.services.imageStore.directoryUri = 'file:///moved';
    await app.restart();

    await openTab('Analysis');
    await pressButton(/Chart analysis/);
    await pressButton('Retry');

    expect(getSentForms(app)[1].image).toMatch(/^file:\/\/\/moved\/[\w-]+\.jpg$/);
  });
});
