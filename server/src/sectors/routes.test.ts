import { describe, expect, it } from 'vitest';

import { insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { sectorsRoute } from './routes.js';

const dependencies = await setUpTestDependencies();

async function getSectors() {
  return (await createTestClient([sectorsRoute], dependencies).get('/sectors')).body.items;
}

describe('GET /sectors', () => {
  it('lists each sector and industry once, alphabetically', async () => {
    await insertQuotes(dependencies, [
      { symbol: 'A.US', sector: 'Technology', industry: 'Solar' },
      { symbol: 'B.US', sector: 'Energy', industry: 'Uranium' },
      { symbol: 'C.US', sector: 'Energy', industry: 'Uranium' },
      { symbol: 'D.US', sector: 'Energy', industry: 'Thermal Coal' },
    ]);

    expect(await getSectors()).toEqual([
      { name: 'Energy', industries: ['Thermal Coal', 'Uranium'] },
      { name: 'Technology', industries: ['Solar'] },
    ]);
  });

  it('omits unknown sectors and industries', async () => {
    await insertQuotes(dependencies, [
      { symbol: 'A.US', sector: null, industry: 'Solar' },
      { symbol: 'B.US', sector: 'Energy', industry: null },
    ]);

    expect(await getSectors()).toEqual([{ name: 'Energy', industries: [] }]);
  });
});
