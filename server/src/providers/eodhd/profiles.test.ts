import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

function setScreenerRow(row) {
  server.setResponseBody('screener', {
    data: [{ code: 'ZORB', exchange: 'US', adjusted_close: 2, ...row }],
  });
}

describe('fetchCompanyProfiles', () => {
  it('reads a market that exceeds the 1,000 rows of one query', async () => {
    server.market.addStocks(2300, 'AU');

    expect(await provider.fetchCompanyProfiles('AU')).toHaveLength(2300);
  });

  it('reads a tie in price that spans two pages', async () => {
    server.market.addStocks(700, 'AU').forEach((stock) => (stock.basePrice = 0.001));

    expect(await provider.fetchCompanyProfiles('AU')).toHaveLength(700);
  });

  it('continues past a tie of more than 1,000 rows', async () => {
    server.market.addStocks(1200, 'AU').forEach((stock) => (stock.basePrice = 0.001));
    server.market.addStock('LAST.AU');

    const profiles = await provider.fetchCompanyProfiles('AU');

    expect(profiles.at(-1).symbol).toBe('LAST.AU');
  });

  it('stops when every request returns the same full page', async () => {
    const data = Array.from({ length: 500 }, (_, index) => ({
      code: `Z${index}`,
      exchange: 'AU',
      adjusted_close: 1,
    }));
    server.setResponseBody('screener', { data });

    expect(await provider.fetchCompanyProfiles('AU')).toHaveLength(500);
  });

  it.each([
    ['Financial', 'Financial Services'],
    ['Health', 'Healthcare'],
    ['Energy', 'Energy'],
    ['Other', null],
    ['', null],
  ])('reads the sector %j as %j', async (providerSector, sector) => {
    setScreenerRow({ sector: providerSector });

    expect(await provider.fetchCompanyProfiles('US')).toMatchObject([{ sector }]);
  });

  it('reads a market cap of 0 as unknown', async () => {
    setScreenerRow({ market_capitalization: 0 });

    expect(await provider.fetchCompanyProfiles('US')).toMatchObject([{ marketCap: null }]);
  });
});
