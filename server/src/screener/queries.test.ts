import fc from 'fast-check';
import { expect, it } from 'vitest';

import { screenInMemory } from '../../test/naive-screener.js';
import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { vacuumQuotes } from '../quotes/maintenance.js';
import { QuoteReader } from '../quotes/quote-reader.js';
import { screenQuotes } from './queries.js';
import { screenerFilterSchema } from './schemas.js';

const SEED = 1;
const ROW_COUNT = 600;

const dependencies = await setUpTestDependencies();
const reader = new QuoteReader(dependencies);

// Rows and filters draw from the same few values, so that ties and exact bounds are frequent.
const price = fc.constantFrom(0.0001, 0.35, 1, 5, 20);
const volume = fc.constantFrom(0, 1000, 500_000, 6_200_000_000);
const percent = fc.constantFrom(-50, -3, 0, 4, 300);
const magnitude = fc.constantFrom(0, 3, 30, 70, 100);
const sector = fc.constantFrom('Energy', 'Healthcare', 'Technology');
const industry = fc.constantFrom('Biotechnology', 'Oil & Gas E&P', 'Solar');
const exchange = fc.constantFrom('NASDAQ', 'OTCQB', 'PINK');
const liquidityGrade = fc.constantFrom('low', 'medium', 'high');

const rowArbitrary = fc.record({
  price,
  priceUsd: fc.option(price),
  sma50: fc.option(price),
  volume,
  dollarVolume: fc.option(volume),
  marketCap: fc.option(fc.constantFrom(1, 50e6 - 1, 50e6, 300e6 - 1, 300e6, 2e9 - 1, 2e9)),
  sector: fc.option(sector),
  industry: fc.option(industry),
  exchange,
  changePct: fc.option(percent),
  gapPct: fc.option(percent),
  relativeVolume: fc.option(magnitude),
  rsi14: fc.option(magnitude),
  pctBelowHigh52: fc.option(magnitude),
  liquidityGrade: fc.option(liquidityGrade),
  riskFlags: fc.subarray(['deepDrawdown', 'recentReverseSplit']),
  lastTradeDate: fc.constantFrom('2026-07-10', '2026-07-01', '2026-06-10', '2026-06-09', null),
});

const FILTER_ARBITRARIES = {
  minPrice: price,
  maxPrice: price,
  minVolume: volume,
  capTiers: fc.shuffledSubarray(['nano', 'micro', 'small']),
  sectors: fc.array(sector, { maxLength: 3 }),
  industries: fc.array(industry, { maxLength: 3 }),
  exchanges: fc.array(exchange, { maxLength: 3 }),
  minChangePct: percent,
  maxChangePct: percent,
  minRelativeVolume: magnitude,
  minGapPct: percent,
  maxGapPct: percent,
  minDollarVolume: volume,
  minRsi: magnitude,
  maxRsi: magnitude,
  sma50Position: fc.constantFrom('above', 'below'),
  maxPctBelowHigh52: magnitude,
  minLiquidity: liquidityGrade,
  excludeRecentReverseSplits: fc.boolean(),
};

/** At most 4 filters at once, because more would seldom match a row. */
const requestArbitrary = fc
  .subarray(Object.entries(FILTER_ARBITRARIES), { maxLength: 4 })
  .chain((entries) =>
    fc.record({
      ...Object.fromEntries(entries),
      sort: fc.constantFrom(undefined, 'relativeVolume', 'dollarVolume', 'price', 'marketCap'),
    }),
  );

async function readAllPages(request, limit) {
  const pages = [];
  do {
    const page = { limit, offset: pages.length * limit };
    pages.push(await screenQuotes(reader, { ...request, ...page }, dependencies.clock.now()));
  } while (pages.at(-1).items.length === limit);
  return pages;
}

it('generates every filter field', () => {
  expect(Object.keys(FILTER_ARBITRARIES)).toEqual(Object.keys(screenerFilterSchema.shape));
});

it('equals an in-memory filter, with no duplicate or gap across pages', async () => {
  const rows = fc
    .sample(rowArbitrary, { seed: SEED, numRuns: ROW_COUNT, unbiased: true })
    .map((row, index) => ({ ...row, symbol: `S${9999 - index}.US` }));
  await insertQuotes(dependencies, rows);
  await vacuumQuotes(dependencies.database);

  await fc.assert(
    fc.asyncProperty(
      requestArbitrary,
      fc.integer({ min: 20, max: 200 }),
      async (request, limit) => {
        const expectedSymbols = screenInMemory(rows, request);

        const pages = await readAllPages(request, limit);

        const symbols = pages.flatMap(({ items }) => items.map(({ symbol }) => symbol));
        expect(symbols).toEqual(expectedSymbols);
        expect(pages.filter(({ totalCount }) => totalCount !== symbols.length)).toEqual([]);
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});
