import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished } from 'vitest';

import { DEFAULT_TEST_TIME } from './test-dependencies.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** For `expect.poll` on the work of a child process. */
export const POLL_OPTIONS = { timeout: 150_000, interval: 100 };
export const PROCESS_TEST_OPTIONS = { timeout: 300_000 };

/** Starts a production entry with only `environment`, and kills it when the test ends. */
export function startEntryProcess(entryName: string, environment: Record<string, string>) {
  const child = spawn(
    process.execPath,
    ['--import=tsx', '--import=./test/fix-system-clock.ts', `src/${entryName}.ts`],
    { cwd: SERVER_DIRECTORY, env: { TEST_TIME: DEFAULT_TEST_TIME, ...environment } },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exitCode = once(child, 'close').then(([code]) => code);

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  /** Resolves to the first log record with the message `message`. */
  async function waitForLog(message: string) {
    const findLine = () => output.split('\n').find((line) => line.endsWith(`"msg":"${message}"}`));
    await expect.poll(findLine, POLL_OPTIONS).toBeDefined();
    return JSON.parse(findLine());
  }

  onTestFinished(() => sendSignal('SIGKILL'));
  return { exitCode, sendSignal, waitForLog, getOutput: () => output };
}
