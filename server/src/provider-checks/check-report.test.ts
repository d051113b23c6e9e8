import { describe, expect, it } from 'vitest';

import { reportServiceChecks } from './check-report.js';

async function getReport(createChecks) {
  const lines = [];
  const service = { name: 'Service', createChecks };
  const failureCount = await reportServiceChecks(service, {}, (line) => lines.push(line));
  return { failureCount, lines };
}

describe('reportServiceChecks', () => {
  it('runs the checks that follow a failure', async () => {
    const report = await getReport(() => [
      { name: 'first', run: () => Promise.reject(new Error('status 403')) },
      { name: 'second', run: () => Promise.resolve('rows 2') },
    ]);

    expect(report).toEqual({
      failureCount: 1,
      lines: ['Service', '  FAIL  first: status 403', '  ok    second: rows 2'],
    });
  });

  it('counts an invalid configuration as a failure', async () => {
    const report = await getReport(() => {
      throw new Error('TOKEN: is not set');
    });

    expect(report).toEqual({ failureCount: 1, lines: ['Service', '  FAIL  TOKEN: is not set'] });
  });

  it('skips an optional service that is not configured', async () => {
    expect(await getReport(() => [])).toEqual({
      failureCount: 0,
      lines: ['Service', '  skip  not configured'],
    });
  });
});
