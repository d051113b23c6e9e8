import { afterAll, beforeEach } from 'vitest';

import type { Clock } from '../../src/clock.js';
import { CallCounter } from '../../src/call-budget/call-counter.js';
import { EodhdClient } from '../../src/providers/eodhd/client.js';
import { eodhdConfigSchema } from '../../src/providers/eodhd/config.js';
import { createEodhdProvider } from '../../src/providers/eodhd/eodhd-provider.js';
import { BACKGROUND_POLICY, createEodhdTransport } from '../../src/providers/eodhd/transport.js';
import { FakeClock } from '../fake-clock.js';
import { DEFAULT_TEST_TIME } from '../test-dependencies.js';
import { FakeEodhdServer } from './fake-eodhd-server.js';

export const TEST_POLICY = { ...BACKGROUND_POLICY, firstRetryDelayMs: 1 };

/** Starts a fake EODHD server for the calling test file, and resets it before each test. */
export async function setUpEodhdServer(clock: Clock = new FakeClock(DEFAULT_TEST_TIME)) {
  const server = new FakeEodhdServer(clock);
  await server.start();
  beforeEach(() => server.reset());
  afterAll(() => server.close());
  const config = eodhdConfigSchema.parse(server.getEnvironment());
  return { server, config, transport: createEodhdTransport(config, TEST_POLICY) };
}

/** Adds an adapter that needs no database. */
export async function setUpEodhdProvider() {
  const { server, config, transport } = await setUpEodhdServer();
  const client = new EodhdClient(transport, new CallCounter(), () => undefined);
  return { server, provider: createEodhdProvider(client, config, server.market.clock) };
}
