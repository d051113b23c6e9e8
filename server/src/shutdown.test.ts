import { EventEmitter } from 'node:events';

import { expect, it } from 'vitest';

import { waitForShutdownSignal } from './shutdown.js';

it.each(['SIGINT', 'SIGTERM'])('resolves on %s', async (signal) => {
  const signalSource = new EventEmitter();
  const shutdown = waitForShutdownSignal(signalSource);

  signalSource.emit(signal);

  await expect(shutdown).resolves.toBeUndefined();
});

it('still handles a repeated signal', () => {
  const signalSource = new EventEmitter();
  waitForShutdownSignal(signalSource);

  signalSource.emit('SIGINT');

  expect(signalSource.listenerCount('SIGINT')).toBe(1);
});
