import { beforeEach, describe, expect, it, vi } from 'vitest';

import { insertQuotes } from '../../test/quote-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { ProviderError } from '../providers/provider-error.js';
import { createFundamentalsLookup } from './fundamentals-lookup.js';
import { consensusRoute } from './routes.js';

const NO_COVERAGE = { consensus: null, analystCount: 0, targetPrice: null };

const dependencies = await setUpTestDependencies();
const fetchFundamentals = vi.fn();
let client;

beforeEach(async () => {
  await insertQuotes(dependencies, [{ symbol: 'TEST.US' }]);
  fetchFundamentals.mockReset().mockResolvedValue({ consensus: null, floatShares: null });
  client = createTestClient([consensusRoute], {
    ...dependencies,
    lookUpFundamentals: createFundamentalsLookup({ fetchFundamentals }, dependencies.clock),
  });
});

function requestConsensus(symbol = 'TEST.US') {
  return client.get('/consensus').query({ symbol });
}

describe('GET /consensus', () => {
  it("returns the provider's rating", async () => {
    fetchFundamentals.mockResolvedValue({
      consensus: { rating: 'buy', analystCount: 4, targetPrice: 3.5 },
    });

    const { body } = await requestConsensus();

    expect(body).toEqual({ consensus: 'buy', analystCount: 4, targetPrice: 3.5 });
  });

  it('returns null for a stock without coverage', async () => {
    expect((await requestConsensus()).body).toEqual(NO_COVERAGE);
  });

  it('returns null when the provider has no fundamentals for the stock', async () => {
    fetchFundamentals.mockRejectedValue(new ProviderError('notFound', 'HTTP 404'));

    expect((await requestConsensus()).body).toEqual(NO_COVERAGE);
  });

  it.each([
    ['unavailable', 502],
    ['quotaExceeded', 503],
    ['timeout', 504],
  ])('responds to a provider failure of kind %s with %i', async (kind, expected) => {
    fetchFundamentals.mockRejectedValue(new ProviderError(kind, 'Request failed'));

    expect((await requestConsensus()).status).toBe(expected);
  });

  it('calls the provider once for repeated requests', async () => {
    await requestConsensus();
    await requestConsensus();

    expect(fetchFundamentals).toHaveBeenCalledOnce();
  });

  it('responds with 404 for an unknown symbol, without a provider call', async () => {
    expect((await requestConsensus('UNKNOWN.US')).status).toBe(404);
    expect(fetchFundamentals).not.toHaveBeenCalled();
  });
});
