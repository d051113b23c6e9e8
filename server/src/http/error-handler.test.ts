import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createTestClient } from '../../test/test-client.js';
import { createFailingRoute } from '../../test/test-routes.js';
import { createLogger } from '../logger.js';
import { ProviderError } from '../providers/provider-error.js';

function requestFailure(error) {
  const logger = createLogger('silent');
  return createTestClient([createFailingRoute(error)], { logger }).get('/fail');
}

function buildQueryError(code) {
  return new DrizzleQueryError('select 1', [], Object.assign(new Error('Failed'), { code }));
}

it('hides the message of an unexpected error', async () => {
  const response = await requestFailure(new Error('Internal detail'));

  expect(response.status).toBe(500);
  expect(response.body).toEqual({
    error: { code: 'internal_error', message: 'Internal server error' },
  });
});

it.each([
  ['timeout', 504, 'provider_timeout'],
  ['refused', 502, 'provider_refused'],
  ['unauthorized', 502, 'provider_error'],
  ['rateLimited', 503, 'service_unavailable'],
  ['quotaExceeded', 503, 'service_unavailable'],
])('converts the provider error %s to %i %s', async (kind, status, code) => {
  const response = await requestFailure(new ProviderError(kind, 'Failed'));

  expect([response.status, response.body.error.code]).toEqual([status, code]);
});

it("rounds a provider's retry delay up to whole seconds", async () => {
  const response = await requestFailure(new ProviderError('rateLimited', 'Failed', 2.1));

  expect(response.headers['retry-after']).toBe('3');
});

it.each(['ECONNREFUSED', '08006', '53300', '57P01'])(
  'responds with 503 to the database error %s',
  async (code) => {
    const response = await requestFailure(buildQueryError(code));

    expect(response.status).toBe(503);
  },
);

it('responds with 500 to an SQL syntax error', async () => {
  const response = await requestFailure(buildQueryError('42601'));

  expect(response.status).toBe(500);
});
