import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

async function fetchListingsFrom(rows, market = 'US') {
  const defaults = { Code: 'ZORB', Name: 'Zorb Inc', Exchange: 'NASDAQ', Currency: 'USD' };
  const body = rows.map((row) => ({ ...defaults, Type: 'Common Stock', Isin: null, ...row }));
  server.setResponseBody('exchange-symbol-list', body);
  return provider.fetchListings(market);
}

describe('fetchListings', () => {
  it('adds the market suffix to each code', async () => {
    expect(await fetchListingsFrom([{}])).toEqual([
      { symbol: 'ZORB.US', ticker: 'ZORB', exchange: 'NASDAQ', name: 'Zorb Inc', currency: 'USD' },
    ]);
  });

  it.each([{ Type: 'ETF' }, { Type: 'FUND' }, { Type: 'Preferred Stock' }, { Exchange: 'NMFQS' }])(
    'omits a row with %o',
    async (row) => {
      expect(await fetchListingsFrom([row])).toEqual([]);
    },
  );

  it.each([
    ['NYSE MKT', 'AMEX'],
    ['OTCQB', 'OTCQB'],
    ['OTCGREY', 'GREY'],
    ['OTCCE', 'OTC'],
    ['US', 'OTC'],
  ])('maps the venue %s to %s', async (venue, exchange) => {
    expect(await fetchListingsFrom([{ Exchange: venue }])).toMatchObject([{ exchange }]);
  });

  it.each([
    ['LSE', 'GBp', 'GBX'],
    ['LSE', 'GBP', 'GBP'],
    ['LSE', null, 'GBX'],
    ['JSE', 'ZAc', 'ZAC'],
    ['RSE', 'RWF ', 'RWF'],
    ['AU', 'Unknown', 'AUD'],
  ])('reads the %s currency %j as %s', async (market, Currency, currency) => {
    expect(await fetchListingsFrom([{ Currency }], market)).toMatchObject([{ currency }]);
  });

  it.each(['NA', 'TRUE', 'M&M'])('keeps the ticker %s as text', async (ticker) => {
    expect(await fetchListingsFrom([{ Code: ticker }])).toMatchObject([{ ticker }]);
  });

  it('names an unnamed stock by its ticker', async () => {
    expect(await fetchListingsFrom([{ Name: null }])).toMatchObject([{ name: 'ZORB' }]);
  });

  it('removes NUL from a name', async () => {
    expect(await fetchListingsFrom([{ Name: 'Zorb\0Inc' }])).toMatchObject([{ name: 'Zorb Inc' }]);
  });
});
