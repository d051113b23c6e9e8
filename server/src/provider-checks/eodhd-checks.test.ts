import { describe, expect, it } from 'vitest';

import { setUpEodhdServer } from '../../test/eodhd/set-up-provider.js';
import { createEodhdChecks } from './eodhd-checks.js';

const { server, config } = await setUpEodhdServer();
const endOfDayCheck = createEodhdChecks(config, server.market.clock).find(
  ({ name }) => name === 'US end of day',
);

describe('createEodhdChecks', () => {
  it('reports the row count and the cost of a matching response', async () => {
    server.market.addStocks(3, 'US', 'NYSE');

    expect(await endOfDayCheck.run()).toBe('rows 3, calls 100');
  });

  it('names the field that does not match', async () => {
    server.setResponseBody('eod-bulk-last-day', [
      { code: 'ZORB', date: '2026-07-09', close: 1 },
      { code: 'QUUX', date: '07/09/2026', close: 1 },
    ]);

    await expect(endOfDayCheck.run()).rejects.toThrow(
      '1 of 2 rows are invalid (date: invalid_format)',
    );
  });

  it('fails for a response without rows', async () => {
    server.setResponseBody('eod-bulk-last-day', []);

    await expect(endOfDayCheck.run()).rejects.toThrow('no usable row');
  });
});
