import { EventEmitter, once } from 'node:events';
import { Agent, get } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startServer } from './server.js';

const LOOPBACK = { host: '127.0.0.1', port: 0 };

/** Starts a server whose responses the test ends itself. */
async function startManualServer(options = {}) {
  const events = new EventEmitter();
  const server = await startServer((_request, response) => events.emit('request', response), {
    ...LOOPBACK,
    ...options,
  });
  return {
    server,
    url: `http://127.0.0.1:${server.port}`,
    waitForRequest: async () => (await once(events, 'request'))[0],
  };
}

describe('startServer', () => {
  it('rejects when the port is in use', async () => {
    const { server } = await startManualServer();
    onTestFinished(server.close);

    await expect(startManualServer({ port: server.port })).rejects.toThrow('EADDRINUSE');
  });
});

describe('close', () => {
  it('refuses new connections', async () => {
    const { server, url } = await startManualServer();

    await server.close();

    await expect(fetch(url)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  });

  it('completes a request in progress', async () => {
    const { server, url, waitForRequest } = await startManualServer();
    const body = fetch(url).then((response) => response.text());
    const serverResponse = await waitForRequest();

    const closing = server.close();
    serverResponse.end('complete');
    await closing;

    expect(await body).toBe('complete');
  });

  it('ends a keep-alive connection after its response', async () => {
    const { server, url, waitForRequest } = await startManualServer();
    get(url, { agent: new Agent({ keepAlive: true }) }, (response) => response.resume());
    const serverResponse = await waitForRequest();
    const { socket } = serverResponse;

    const closing = server.close();
    onTestFinished(() => closing);
    await once(serverResponse.end(), 'finish');

    expect(socket.writableEnded).toBe(true);
  });

  it('aborts a request that exceeds drainTimeoutMs', async () => {
    const { server, url, waitForRequest } = await startManualServer({ drainTimeoutMs: 1 });
    const result = fetch(url).catch((error) => error.message);
    await waitForRequest();

    await server.close();

    expect(await result).toBe('fetch failed');
  });
});
