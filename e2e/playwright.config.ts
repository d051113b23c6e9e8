import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const API_PORT = process.env.E2E_API_PORT ?? '4400';
const APP_PORT = process.env.E2E_APP_PORT ?? '8400';
const START_TIMEOUT_MS = 300_000;

/** Undefined leaves the choice to Playwright's own Chromium download. */
function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  forbidOnly: true,
  // The first test waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'npm run dev',
      cwd: '../server',
      url: `http://localhost:${API_PORT}/ready`,
      env: { PORT: API_PORT },
      reuseExistingServer: !process.env.CI,
      timeout: START_TIMEOUT_MS,
    },
    {
      command: `npm run dev -- --localhost --port ${APP_PORT}`,
      cwd: '../mobile',
      url: `http://localhost:${APP_PORT}`,
      env: {
        EXPO_PUBLIC_API_PORT: API_PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      reuseExistingServer: !process.env.CI,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
