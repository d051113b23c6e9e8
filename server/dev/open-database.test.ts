import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createLogger } from '../src/logger.js';
import { openDatabase } from './open-database.js';

/** Opens a database on a local server that closes every connection, and returns the error. */
async function getConnectionError() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const databaseUrl = `postgres://user:secret@127.0.0.1:${server.address().port}/pennyloupe`;
  return openDatabase(databaseUrl, 'sample', createLogger('silent')).catch((error) => error);
}

describe('openDatabase without PostgreSQL', () => {
  it('names DATABASE_URL in its error', async () => {
    expect((await getConnectionError()).message).toContain('set DATABASE_URL');
  });

  it('leaves the password out of its error', async () => {
    expect((await getConnectionError()).message).not.toContain('secret');
  });
});
