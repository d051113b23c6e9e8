import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestClient } from '../../test/test-client.js';
import { createFailingRoute, ECHO_ROUTES } from '../../test/test-routes.js';
import { createLogger } from '../logger.js';
import { ApiError } from './api-error.js';

const SECRET = 'secret-value';

/** Returns the log output of the request that `sendRequest` makes. */
async function captureLog(routes, sendRequest) {
  const lines = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  await sendRequest(createTestClient(routes, { logger }));
  return lines.join('');
}

describe('the log of a request', () => {
  it('holds only the method, path, status and duration', async () => {
    const log = await captureLog(ECHO_ROUTES, (client) => client.get('/echo?text=a'));

    const { level, time, pid, hostname, msg, ...fields } = JSON.parse(log);
    expect(fields).toEqual({
      method: 'GET',
      path: '/echo',
      status: 200,
      durationMs: expect.any(Number),
    });
  });

  it.each([
    ['query string', (client) => client.get(`/echo?text=${SECRET}`)],
    ['body', (client) => client.post('/echo').send({ text: SECRET })],
    ['malformed body', (client) => client.post('/echo').type('json').send(`{${SECRET}`)],
    ['unknown path', (client) => client.get(`/${SECRET}`)],
    ['credential', (client) => client.get('/echo').set('Authorization', `Bearer ${SECRET}`)],
    ['forwarded address', (client) => client.get('/echo').set('X-Forwarded-For', SECRET)],
  ])('omits the %s', async (_description, sendRequest) => {
    const log = await captureLog(ECHO_ROUTES, sendRequest);

    expect(log).toContain('Request completed');
    expect(log).not.toContain(SECRET);
  });
});

describe('the log of a failure', () => {
  it('is a single line for an ApiError', async () => {
    const route = createFailingRoute(new ApiError('service_unavailable', 'Not ready'));

    const log = await captureLog([route], (client) => client.get('/fail'));

    expect(JSON.parse(log)).toMatchObject({ msg: 'Request completed', status: 503 });
  });

  it.each([
    ['SQL parameters', new DrizzleQueryError('select $1', [SECRET], new Error('Root cause'))],
    ['error properties', Object.assign(new Error('Root cause'), { url: `/?token=${SECRET}` })],
  ])('omits the %s', async (_description, error) => {
    const log = await captureLog([createFailingRoute(error)], (client) => client.get('/fail'));

    expect(log).toContain('Root cause');
    expect(log).not.toContain(SECRET);
  });
});
