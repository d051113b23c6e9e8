import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { createTestClient } from '../../test/test-client.js';
import { ECHO_ROUTES } from '../../test/test-routes.js';
import { createLogger } from '../logger.js';

const client = createTestClient(ECHO_ROUTES, { logger: createLogger('silent') });
const OVERSIZED_BODY = JSON.stringify({ text: 'a'.repeat(70_000) });

describe('an unknown path', () => {
  it('responds with not_found in the error format', async () => {
    const response = await client.get('/missing');

    expect(response.status).toBe(404);
    expect(response.body).toEqual({
      error: { code: 'not_found', message: 'No route matches GET /missing' },
    });
  });
});

describe('an invalid request', () => {
  it('names the parameter and its value', async () => {
    const response = await client.post('/echo').send({ text: 5 });

    expect(response.body.error.message).toMatch(/^text \(5\): /);
  });

  it.each([
    ['malformed JSON', 'application/json', '{"text":'],
    ['a JSON array', 'application/json', '[]'],
    ['JSON null', 'application/json', 'null'],
    ['a NUL character', 'application/json', '{"text":"a\\u0000"}'],
    ['another media type', 'text/plain', '{"text":"a"}'],
    ['an unknown charset', 'application/json; charset=unknown', '{"text":"a"}'],
  ])('responds with invalid_request to %s', async (_description, contentType, body) => {
    const response = await client.post('/echo').type(contentType).send(body);

    expect([response.status, response.body.error.code]).toEqual([400, 'invalid_request']);
  });

  it.each(['gzip', 'br', 'unknown'])('refuses a body that is not valid %s', async (encoding) => {
    const response = await client
      .post('/echo')
      .set('Content-Encoding', encoding)
      .send({ text: 'a' });

    expect(response.status).toBe(400);
  });

  it('refuses a repeated query parameter', async () => {
    const response = await client.get('/echo?text=a&text=b');

    expect(response.status).toBe(400);
  });
});

describe('a body over 64 kB', () => {
  it('responds with payload_too_large', async () => {
    const response = await client.post('/echo').type('json').send(OVERSIZED_BODY);

    expect([response.status, response.body.error.code]).toEqual([413, 'payload_too_large']);
  });

  it('is measured after decompression', async () => {
    const response = await client
      .post('/echo')
      .type('json')
      .set('Content-Encoding', 'gzip')
      .serialize((body) => body)
      .send(gzipSync(OVERSIZED_BODY));

    expect(response.status).toBe(413);
  });
});

describe('a response', () => {
  it('has security headers', async () => {
    const response = await client.get('/echo?text=a');

    expect(response.headers['x-content-type-options']).toBe('nosniff');
  });

  it('is compressed when it is large', async () => {
    const response = await client.post('/echo').send({ text: 'a'.repeat(5000) });

    expect(response.headers['content-encoding']).toBe('gzip');
  });
});
