import { describe, expect, it } from 'vitest';

import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { exchangeSessions } from '../ingestion/tables.js';
import { storeHolidays } from './holiday-queries.js';
import { exchangesRoute } from './routes.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

async function requestExchanges() {
  const { body } = await createTestClient([exchangesRoute], dependencies).get('/exchanges');
  return Object.fromEntries(body.items.map((exchange) => [exchange.code, exchange]));
}

describe('GET /exchanges', () => {
  it('describes an exchange that has no data', async () => {
    expect((await requestExchanges()).PINK).toEqual({
      code: 'PINK',
      name: 'OTCID / Pink',
      market: 'US',
      country: 'US',
      currency: 'USD',
      timeZone: 'America/New_York',
      openTime: '09:30',
      closeTime: '16:00',
      isOpen: false,
      latestSessionDate: null,
    });
  });

  it('applies the stored half days to isOpen', async () => {
    await storeHolidays(database, 'US', [{ date: '2026-11-27', earlyCloseTime: '13:00' }]);
    clock.setTime('2026-11-27T18:45:00Z');

    expect(await requestExchanges()).toMatchObject({
      NYSE: { isOpen: false },
      TO: { isOpen: true },
    });
  });

  it('reports the latest loaded session of each exchange', async () => {
    await database
      .insert(exchangeSessions)
      .values({ exchange: 'NASDAQ', latestSessionDate: '2026-07-10', barCount: 1 });

    expect(await requestExchanges()).toMatchObject({
      NASDAQ: { latestSessionDate: '2026-07-10' },
      PINK: { latestSessionDate: null },
    });
  });
});
