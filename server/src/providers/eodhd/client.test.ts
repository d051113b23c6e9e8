import { inspect } from 'node:util';

import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { FAKE_API_TOKEN } from '../../../test/eodhd/fake-eodhd-server.js';
import { PROVIDER_FAULTS } from '../../../test/eodhd/provider-faults.js';
import { setUpEodhdServer } from '../../../test/eodhd/set-up-provider.js';
import { setUpTestDependencies } from '../../../test/test-dependencies.js';
import { createCallBudget } from '../../call-budget/call-budget.js';
import { EodhdClient } from './client.js';

const dependencies = await setUpTestDependencies();
const { server, transport } = await setUpEodhdServer();
const budget = createCallBudget(dependencies, 'usSession', 1000);

function fetchCodes({ callCount = 100, reportInvalidRows = vi.fn() } = {}) {
  return new EodhdClient(transport, budget, reportInvalidRows).fetchRows(
    { route: 'eod-bulk-last-day', subject: 'US', callCount },
    z.object({ code: z.string() }),
  );
}

describe('EodhdClient', () => {
  it.each(PROVIDER_FAULTS)('reports a $name as $kind', async ({ response, kind }) => {
    server.setInterceptor(() => response);

    await expect(fetchCodes()).rejects.toMatchObject({ name: 'ProviderError', kind });
  });

  it.each(PROVIDER_FAULTS)('keeps the token out of the error for a $name', async ({ response }) => {
    server.setInterceptor(() => response);

    await expect(fetchCodes()).rejects.toSatisfy(
      (error) => !inspect(error, { depth: null, showHidden: true }).includes(FAKE_API_TOKEN),
    );
  });

  it('returns the valid rows around an invalid one', async () => {
    server.setResponseBody('eod-bulk-last-day', [{ code: 'A' }, { code: null }, { code: 'B' }]);

    expect(await fetchCodes()).toEqual([{ code: 'A' }, { code: 'B' }]);
  });

  it('reports how many rows are invalid, and why', async () => {
    server.setResponseBody('eod-bulk-last-day', [{ code: 'A' }, { code: null }]);
    const reportInvalidRows = vi.fn();

    await fetchCodes({ reportInvalidRows });

    expect(reportInvalidRows).toHaveBeenCalledWith({
      route: 'eod-bulk-last-day',
      rowCount: 2,
      invalidRowCount: 1,
      firstIssue: 'code: invalid_type',
    });
  });

  it('rejects a response in which every row is invalid', async () => {
    server.setResponseBody('eod-bulk-last-day', [{ ticker: 'A' }]);

    await expect(fetchCodes()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it('sends no request that the budget refuses', async () => {
    await expect(fetchCodes({ callCount: 1001 })).rejects.toMatchObject({ kind: 'quotaExceeded' });
    expect(server.requests).toEqual([]);
  });

  it.each([
    [502, 1000],
    [429, 1000],
    [404, 900],
    [402, 0],
  ])('after a %i, leaves %i of 1,000 calls available', async (status, expectedCallCount) => {
    server.setInterceptor(() => ({ status }));

    await expect(fetchCodes()).rejects.toThrow();
    expect(await budget.getAvailableCalls()).toBe(expectedCallCount);
  });
});
