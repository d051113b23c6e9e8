import { describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit } from '../../test/bar-builders.js';
import {
  buildListing,
  findQuoteRow,
  ingestStocks,
  loadCloses,
} from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { storeListings } from './listings.js';

const dependencies = await setUpTestDependencies();

function storeUsListings(listings, isSample = false) {
  return storeListings(dependencies, {
    market: 'US',
    listings: listings.map(buildListing),
    isSample,
  });
}

describe('storeListings', () => {
  it('creates no quote for a listing without a price', async () => {
    await storeUsListings([{}]);

    expect(await findQuoteRow(dependencies)).toBeUndefined();
  });

  it('keeps the symbol and price through a move between venues', async () => {
    await ingestStocks(dependencies, [{ exchange: 'NASDAQ', bars: buildBars([3]) }]);

    await storeUsListings([{ exchange: 'PINK' }]);

    expect(await findQuoteRow(dependencies)).toMatchObject({ exchange: 'PINK', price: 3 });
  });

  it.each([
    [' Acme Corp ', 'Acme Corp'],
    ['', 'TEST'],
    ['Acme\0 Corp', 'Acme Corp'],
  ])('stores the name %j as %j', async (name, expected) => {
    await ingestStocks(dependencies, [{ name }]);

    expect((await findQuoteRow(dependencies)).name).toBe(expected);
  });

  it('marks the quotes of a sample provider', async () => {
    await ingestStocks(dependencies);

    await storeUsListings([{}], true);

    expect((await findQuoteRow(dependencies)).isSample).toBe(true);
  });

  it('deletes the quote and history of a delisted stock', async () => {
    await ingestStocks(dependencies, [{}, { symbol: 'KEPT.US' }]);

    await storeUsListings([{ symbol: 'KEPT.US' }]);

    expect(await findQuoteRow(dependencies)).toBeUndefined();
    expect(await loadCloses(dependencies)).toEqual([]);
  });

  it("gives a reused symbol none of the delisted stock's splits", async () => {
    await ingestStocks(dependencies, [{ splits: [buildReverseSplit(10)] }, { symbol: 'KEPT.US' }]);
    await storeUsListings([{ symbol: 'KEPT.US' }]);

    await ingestStocks(dependencies, [{}, { symbol: 'KEPT.US' }]);

    expect((await findQuoteRow(dependencies)).splits).toEqual([]);
  });

  it.each([
    ['an empty', []],
    ['a truncated', [{ symbol: 'A.US' }]],
  ])('delists nothing for %s list', async (_description, listings) => {
    await ingestStocks(dependencies, [{}, { symbol: 'A.US' }, { symbol: 'B.US' }]);

    await storeUsListings(listings);

    expect(await findQuoteRow(dependencies)).toBeDefined();
  });

  it('leaves the listings of other markets', async () => {
    await ingestStocks(dependencies, [{}, { symbol: 'BA.LSE' }]);

    await storeUsListings([{}]);

    expect(await findQuoteRow(dependencies, 'BA.LSE')).toBeDefined();
  });
});
