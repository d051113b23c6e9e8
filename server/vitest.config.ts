import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    // Each test file opens its own connection pool, and PostgreSQL allows 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
