import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createTestClient } from '../../test/test-client.js';
import { ECHO_ROUTES } from '../../test/test-routes.js';
import { createLogger } from '../logger.js';

const FIRST_ADDRESS = '203.0.113.1';
const SECOND_ADDRESS = '203.0.113.2';

/** Returns a function that sends one request to an app with a limit of 1 per minute. */
function createRequestSender(config = {}) {
  const client = createTestClient(
    ECHO_ROUTES,
    { logger: createLogger('silent') },
    { RATE_LIMIT_PER_MINUTE: 1, ...config },
  );
  return (address = FIRST_ADDRESS) => client.get('/echo?text=a').set('X-Forwarded-For', address);
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

it('responds with rate_limited only above the limit', async () => {
  const sendRequest = createRequestSender();

  const responses = [await sendRequest(), await sendRequest()];

  expect(responses).toMatchObject([
    { status: 200 },
    { status: 429, body: { error: { code: 'rate_limited' } } },
  ]);
});

it('sets Retry-After to the rest of the window', async () => {
  const sendRequest = createRequestSender();
  await sendRequest();
  vi.advanceTimersByTime(15_000);

  const response = await sendRequest();

  expect(response.headers['retry-after']).toBe('45');
});

it('accepts requests again after the window', async () => {
  const sendRequest = createRequestSender();
  await sendRequest();
  vi.advanceTimersByTime(60_001);

  const response = await sendRequest();

  expect(response.status).toBe(200);
});

it('counts each address separately behind a trusted proxy', async () => {
  const sendRequest = createRequestSender({ TRUSTED_PROXY_COUNT: 1 });
  await sendRequest(FIRST_ADDRESS);

  const response = await sendRequest(SECOND_ADDRESS);

  expect(response.status).toBe(200);
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  const sendRequest = createRequestSender();
  await sendRequest(FIRST_ADDRESS);

  const response = await sendRequest(SECOND_ADDRESS);

  expect(response.status).toBe(429);
});
