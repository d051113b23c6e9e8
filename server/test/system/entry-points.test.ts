import { describe, expect, it } from 'vitest';

import { replaceDatabaseName } from '../../dev/local-database.js';
import { PROCESS_TEST_OPTIONS, startEntryProcess } from '../entry-process.js';
import { setUpEodhdServer } from '../eodhd/set-up-provider.js';
import { setUpTestDependencies } from '../test-dependencies.js';

const { databaseUrl } = await setUpTestDependencies();
const { server } = await setUpEodhdServer();

describe('production entry points', PROCESS_TEST_OPTIONS, () => {
  it.each([
    ['migrate', ['DATABASE_URL']],
    ['worker', ['DATABASE_URL', 'EODHD_API_TOKEN']],
    ['main', ['DATABASE_URL', 'EODHD_API_TOKEN', 'VISION_BASE_URL', 'VISION_MODEL']],
  ])('%s exits naming %j', async (entryName, expectedVariables) => {
    const { EODHD_BASE_URL } = server.getEnvironment();
    const entry = startEntryProcess(entryName, { EODHD_BASE_URL });

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput().match(/\w+(?=: is not set)/g)).toEqual(expectedVariables);
  });

  it('migrate exits naming a database that does not exist', async () => {
    const entry = startEntryProcess('migrate', {
      DATABASE_URL: replaceDatabaseName(databaseUrl, 'pennyloupe_missing'),
    });

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toContain('pennyloupe_missing');
  });

  it('migrate succeeds on a migrated database', async () => {
    expect(await startEntryProcess('migrate', { DATABASE_URL: databaseUrl }).exitCode).toBe(0);
  });

  it('worker exits with status 0 on SIGTERM', async () => {
    const worker = startEntryProcess('worker', {
      DATABASE_URL: databaseUrl,
      ...server.getEnvironment(),
    });
    await worker.waitForLog('Worker started');

    expect(await worker.sendSignal('SIGTERM')).toBe(0);
  });
});
