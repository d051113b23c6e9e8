import { describe, expect, it } from 'vitest';

import { getSymbols, insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { screenerRoute } from './routes.js';

const dependencies = await setUpTestDependencies();
const client = createTestClient([screenerRoute], dependencies);

async function screenPair(filter, includedFields, excludedFields) {
  await insertQuotes(dependencies, [
    { symbol: 'INCLUDED.US', ...includedFields },
    { symbol: 'EXCLUDED.US', ...excludedFields },
  ]);
  return getSymbols(await client.post('/screener').send(filter));
}

describe.each([
  ['minPrice', 'priceUsd', 0.0004, 0.0003],
  ['maxPrice', 'priceUsd', 5, 5.01],
  ['minChangePct', 'changePct', 0, -0.1],
  ['maxChangePct', 'changePct', -10, -9.9],
  ['minRelativeVolume', 'relativeVolume', 2, 1.9],
  ['minGapPct', 'gapPct', 5, 4.9],
  ['maxGapPct', 'gapPct', -5, -4.9],
  ['minDollarVolume', 'dollarVolume', 10_000, 9999],
  ['minRsi', 'rsi14', 60, 59.9],
  ['maxRsi', 'rsi14', 30, 30.1],
  ['maxPctBelowHigh52', 'pctBelowHigh52', 0, 0.1],
])('%s', (name, column, bound, outsideValue) => {
  it.each([outsideValue, null])(`includes ${column} ${bound} and excludes %s`, async (value) => {
    const symbols = await screenPair({ [name]: bound }, { [column]: bound }, { [column]: value });

    expect(symbols).toEqual(['INCLUDED.US']);
  });
});

it.each([
  [{ minVolume: 6_200_000_000 }, { volume: 6_200_000_000 }, { volume: 6_199_999_999 }],
  [{ maxPrice: 5 }, { currency: 'GBX', price: 250, priceUsd: 3.125 }, { price: 250 }],
  [{ capTiers: ['nano'] }, { marketCap: 49_999_999 }, { marketCap: 50_000_000 }],
  [{ capTiers: ['micro'] }, { marketCap: 50_000_000 }, { marketCap: 300_000_000 }],
  [{ capTiers: ['small'] }, { marketCap: 300_000_000 }, { marketCap: 2_000_000_000 }],
  [{ capTiers: ['nano', 'small'] }, { marketCap: 300_000_000 }, { marketCap: 299_999_999 }],
  [{ capTiers: ['nano', 'micro', 'small'] }, { marketCap: 1 }, { marketCap: null }],
  [{ sectors: ['Energy', 'Utilities'] }, { sector: 'Utilities' }, { sector: 'Technology' }],
  [{ sectors: ['Energy'] }, { sector: 'Energy' }, { sector: null }],
  [{ industries: ["Oil & Gas, 'E&P'"] }, { industry: "Oil & Gas, 'E&P'" }, { industry: 'Gold' }],
  [{ exchanges: ['OTCQB', 'PINK'] }, { exchange: 'PINK' }, { exchange: 'OTCQX' }],
  [{ sma50Position: 'above' }, { price: 2, sma50: 1 }, { price: 1, sma50: 2 }],
  [{ sma50Position: 'below' }, { price: 1, sma50: 2 }, { sma50: null }],
  [{ sma50Position: 'below' }, { price: 1, sma50: 2 }, { price: 0.3, sma50: 0.1 + 0.2 }],
  [{ minLiquidity: 'low' }, { liquidityGrade: 'low' }, { liquidityGrade: null }],
  [{ minLiquidity: 'medium' }, { liquidityGrade: 'high' }, { liquidityGrade: 'low' }],
  [{ minLiquidity: 'high' }, { liquidityGrade: 'high' }, { liquidityGrade: 'medium' }],
  [
    { excludeRecentReverseSplits: true },
    { riskFlags: ['lowLiquidity'] },
    { riskFlags: ['lowLiquidity', 'recentReverseSplit'] },
  ],
  [
    { maxPrice: 1, minVolume: 10 },
    { price: 1, volume: 10 },
    { price: 1, volume: 9 },
  ],
  [{}, { lastTradeDate: '2026-06-10' }, { lastTradeDate: '2026-06-09' }],
  [{}, { lastTradeDate: '2026-07-10' }, { lastTradeDate: null }],
])('%j includes %j and excludes %j', async (filter, includedFields, excludedFields) => {
  expect(await screenPair(filter, includedFields, excludedFields)).toEqual(['INCLUDED.US']);
});

it.each([
  { minPrice: null, maxPrice: null, sort: null },
  { capTiers: [], sectors: [], industries: null },
  { excludeRecentReverseSplits: false },
  { id: 'preset-id', name: 'Sub-dollar' },
])('%j excludes no stock', async (filter) => {
  await insertQuotes(dependencies, [
    { priceUsd: null, marketCap: null, sector: null, riskFlags: ['recentReverseSplit'] },
  ]);

  const { body } = await client.post('/screener').send(filter);

  expect(body.totalCount).toBe(1);
});
