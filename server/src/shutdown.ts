/**
 * Resolves on the first SIGINT or SIGTERM. Later signals are ignored, because a terminal and npm
 * each deliver the same Ctrl-C, and the second would end the process during its shutdown.
 */
export function waitForShutdownSignal(signalSource: NodeJS.EventEmitter = process): Promise<void> {
  return new Promise((resolve) => {
    signalSource.on('SIGINT', () => resolve());
    signalSource.on('SIGTERM', () => resolve());
  });
}
