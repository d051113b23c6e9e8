import { act } from '@testing-library/react-native';

import { buildAlert } from '../../test/buildAlert';
import { buildQuote } from '../../test/buildQuote';
import { advanceTime, pressButton } from '../../test/interactions';
import { getRowTitles, launchWatchlists } from '../../test/launchWatchlists';
import { alertStore, listAlerts } from './alertStore';
import { drawingStore } from './drawingStore';

describe('A renamed symbol', () => {
  beforeEach(async () => {
    const app = await launchWatchlists({ Swing: ['OLD.US'] });
    await act(async () => {
      alertStore.put(buildAlert({ symbol: 'OLD.US', enabled: false }));
      drawingStore.put({ symbol: 'OLD.US', drawings: [], sessionDate: '2026-07-09' });
    });
    app.server.setResponse('/quotes', ({ symbols }) => ({
      items: [buildQuote({ symbol: 'NEW.US' })],
      unknownSymbols: [],
      renamedSymbols: symbols === 'OLD.US' ? [{ oldSymbol: 'OLD.US', newSymbol: 'NEW.US' }] : [],
    }));
    await pressButton(/^Swing/);
    await advanceTime(100);
  });

  it('replaces the old one in its watchlist row', () => {
    expect(getRowTitles(/volume/)).toEqual(['NEW']);
  });

  it('replaces the old one in its alerts', () => {
    expect(listAlerts()).toMatchObject([{ symbol: 'NEW.US' }]);
  });

  it('replaces the old one in its drawings', () => {
    expect(Object.keys(drawingStore.getState())).toEqual(['NEW.US']);
  });
});
