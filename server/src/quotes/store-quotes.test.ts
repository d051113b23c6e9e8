import { expect, it } from 'vitest';

import { buildQuoteRow } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { filterRows } from '../filter-rows/tables.js';
import { storeQuotes } from './store-quotes.js';
import { quotes } from './tables.js';

const { database } = await setUpTestDependencies();

it('updates the filter row with its quote', async () => {
  await storeQuotes(database, [buildQuoteRow({ marketCap: 1_000_000 })]);

  await storeQuotes(database, [buildQuoteRow({ marketCap: 60_000_000 })]);

  expect(await database.select().from(filterRows)).toMatchObject([{ capTier: 'micro' }]);
});

it('leaves no filter row of a deleted quote', async () => {
  await storeQuotes(database, [buildQuoteRow()]);

  await database.delete(quotes);

  expect(await database.$count(filterRows)).toBe(0);
});

it.each([
  ['text search syntax', `'a':1 \\ b:* | (c`],
  ['no word', '...'],
  ['a 3 kB word', 'a'.repeat(3000)],
])('stores a name with %s', async (_description, name) => {
  await storeQuotes(database, [buildQuoteRow({ name })]);

  expect(await database.$count(filterRows)).toBe(1);
});
