import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than a chart analysis, so that a deployment does not abort one. */
const DEFAULT_DRAIN_TIMEOUT_MS = 100_000;

interface ServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** Defaults to every network interface. */
  host?: string;
  /** How long `close` waits for requests in progress before it aborts them. */
  drainTimeoutMs?: number;
}

export interface RunningServer {
  port: number;
  /** Stops accepting connections, and resolves when the open ones have ended. */
  close: () => Promise<void>;
}

/** Rejects when the port cannot be bound. */
export async function startServer(
  app: RequestListener,
  { port, host, drainTimeoutMs = DEFAULT_DRAIN_TIMEOUT_MS }: ServerOptions,
): Promise<RunningServer> {
  const server = createServer(app);
  // server.close() ends only the connections that are idle at that moment. Without this listener,
  // the others would stay open for further keep-alive requests.
  server.on('request', ({ socket }, response) => {
    response.on('finish', () => {
      if (!server.listening) {
        socket.end();
      }
    });
  });
  await once(server.listen(port, host), 'listening');

  async function close(): Promise<void> {
    const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
    await once(server.close(), 'close');
    clearTimeout(drainTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
