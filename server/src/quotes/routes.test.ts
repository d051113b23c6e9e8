import { describe, expect, it } from 'vitest';

import { getSymbols, insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { storeHolidays } from '../exchanges/holiday-queries.js';
import { symbolRenames } from '../ingestion/tables.js';
import { quotesRoute } from './routes.js';
import { quoteSchema } from './schemas.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

function getQuotes(symbols) {
  return createTestClient([quotesRoute], dependencies).get('/quotes').query({ symbols });
}

describe('GET /quotes', () => {
  it('returns exactly the documented fields', async () => {
    await insertQuotes(dependencies, [{ symbol: 'A.US' }]);

    const { body } = await getQuotes('A.US');

    expect(quoteSchema.strict().safeParse(body.items[0]).error).toBeUndefined();
  });

  it.each([
    { volume: 6_200_000_000 },
    { price: 0.000_412_345_678_912_3 },
    { high52: null, low52: null },
    { splits: [{ date: '2026-07-01', newShares: 1, oldShares: 100 }] },
    { sessionDate: '2026-05-01', lastTradeDate: '2026-05-01', isStale: true },
  ])('returns %j as stored', async (fields) => {
    await insertQuotes(dependencies, [{ symbol: 'A.US', ...fields }]);

    const { body } = await getQuotes('A.US');

    expect(body.items).toMatchObject([fields]);
  });

  it('returns each stock once, in request order', async () => {
    await insertQuotes(dependencies, [{ symbol: 'A.US' }, { symbol: 'B.US' }]);

    expect(getSymbols(await getQuotes('B.US, a.us,B.US'))).toEqual(['B.US', 'A.US']);
  });

  it('ignores case, spaces and a trailing comma in the list', async () => {
    await insertQuotes(dependencies, [{ symbol: 'A.US' }, { symbol: 'B.US' }]);

    expect(getSymbols(await getQuotes('a.us, B.US,'))).toEqual(['A.US', 'B.US']);
  });

  it.each(['NA', 'NAN', 'TRUE', 'NULL', 'M&M', 'A"{B}'])('treats %s as text', async (ticker) => {
    await insertQuotes(dependencies, [{ symbol: `${ticker}.US` }]);

    const { body } = await getQuotes(`${ticker}.US`);

    expect(body.items).toMatchObject([{ ticker }]);
  });

  it('separates equal tickers of different markets', async () => {
    await insertQuotes(dependencies, [
      { symbol: 'BA.LSE', exchange: 'LSE' },
      { symbol: 'BA.US', exchange: 'NYSE' },
    ]);

    const { body } = await getQuotes('BA.LSE,BA.US');

    expect(body.items).toMatchObject([{ exchange: 'LSE' }, { exchange: 'NYSE' }]);
  });

  it('reports a delisted symbol and returns the others', async () => {
    await insertQuotes(dependencies, [{ symbol: 'A.US' }]);

    const { body } = await getQuotes('DELISTED.US,A.US');

    expect(body).toMatchObject({ items: [{ symbol: 'A.US' }], unknownSymbols: ['DELISTED.US'] });
  });

  it.each([
    [0, 400],
    [100, 200],
    [101, 400],
  ])('responds to %i symbols with %i', async (length, status) => {
    const symbols = Array.from({ length }, (_, index) => `S${index}.US`);

    const response = await getQuotes(symbols.join(','));

    expect(response.status).toBe(status);
  });
});

describe('a renamed symbol', () => {
  const rename = { oldSymbol: 'OLD.US', newSymbol: 'NEW.US' };

  async function getOldSymbol({ storedSymbols }) {
    await database.insert(symbolRenames).values({ ...rename, date: '2026-07-01' });
    await insertQuotes(
      dependencies,
      storedSymbols.map((symbol) => ({ symbol })),
    );
    return (await getQuotes('OLD.US')).body;
  }

  it('returns the stock under its new symbol', async () => {
    expect(await getOldSymbol({ storedSymbols: ['NEW.US'] })).toMatchObject({
      items: [{ symbol: 'NEW.US' }],
      unknownSymbols: [],
      renamedSymbols: [rename],
    });
  });

  it('returns the stock that has reused it', async () => {
    expect(await getOldSymbol({ storedSymbols: ['NEW.US', 'OLD.US'] })).toMatchObject({
      items: [{ symbol: 'OLD.US' }],
      renamedSymbols: [],
    });
  });

  it('is unknown once the new symbol is delisted', async () => {
    expect(await getOldSymbol({ storedSymbols: ['OTHER.US'] })).toEqual({
      items: [],
      unknownSymbols: ['OLD.US'],
      renamedSymbols: [],
    });
  });
});

describe('isMarketOpen', () => {
  it.each([
    ['A.US', '2026-01-15T13:45Z', false],
    ['A.US', '2026-07-15T13:45Z', true],
    ['A.US', '2026-11-26T15:00Z', false],
    ['A.US', '2026-11-27T18:45Z', false],
    ['A.US', '2026-07-15T08:00Z', false],
    ['A.PA', '2026-07-15T08:00Z', true],
  ])('of %s at %s is %s', async (symbol, time, isMarketOpen) => {
    await insertQuotes(dependencies, [{ symbol }]);
    await storeHolidays(database, 'US', [
      { date: '2026-11-26', earlyCloseTime: null },
      { date: '2026-11-27', earlyCloseTime: '13:00' },
    ]);
    clock.setTime(time);

    const { body } = await getQuotes(symbol);

    expect(body.items).toMatchObject([{ isMarketOpen }]);
  });
});
