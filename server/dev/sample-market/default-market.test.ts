import { beforeAll, describe, expect, it } from 'vitest';

import { moversRoute } from '../../src/movers/routes.js';
import { moverKindSchema } from '../../src/movers/schemas.js';
import { quotes } from '../../src/quotes/tables.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { devConfigSchema } from '../config.js';
import { refreshSampleNews } from '../news/refresh-sample-news.js';
import { SampleMarketProvider } from './sample-market-provider.js';
import { createSampleRefresher } from './sample-refresher.js';

const dependencies = await setUpTestDependencies({ resetsBeforeEachTest: false });
const { clock, database } = dependencies;
const { SAMPLE_SYMBOL_COUNT } = devConfigSchema.parse({});
const refreshMarket = createSampleRefresher(new SampleMarketProvider(clock, SAMPLE_SYMBOL_COUNT));

async function requestUsMovers(kind) {
  const { body } = await createTestClient([moversRoute], dependencies)
    .get('/movers')
    .query({ kind, country: 'US', maxPrice: 5, minDollarVolume: 10_000 });
  return body.items;
}

describe.each([
  ['before the open', '2027-03-01T14:00:00Z', '2027-02-26T21:00:00Z'],
  ['one minute after the open', '2027-03-01T14:31:00Z', '2027-03-01T14:31:00Z'],
])('the default sample market %s', (_situation, time, expectedQuotedAt) => {
  let quoteRows;

  beforeAll(async () => {
    clock.setTime(time);
    await refreshMarket(dependencies);
    await refreshSampleNews(dependencies);
    quoteRows = await database.select().from(quotes);
  });

  it.each(moverKindSchema.options)('has at least 15 US stocks under $5 in %s', async (kind) => {
    expect((await requestUsMovers(kind)).length).toBeGreaterThanOrEqual(15);
  });

  it('has current quotes', () => {
    const { quotedAt } = quoteRows.find(({ exchange }) => exchange === 'NASDAQ');

    expect(quotedAt).toEqual(new Date(expectedQuotedAt));
  });

  it.each([
    ['a sub-penny price', (row) => row.exchange === 'PINK' && row.price < 0.01],
    ['a reverse split', (row) => row.splits.length > 0],
    ['a stale quote', (row) => row.isStale],
    ['no market cap', (row) => row.country === 'US' && row.marketCap === null],
    ['no sector', (row) => row.sector === null],
    ['no RSI', (row) => row.rsi14 === null],
    ['no FX rate', (row) => row.priceUsd === null],
  ])('has a stock with %s', (_property, hasProperty) => {
    expect(quoteRows.some(hasProperty)).toBe(true);
  });
});
