import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createDevApp } from './dev-app.js';
import { createFaultSwitches } from './faults.js';

/** Ends a request that the server holds open. */
const CLIENT_TIMEOUT_MS = 200;

async function createClient(faults = {}) {
  const app = createDevApp(createFaultSwitches(), [(_request, response) => response.json({})]);
  const client = supertest(app);
  await client.put('/dev/faults').send(faults).expect(200);
  return client;
}

describe('the fault switches', () => {
  it('respond with 429 and Retry-After for rateLimit', async () => {
    const client = await createClient({ failure: 'rateLimit' });

    expect(await client.get('/quotes')).toMatchObject({
      status: 429,
      headers: { 'retry-after': '30' },
      body: { error: { code: 'rate_limited' } },
    });
  });

  it('respond with 503 for serverError', async () => {
    const client = await createClient({ failure: 'serverError' });

    expect((await client.get('/quotes')).status).toBe(503);
  });

  it.each([{ failure: 'timeout' }, { delayMs: 600_000 }])(
    'hold a request for %o',
    async (faults) => {
      const client = await createClient(faults);

      await expect(client.get('/quotes').timeout(CLIENT_TIMEOUT_MS)).rejects.toThrow('Timeout');
    },
  );

  it('pass a request on after the delay', async () => {
    const client = await createClient({ delayMs: 1 });

    expect((await client.get('/quotes')).status).toBe(200);
  });

  it.each([
    ['/consensus', 503],
    ['/quotes', 200],
  ])('apply only under pathPrefix: %s gives %i', async (path, expected) => {
    const client = await createClient({ failure: 'serverError', pathPrefix: '/consensus' });

    expect((await client.get(path)).status).toBe(expected);
  });

  it('are reset by an empty object', async () => {
    const client = await createClient({ failure: 'timeout' });

    await client.put('/dev/faults').send({});

    expect((await client.get('/quotes')).status).toBe(200);
  });

  it('report their current values', async () => {
    const client = await createClient({ delayMs: 5 });

    const { body } = await client.get('/dev/faults');

    expect(body).toEqual({ delayMs: 5, failure: 'none', pathPrefix: '/', vision: 'none' });
  });

  it('reject an unknown switch', async () => {
    const client = await createClient();

    expect((await client.put('/dev/faults').send({ delay: 5 })).status).toBe(400);
  });
});

describe('CORS', () => {
  it('lets the browser preview read an injected failure', async () => {
    const client = await createClient({ failure: 'rateLimit' });

    expect((await client.get('/quotes')).headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'Retry-After',
    });
  });
});
