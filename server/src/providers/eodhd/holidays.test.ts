import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

describe('fetchHolidays', () => {
  it('distinguishes closed days from half days', async () => {
    expect(await provider.fetchHolidays('US')).toEqual([
      { date: '2026-11-26', earlyCloseTime: null },
      { date: '2026-11-27', earlyCloseTime: '13:00' },
    ]);
  });

  it.each([
    ['PA', 'XPAR'],
    ['LSE', 'LSE'],
  ])('requests the market %s as %s', async (market, subject) => {
    await provider.fetchHolidays(market);

    expect(server.requests).toMatchObject([{ subject }]);
  });

  it('returns none for a market that the route does not cover', async () => {
    server.setInterceptor(() => ({ status: 404, body: 'Not Found' }));

    expect(await provider.fetchHolidays('RSE')).toEqual([]);
  });
});
