import { describe, expect, it } from 'vitest';

import { insertMentionCounts } from '../../test/mention-builders.js';
import { getSymbols, insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { moversRoute } from './routes.js';
import { moverKindSchema } from './schemas.js';

const dependencies = await setUpTestDependencies();
const client = createTestClient([moversRoute], dependencies);

function getMovers(query) {
  return client.get('/movers').query(query);
}

/** Inserts A.US, B.US and so on, in the order of `rows`. */
function insertLetteredQuotes(rows) {
  return insertQuotes(
    dependencies,
    rows.map((fields, index) => ({ symbol: `${'ABCDE'[index]}.US`, ...fields })),
  );
}

describe('GET /movers', () => {
  it.each([
    ['gainers', 'changePct', [4, 300], [0, -3, null]],
    ['losers', 'changePct', [-3, -10], [0, 4, null]],
    ['volatile', 'dayRangePct', [5, 40], [0, null]],
    ['volumeSurge', 'relativeVolume', [3, 40], [2.99, null]],
    ['mostActive', 'volume', [1, 6_200_000_000], [0]],
    ['overbought', 'rsi14', [70, 95], [69.99, null]],
  ])('%s ranks %s %j in reverse and omits %j', async (kind, column, included, excluded) => {
    await insertLetteredQuotes([...included, ...excluded].map((value) => ({ [column]: value })));

    expect(getSymbols(await getMovers({ kind }))).toEqual(['B.US', 'A.US']);
  });

  it.each([
    ['newHighs', 'isNewHigh', 1],
    ['newLows', 'isNewLow', -1],
  ])('%s ranks the stocks with %s by the size of their change', async (kind, column, sign) => {
    await insertLetteredQuotes([
      { [column]: true, changePct: sign * 5 },
      { [column]: true, changePct: sign * 10 },
      { [column]: false, changePct: sign * 20 },
    ]);

    expect(getSymbols(await getMovers({ kind }))).toEqual(['B.US', 'A.US']);
  });

  it.each(moverKindSchema.options)('%s omits stale stocks and unverified gaps', async (kind) => {
    const mover = {
      changePct: kind === 'losers' ? -80 : 80,
      dayRangePct: 50,
      relativeVolume: 5,
      rsi14: 90,
      isNewHigh: true,
      isNewLow: true,
    };
    await insertLetteredQuotes([
      mover,
      { ...mover, isStale: true },
      { ...mover, hasUnverifiedGap: true },
    ]);
    await insertMentionCounts(
      dependencies,
      ['A.US', 'B.US', 'C.US'].map((symbol) => ({ symbol, mentions: 1 })),
    );

    expect(getSymbols(await getMovers({ kind }))).toEqual(['A.US']);
  });

  it.each([
    [{ maxPrice: 5 }, { price: 5 }, { price: 5.01 }],
    [{ maxPrice: 5 }, { price: 250, priceUsd: 3.125 }, { price: 1, priceUsd: null }],
    [{ minDollarVolume: 10_000 }, { dollarVolume: 10_000 }, { dollarVolume: 9999 }],
    [{ country: 'GB' }, { country: 'GB' }, { country: 'US' }],
  ])('%j includes %j and excludes %j', async (filter, includedFields, excludedFields) => {
    await insertLetteredQuotes([includedFields, excludedFields]);

    expect(getSymbols(await getMovers({ kind: 'mostActive', ...filter }))).toEqual(['A.US']);
  });

  it('leaves out the last session of an exchange that the provider dropped', async () => {
    await insertLetteredQuotes([{}, { lastTradeDate: '2026-06-09', isStale: false }]);

    expect(getSymbols(await getMovers({ kind: 'mostActive' }))).toEqual(['A.US']);
  });

  it('applies no filter by default', async () => {
    await insertLetteredQuotes([{ country: 'GB', priceUsd: null, dollarVolume: null }]);

    expect(getSymbols(await getMovers({ kind: 'mostActive' }))).toEqual(['A.US']);
  });

  it('returns one page with the full count', async () => {
    await insertLetteredQuotes([{}, {}, {}]);

    const { body } = await getMovers({ kind: 'mostActive', limit: 1, offset: 1 });

    expect(body).toMatchObject({ items: [{ symbol: 'B.US' }], totalCount: 3, isAvailable: true });
  });

  it.each([
    { kind: 'unknown' },
    { country: 'USA' },
    { maxPrice: -1 },
    { maxPrice: '' },
    { maxPrice: 'NaN' },
    { offset: '1e30' },
  ])('refuses %j', async (query) => {
    const response = await getMovers({ kind: 'gainers', ...query });

    expect(response.status).toBe(400);
  });
});

describe('redditTrending', () => {
  it('ranks the mentioned stocks by their mentions', async () => {
    await insertLetteredQuotes([{}, {}, {}]);
    await insertMentionCounts(dependencies, [
      { symbol: 'A.US', mentions: 5, change24h: null },
      { symbol: 'B.US', mentions: 40, change24h: -2 },
    ]);

    const { body } = await getMovers({ kind: 'redditTrending' });

    expect(body.items).toMatchObject([
      { symbol: 'B.US', mentions: 40, mentionChange24h: -2 },
      { symbol: 'A.US', mentions: 5, mentionChange24h: null },
    ]);
  });

  it('keeps the last counts, with their age, while no poll succeeds', async () => {
    await insertLetteredQuotes([{}]);
    await insertMentionCounts(dependencies, [{ symbol: 'A.US', mentions: 40 }]);
    dependencies.clock.setTime('2026-07-11T03:00Z');

    const { body } = await getMovers({ kind: 'redditTrending' });

    expect(body).toMatchObject({
      items: [{ mentions: 40 }],
      isAvailable: true,
      mentionsFetchedAt: '2026-07-10T21:00:00.000Z',
    });
  });

  it('is unavailable when Reddit has never been read', async () => {
    const { body } = await getMovers({ kind: 'redditTrending' });

    expect(body).toEqual({ items: [], totalCount: 0, isAvailable: false });
  });
});
