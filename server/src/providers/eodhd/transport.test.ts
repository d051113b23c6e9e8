import { describe, expect, it } from 'vitest';

import { setUpEodhdServer, TEST_POLICY } from '../../../test/eodhd/set-up-provider.js';
import { createEodhdTransport, INTERACTIVE_POLICY } from './transport.js';

const { server, config, transport: sendRequest } = await setUpEodhdServer();
const REQUEST = { route: 'intraday', subject: 'ZORB.US', callCount: 5 };

describe('createEodhdTransport', () => {
  it.each([429, 500, 502, 503])('retries after a %i', async (status) => {
    server.setInterceptor(() => (server.requests.length <= 2 ? { status } : undefined));

    expect(await sendRequest(REQUEST)).toEqual([]);
  });

  it.each([401, 402, 403, 404, 422, 423])('does not retry after a %i', async (status) => {
    server.setInterceptor(() => ({ status }));

    await expect(sendRequest(REQUEST)).rejects.toThrow(`responded with status ${status}`);
    expect(server.requests).toHaveLength(1);
  });

  it('passes Retry-After to an interactive caller', async () => {
    server.setInterceptor(() => ({ status: 429, headers: { 'Retry-After': '30' } }));

    await expect(createEodhdTransport(config, INTERACTIVE_POLICY)(REQUEST)).rejects.toMatchObject({
      retryAfterSeconds: 30,
    });
  });

  it('times out when the provider never responds', async () => {
    server.setInterceptor(() => 'hang');
    const policy = { ...TEST_POLICY, timeoutMs: 20 };

    await expect(createEodhdTransport(config, policy)(REQUEST)).rejects.toMatchObject({
      kind: 'timeout',
    });
  });
});
