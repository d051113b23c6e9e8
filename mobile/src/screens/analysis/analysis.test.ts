import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { buildAnalysisResult, SECTION_TITLE_BY_KEY } from '../../../test/buildAnalysis';
import { advanceTime, pressButton, typeText } from '../../../test/interactions';
import { analyseScreenshot, getSentForms, launchAnalysis } from '../../../test/launchAnalysis';

jest.mock('expo-linking');

describe('Acceptance check 6: Analysis result', () => {
  it('shows 8 sections, the confidence and the trend', async () => {
    await launchAnalysis();

    await analyseScreenshot();

    for (const name of Object.values(SECTION_TITLE_BY_KEY)) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
    expect(screen.getByText('72%')).toBeOnTheScreen();
    expect(screen.getByText('Uptrend')).toBeOnTheScreen();
  });

  it('leaves 2 free analyses', async () => {
    await launchAnalysis();

    await analyseScreenshot();
    await pressButton('Back');

    expect(screen.getByText('2 free analyses left today')).toBeOnTheScreen();
  });
});

describe('AI Analysis', () => {
  it('uploads the saved image with the ticker', async () => {
    const app = await launchAnalysis();
    await typeText('Ticker (optional)', ' sndl ');

    await analyseScreenshot();

    const [fileName] = app.services.imageStore.fileNames;
    expect(getSentForms(app)).toEqual([
      { image: `file:///documents/${fileName}`, ticker: 'SNDL', language: 'en' },
    ]);
  });

  it('requests the result in the language of the interface', async () => {
    const app = await launchAnalysis({ settings: { language: 'ja' } });

    await pressButton(/スクリーンショットを選択/);
    await pressButton('分析する');

    expect(getSentForms(app)).toEqual([{ image: expect.any(String), language: 'ja' }]);
  });

  it('disables Analyse until an image is picked', async () => {
    const app = await launchAnalysis();
    app.services.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await pressButton(/Pick screenshot/);

    expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();
  });

  it('disables Analyse while offline', async () => {
    const app = await launchAnalysis();
    await pressButton(/Pick screenshot/);

    await app.network.setOnline(false);

    expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();
    expect(screen.getByText('Reconnect to analyse a chart.')).toBeOnTheScreen();
  });

  it('links to the system settings when photo access is denied', async () => {
    const app = await launchAnalysis();
    app.services.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton(/Pick screenshot/);
    await pressButton('Open Settings');

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });

  it('says where the image goes before the first upload only', async () => {
    const app = await launchAnalysis();

    await analyseScreenshot();
    await pressButton('Back');
    await analyseScreenshot();

    expect(app.services.requestConfirmation.mock.calls).toEqual([
      [expect.objectContaining({ message: expect.stringContaining('model provider') })],
    ]);
  });

  it('uploads nothing when the user declines', async () => {
    const app = await launchAnalysis();
    app.services.requestConfirmation.mockResolvedValue(false);

    await analyseScreenshot();

    expect(getSentForms(app)).toEqual([]);
  });

  it('reports an image that cannot be decoded', async () => {
    const app = await launchAnalysis();
    app.services.resizeImage.mockRejectedValue(new Error('Decoding failed'));

    await analyseScreenshot();

    expect(screen.getByText(/Couldn’t use this image/)).toBeOnTheScreen();
  });

  it('finishes after the user leaves the progress screen', async () => {
    const app = await launchAnalysis();
    let sendResponse;
    app.server.setResponse('/analyses', () => new Promise((resolve) => (sendResponse = resolve)));
    await analyseScreenshot();
    await pressButton('Back');

    sendResponse(buildAnalysisResult({ trend: 'sideways' }));
    await advanceTime(0);

    expect(screen.getByRole('button', { name: /Sideways/ })).toBeOnTheScreen();
  });
});
