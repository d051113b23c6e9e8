import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

const RANGE = { from: '2026-07-08', to: '2026-07-09' };
const PRICES = { open: 0.02, high: 0.03, low: 0.01, close: 0.02, volume: 900 };

function fetchBarsFrom(rows) {
  const body = rows.map((row) => ({ date: '2026-07-09', ...PRICES, adjusted_close: 0.02, ...row }));
  server.setResponseBody('eod', body);
  return provider.fetchDailyBars('ZORB.US', RANGE);
}

describe('fetchDailyBars', () => {
  it('returns the sessions of the range', async () => {
    server.market.addStock('ZORB.US');

    expect(await provider.fetchDailyBars('ZORB.US', RANGE)).toMatchObject([
      { date: '2026-07-08', close: 1.08 },
      { date: '2026-07-09', close: 1.09 },
    ]);
  });

  it('scales prices, but not the volume, to the adjusted close', async () => {
    expect(await fetchBarsFrom([{ adjusted_close: 0.7 }])).toEqual([
      { date: '2026-07-09', open: 0.7, high: 1.05, low: 0.35, close: 0.7, volume: 900 },
    ]);
  });

  it.each([{ close: 0 }, { close: null }, { close: 999999.9999 }, { adjusted_close: 999999.9999 }])(
    'drops a bar with %o',
    async (row) => {
      expect(await fetchBarsFrom([row])).toEqual([]);
    },
  );

  it('rounds a fractional volume', async () => {
    expect(await fetchBarsFrom([{ volume: 1250.5 }])).toMatchObject([{ volume: 1251 }]);
  });

  it('reads a number that is sent as text', async () => {
    expect(await fetchBarsFrom([{ high: '0.04' }])).toMatchObject([{ high: 0.04 }]);
  });

  it.each(['M&M.US', 'A/../B?x=1#.US'])(
    'keeps the symbol %s in one path segment',
    async (symbol) => {
      server.setResponseBody('eod', []);

      await provider.fetchDailyBars(symbol, RANGE);

      expect(server.requests).toMatchObject([{ route: 'eod', subject: symbol }]);
    },
  );
});

describe('fetchEndOfDayBars', () => {
  it('returns symbols with their suffix and market cap', async () => {
    server.market.addStock('ZORB.LSE');

    expect(await provider.fetchEndOfDayBars('LSE')).toMatchObject([
      { symbol: 'ZORB.LSE', date: '2026-07-10', close: 1.1, marketCap: 80_000_000 },
    ]);
  });

  it('keeps the date of the earlier session that a closed day returns', async () => {
    server.market.addStock('ZORB.LSE');

    expect(await provider.fetchEndOfDayBars('LSE', '2026-07-05')).toMatchObject([
      { date: '2026-07-03' },
    ]);
  });
});

describe('fetchIntradayBars', () => {
  const from = new Date('2026-07-10T13:30:00Z');
  const timestamp = 1_783_690_200;

  it('sends the start as Unix seconds', async () => {
    await provider.fetchIntradayBars('ZORB.US', '5m', from);

    expect(server.requests[0].query).toMatchObject({ interval: '5m', from: '1783690200' });
  });

  it('reads a null volume as 0', async () => {
    server.setResponseBody('intraday', [{ timestamp, ...PRICES, volume: null }]);

    expect(await provider.fetchIntradayBars('ZORB.US', '5m', from)).toEqual([
      { startTime: from, ...PRICES, volume: 0 },
    ]);
  });

  it('drops a bar without prices', async () => {
    const emptyPrices = { open: null, high: null, low: null, close: null, volume: null };
    server.setResponseBody('intraday', [{ timestamp, ...emptyPrices }]);

    expect(await provider.fetchIntradayBars('ZORB.US', '5m', from)).toEqual([]);
  });

  it('returns no bars for a symbol that the route does not cover', async () => {
    server.setInterceptor(() => ({ status: 404, body: 'Symbol not found' }));

    expect(await provider.fetchIntradayBars('ZORB.US', '1h', from)).toEqual([]);
  });
});
