import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars, repeatValue } from '../../test/bar-builders.js';
import { findQuoteRow, ingestStocks, TEST_SYMBOL } from '../../test/market-ingestion.js';
import { insertMentionCounts } from '../../test/mention-builders.js';
import { insertNewsItems } from '../../test/news-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { mentionCounts } from '../mentions/tables.js';
import { feedCursors } from '../news/tables.js';
import { refreshNewsAndMentionFlags } from './refresh-flags.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

async function refreshFlagCodes() {
  await refreshNewsAndMentionFlags(dependencies);
  return (await findQuoteRow(dependencies)).riskFlags;
}

describe('spikeWithoutNews', () => {
  beforeEach(async () => {
    const bars = buildBars([...repeatValue(2, 30), { close: 4, volume: 500_000 }]);
    await ingestStocks(dependencies, [{ bars }]);
    await database.insert(feedCursors).values({
      kind: 'marketNews',
      name: '',
      coveredSince: new Date('2026-06-01T00:00:00Z'),
      fetchedAt: clock.now(),
    });
  });

  it('is raised once the news feed is current', async () => {
    expect(await refreshFlagCodes()).toEqual(['spikeWithoutNews']);
  });

  it('is cleared by an article', async () => {
    await refreshFlagCodes();

    await insertNewsItems(dependencies, [{ id: 'article', symbols: [TEST_SYMBOL] }]);

    expect(await refreshFlagCodes()).toEqual([]);
  });

  it('is cleared when the news feed falls behind', async () => {
    await refreshFlagCodes();

    clock.setTime('2026-07-11T21:00:00Z');

    expect(await refreshFlagCodes()).toEqual([]);
  });
});

describe('mentionSpike', () => {
  beforeEach(async () => {
    await ingestStocks(dependencies);
    await insertMentionCounts(dependencies, [{ symbol: TEST_SYMBOL, mentions: 30, change24h: 25 }]);
  });

  it('is raised by new mentions', async () => {
    expect(await refreshFlagCodes()).toEqual(['mentionSpike']);
  });

  it('stays through a price update', async () => {
    await refreshFlagCodes();

    await ingestStocks(dependencies, [{ bars: buildBars([2, 2.5]) }]);

    expect((await findQuoteRow(dependencies)).riskFlags).toEqual(['mentionSpike']);
  });

  it('is cleared when the stock is no longer mentioned', async () => {
    await refreshFlagCodes();

    await database.delete(mentionCounts);

    expect(await refreshFlagCodes()).toEqual([]);
  });
});
