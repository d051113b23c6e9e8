import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

describe('fetchQuotes', () => {
  it('reads the object that a request for one symbol returns', async () => {
    server.market.addStock('ZORB.US', { livePrice: 2.5, volume: 700 });

    expect(await provider.fetchQuotes(['ZORB.US'])).toEqual([
      {
        symbol: 'ZORB.US',
        quotedAt: new Date('2026-07-10T20:00:00Z'),
        price: 2.5,
        open: 2.5,
        high: 2.5,
        low: 2.5,
        volume: 700,
      },
    ]);
  });

  it('omits the "NA" row of an unknown symbol', async () => {
    server.market.addStock('M&M.US');

    expect(await provider.fetchQuotes(['GONE.US', 'M&M.US'])).toMatchObject([{ symbol: 'M&M.US' }]);
  });

  it('sends at most 20 symbols in a request', async () => {
    server.market.addStocks(41, 'AU');

    const quotes = await provider.fetchQuotes([...server.market.stocksBySymbol.keys()]);

    expect(quotes).toHaveLength(41);
    expect(server.requests).toHaveLength(3);
  });

  it('keeps the other quotes when the only row of a request is invalid', async () => {
    server.market.addStocks(20, 'AU');
    server.market.addStock('BAD.AU', { volume: -1 });

    expect(await provider.fetchQuotes([...server.market.stocksBySymbol.keys()])).toHaveLength(20);
  });

  it('reads an open of 0 as unknown', async () => {
    server.setResponseBody('real-time', { code: 'ZORB.US', timestamp: 1e9, open: 0, close: 2 });

    expect(await provider.fetchQuotes(['ZORB.US'])).toMatchObject([{ open: null }]);
  });

  it('omits a quote with a price of 0', async () => {
    server.market.addStock('ZORB.US', { livePrice: 0 });

    expect(await provider.fetchQuotes(['ZORB.US'])).toEqual([]);
  });
});

describe('fetchUsListedQuotes', () => {
  it('returns all listed stocks from one request', async () => {
    server.market.addStocks(30, 'US', 'NYSE');

    expect(await provider.fetchUsListedQuotes()).toHaveLength(30);
    expect(server.requests).toHaveLength(1);
  });
});

describe('fetchFxRates', () => {
  it('requests units per US dollar', async () => {
    await provider.fetchFxRates(['GBP']);

    expect(server.requests).toMatchObject([{ subject: 'USDGBP.FOREX' }]);
  });

  it('omits a currency without a rate', async () => {
    server.setResponseBody('real-time', [
      { code: 'USDKRW.FOREX', timestamp: 1e9, close: 1500 },
      { code: 'USDZWG.FOREX', timestamp: 'NA', close: 'NA' },
    ]);

    expect(await provider.fetchFxRates(['KRW', 'ZWG'])).toEqual([
      { currency: 'KRW', unitsPerUsd: 1500 },
    ]);
  });
});
