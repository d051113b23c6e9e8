import { describe, expect, it } from 'vitest';

import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { QuoteReader } from '../quotes/quote-reader.js';
import { findQuoteByTicker } from './queries.js';

const dependencies = await setUpTestDependencies();
const reader = new QuoteReader(dependencies);

describe('findQuoteByTicker', () => {
  it.each([
    ['$ba', 'BA.US'],
    ['ba.lse', 'BA.LSE'],
  ])('resolves %s to %s', async (text, symbol) => {
    await insertQuotes(dependencies, [{ symbol: 'BA.LSE', country: 'GB' }, { symbol: 'BA.US' }]);

    expect(await findQuoteByTicker(reader, text)).toMatchObject({ symbol });
  });

  it.each(['NW', 'Northwind'])('returns null for the partial match %s', async (text) => {
    await insertQuotes(dependencies, [{ symbol: 'NWL.US', name: 'Northwind' }]);

    expect(await findQuoteByTicker(reader, text)).toBeNull();
  });
});
