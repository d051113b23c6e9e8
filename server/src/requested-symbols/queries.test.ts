import { expect, it } from 'vitest';

import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { findRequestedSymbols, storeRequestedSymbols } from './queries.js';

const { database } = await setUpTestDependencies();
const EARLIER_TIME = new Date('2026-07-10T14:00Z');
const LATER_TIME = new Date('2026-07-10T15:00Z');

it('omits the symbols requested before `since`', async () => {
  await storeRequestedSymbols(database, ['A.US'], EARLIER_TIME);
  await storeRequestedSymbols(database, ['B.US'], LATER_TIME);

  expect(await findRequestedSymbols(database, LATER_TIME)).toEqual(['B.US']);
});

it('orders symbols by their latest request', async () => {
  await storeRequestedSymbols(database, ['A.US', 'B.US'], EARLIER_TIME);
  await storeRequestedSymbols(database, ['B.US'], LATER_TIME);

  expect(await findRequestedSymbols(database, EARLIER_TIME)).toEqual(['B.US', 'A.US']);
});
