import { describe, expect, it } from 'vitest';

import { getSymbols, insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { screenerRoute, screenerSymbolsRoute } from './routes.js';

const dependencies = await setUpTestDependencies();
const client = createTestClient([screenerRoute, screenerSymbolsRoute], dependencies);

function postScreener(body) {
  return client.post('/screener').send(body);
}

function insertIdenticalQuotes(length) {
  const rows = Array.from({ length }, (_, index) => ({ symbol: `S${index}.US` }));
  return insertQuotes(dependencies, rows.toReversed());
}

describe('POST /screener', () => {
  it('sorts by change, with unknown changes last', async () => {
    await insertQuotes(dependencies, [
      { symbol: 'A.US', changePct: null },
      { symbol: 'B.US', changePct: -3 },
      { symbol: 'C.US', changePct: 4 },
    ]);

    expect(getSymbols(await postScreener({}))).toEqual(['C.US', 'B.US', 'A.US']);
  });

  it.each([
    ['relativeVolume', 'relativeVolume'],
    ['dollarVolume', 'dollarVolume'],
    ['price', 'priceUsd'],
    ['marketCap', 'marketCap'],
  ])('with sort %s puts the largest %s first and null last', async (sort, column) => {
    await insertQuotes(dependencies, [
      { symbol: 'A.US', [column]: null },
      { symbol: 'B.US', [column]: 1 },
      { symbol: 'C.US', [column]: 2 },
    ]);

    expect(getSymbols(await postScreener({ sort }))).toEqual(['C.US', 'B.US', 'A.US']);
  });

  it('pages ties in symbol order', async () => {
    await insertIdenticalQuotes(5);

    expect(getSymbols(await postScreener({ limit: 2, offset: 1 }))).toEqual(['S1.US', 'S2.US']);
  });

  it.each([
    [0, 50],
    [50, 10],
    [100, 0],
  ])('at offset %i returns %i of 60 stocks with the full count', async (offset, itemCount) => {
    await insertIdenticalQuotes(60);

    const { body } = await postScreener({ offset });

    expect([body.items.length, body.totalCount]).toEqual([itemCount, 60]);
  });

  it('names both values of an inverted range', async () => {
    const { body } = await postScreener({ minPrice: 5, maxPrice: 2 });

    expect(body.error).toEqual({
      code: 'invalid_request',
      message: 'minPrice (5) must not exceed maxPrice (2)',
    });
  });

  it.each([
    ['a negative price', { minPrice: -1 }],
    ['a price as a string', { maxPrice: '5' }],
    ['a volume beyond the safe integers', { minVolume: 1e30 }],
    ['an inverted change range', { minChangePct: 0, maxChangePct: -1 }],
    ['an inverted gap range', { minGapPct: 5, maxGapPct: 0 }],
    ['an inverted RSI range', { minRsi: 70, maxRsi: 30 }],
    ['an RSI above 100', { minRsi: 101 }],
    ['an unknown cap tier', { capTiers: ['large'] }],
    ['an unknown sort', { sort: 'symbol; select 1' }],
    ['a NUL character', { sectors: ['Energy\0'] }],
    ['301 industries', { industries: Array(301).fill('Gold') }],
    ['limit 0', { limit: 0 }],
    ['limit 201', { limit: 201 }],
    ['a negative offset', { offset: -1 }],
    ['an oversized offset', { offset: 1e15 }],
  ])('refuses %s', async (_description, body) => {
    const response = await postScreener(body);

    expect(response.status).toBe(400);
  });
});

describe('POST /screener/symbols', () => {
  it('applies the filter', async () => {
    await insertQuotes(dependencies, [
      { symbol: 'A.US', price: 1 },
      { symbol: 'B.US', price: 2 },
    ]);

    const { body } = await client.post('/screener/symbols').send({ maxPrice: 1 });

    expect(body).toEqual({ symbols: ['A.US'] });
  });

  it('lists 2,000 matches', async () => {
    await insertIdenticalQuotes(2000);

    const { body } = await client.post('/screener/symbols').send({});

    expect(body.symbols).toHaveLength(2000);
  });

  it('returns null for 2,001 matches', async () => {
    await insertIdenticalQuotes(2001);

    const { body } = await client.post('/screener/symbols').send({});

    expect(body.symbols).toBeNull();
  });
});
