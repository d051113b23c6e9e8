import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildAnalysis } from '../../../test/buildAnalysis';
import { pressButton } from '../../../test/interactions';
import { analyseScreenshot, launchAnalysis } from '../../../test/launchAnalysis';
import { analysisStore } from '../../stores/analysisStore';

async function openHistory(analyses) {
  const app = await launchAnalysis({ analyses });
  await pressButton('History');
  return app;
}

describe('Analysis History', () => {
  it('groups the entries by date, newest first', async () => {
    await openHistory([
      buildAnalysis({ id: 'a', ticker: 'AAA', createdAt: '2026-07-08T10:00:00Z' }),
      buildAnalysis({ id: 'b', ticker: 'BBB', createdAt: '2026-07-10T09:00:00Z' }),
      buildAnalysis({ id: 'c', ticker: 'CCC', createdAt: '2026-07-10T15:00:00Z' }),
    ]);

    const texts = screen
      .getAllByText(/^(Today|8 Jul|\w+ analysis)$/)
      .map(({ props }) => props.children);

    expect(texts).toEqual(['Today', 'CCC analysis', 'BBB analysis', '8 Jul', 'AAA analysis']);
  });

  it('shows the trend and confidence of an entry', async () => {
    await openHistory([buildAnalysis({ trend: 'downtrend', confidence: 41 })]);

    expect(screen.getByRole('button', { name: /Downtrend/ })).toHaveTextContent(/Confidence 41%/);
  });

  it('loads a thumbnail from the current documents directory', async () => {
    const app = await launchAnalysis({ analyses: [buildAnalysis({ id: 'a' })] });
    app.services.imageStore.directoryUri = 'file:///moved';

    await pressButton('History');

    expect(screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri).toBe('file:///moved/a.jpg');
  });

  it('deletes an entry together with its image', async () => {
    const app = await openHistory([
      buildAnalysis({ id: 'a', ticker: 'AAA' }),
      buildAnalysis({ id: 'b' }),
    ]);

    await pressButton(/^Delete AAA analysis/);

    expect(screen.queryByText('AAA analysis')).toBeNull();
    expect([...app.services.imageStore.fileNames]).toEqual(['b.jpg']);
  });

  it('keeps an entry when the deletion is not confirmed', async () => {
    const app = await openHistory([buildAnalysis({ ticker: 'AAA' })]);
    app.services.requestConfirmation.mockResolvedValue(false);

    await pressButton(/^Delete AAA analysis/);

    expect(screen.getByText('AAA analysis')).toBeOnTheScreen();
  });

  it('stays empty after a pending analysis is deleted', async () => {
    const app = await launchAnalysis();
    app.server.removeHandler('/analyses');
    await analyseScreenshot();

    await pressButton('Delete');
    await pressButton('History');

    expect(screen.getByText('No analyses yet')).toBeOnTheScreen();
  });

  it('loads 500 analyses from storage values of under 10 KB each', async () => {
    await openHistory(
      Array.from({ length: 500 }, (_, index) => buildAnalysis({ id: `id-${index}` })),
    );

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(Object.keys(analysisStore.getState())).toHaveLength(500);
    expect(Math.max(...entries.map(([, text]) => text.length))).toBeLessThan(10_000);
  });
});
