import { describe, expect, it } from 'vitest';

import { loadLatestSessionDates } from '../../src/ingestion/load-status.js';
import { loadDailyBars } from '../../src/ingestion/stock-history.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { SampleMarketProvider } from './sample-market-provider.js';
import { createSampleRefresher } from './sample-refresher.js';

const dependencies = await setUpTestDependencies();
const { clock, database } = dependencies;
const provider = new SampleMarketProvider(clock, 4);
const [{ symbol }] = await provider.fetchListings('US');

async function refreshAtTimes(times) {
  const refreshMarket = createSampleRefresher(provider);
  for (const time of times) {
    clock.setTime(time);
    await refreshMarket(dependencies);
  }
}

describe('createSampleRefresher', () => {
  it('loads a session that has closed since the previous refresh', async () => {
    await refreshAtTimes(['2026-07-13T15:29:00Z', '2026-07-13T15:30:00Z']);

    expect(Object.fromEntries(await loadLatestSessionDates(database))).toMatchObject({
      LSE: '2026-07-13',
      NASDAQ: '2026-07-10',
    });
  });

  it('fills in the sessions of the days without a refresh', async () => {
    await refreshAtTimes(['2026-07-10T15:00:00Z', '2026-07-15T15:00:00Z']);

    const dates = (await loadDailyBars(database, symbol)).map(({ date }) => date);

    expect(dates.slice(-4)).toEqual(['2026-07-10', '2026-07-13', '2026-07-14', '2026-07-15']);
  });
});
