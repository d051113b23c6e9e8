import { describe, expect, it } from 'vitest';

import { getSymbols, insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { searchRoute } from './routes.js';

const dependencies = await setUpTestDependencies();
const client = createTestClient([searchRoute], dependencies);

async function searchSymbols(query) {
  return getSymbols(await client.get('/search').query({ query }));
}

describe('GET /search', () => {
  it.each([
    ['brk.b', 'BRK-B.US'],
    ['$BRK-B', 'BRK-B.US'],
    ['ＢＲＫ', 'BRK-B.US'],
    ['＄ｂｒｋ．ｂ', 'BRK-B.US'],
    [' brk b ', 'BRK-B.US'],
    ['brkb', 'BRK-B.US'],
    ['BRK/B', 'BRK-B.US'],
    ['brk-b.us', 'BRK-B.US'],
    ['bt-a', 'BT.A.LSE'],
    ['0700', '700.HK'],
    ['700.hk', '0700.HK'],
    ['m&m', 'M&M.US'],
    ['true', 'TRUE.US'],
  ])('finds %s as the symbol %s', async (query, symbol) => {
    await insertQuotes(dependencies, [{ symbol }, { symbol: 'OTHER.US' }]);

    expect(await searchSymbols(query)).toEqual([symbol]);
  });

  it.each([
    ['north', 'Northwind Lithium Corp.'],
    ['LITHIUM', 'Northwind Lithium Corp.'],
    ['northwind l', 'Northwind Lithium Corp.'],
    ['lithium northwind', 'Northwind Lithium Corp.'],
    ['societe', 'Société Minière'],
    ['minière', 'Societe Miniere'],
    ['obriens', "O'Brien's Foods"],
    ['o’brien', "O'Brien's Foods"],
    ['cola', 'Arctic-Cola'],
    ['parcels.com', 'Parcels.com, Inc.'],
    ['q&r', 'Q&R Freight'],
    ['100%', '100% Juice'],
    ['4d', '4D Imaging'],
  ])('finds %s in the name %s', async (query, name) => {
    await insertQuotes(dependencies, [{ symbol: 'A.US', name }, { symbol: 'B.US' }]);

    expect(await searchSymbols(query)).toEqual(['A.US']);
  });

  it('requires every word of the query', async () => {
    await insertQuotes(dependencies, [{ name: 'Northwind Lithium' }]);

    expect(await searchSymbols('northwind gold')).toEqual([]);
  });

  it('ranks exact tickers, US first, before ticker prefixes and then names', async () => {
    await insertQuotes(dependencies, [
      { symbol: 'A.US', name: 'Gold Fields', dollarVolume: 4 },
      { symbol: 'GOLDX.US', dollarVolume: 3 },
      { symbol: 'GOLD.LSE', country: 'GB', dollarVolume: 2 },
      { symbol: 'GOLD.US', dollarVolume: 1 },
    ]);

    expect(await searchSymbols('gold')).toEqual(['GOLD.US', 'GOLD.LSE', 'GOLDX.US', 'A.US']);
  });

  it('ranks equal matches by dollar volume', async () => {
    await insertQuotes(dependencies, [
      { symbol: 'AA.US', dollarVolume: null },
      { symbol: 'AB.US', dollarVolume: 1 },
      { symbol: 'AC.US', dollarVolume: 2 },
    ]);

    expect(await searchSymbols('a')).toEqual(['AC.US', 'AB.US', 'AA.US']);
  });

  it('finds a stock that no longer trades', async () => {
    await insertQuotes(dependencies, [{ symbol: 'A.US', isStale: true, lastTradeDate: null }]);

    expect(await searchSymbols('a')).toEqual(['A.US']);
  });

  it.each(['%', '_', '％', 'T%', 'T_ST', 'example%', '\\', '$', '0', '.*', '!a', "' or 1=1 --"])(
    'treats %s as text',
    async (query) => {
      await insertQuotes(dependencies, [{ symbol: 'TEST.US' }]);

      expect(await searchSymbols(query)).toEqual([]);
    },
  );

  it.each([
    ['blank text', '  '],
    ['a NUL character', 'a\0b'],
    ['101 characters', 'a'.repeat(101)],
  ])('refuses %s', async (_description, query) => {
    const response = await client.get('/search').query({ query });

    expect(response.status).toBe(400);
  });
});
