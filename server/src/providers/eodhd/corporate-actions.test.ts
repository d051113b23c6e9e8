import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

const RANGE = { from: '2026-07-09', to: '2026-07-17' };
const REVERSE_SPLIT = { symbol: 'ZORB.US', date: '2026-07-10', newShares: 1, oldShares: 20 };

describe('fetchSplits', () => {
  it('returns a split once when both sources report it', async () => {
    server.market.splits.push(REVERSE_SPLIT);

    expect(await provider.fetchSplits(RANGE)).toEqual([REVERSE_SPLIT]);
  });

  it('returns an OTC split that only the bulk file reports', async () => {
    const split = { ...REVERSE_SPLIT, newShares: 104.5, oldShares: 100 };
    server.market.addStock('ZORB.US', { venue: 'PINK' });
    server.market.splits.push(split);

    expect(await provider.fetchSplits(RANGE)).toEqual([split]);
  });

  it('returns an upcoming split of another market', async () => {
    const split = { ...REVERSE_SPLIT, symbol: 'ZORB.AU', date: '2026-07-13' };
    server.market.splits.push(split);

    expect(await provider.fetchSplits(RANGE)).toEqual([split]);
  });

  it('requests bulk files only for the weekdays of the past week', async () => {
    await provider.fetchSplits({ from: '2025-01-01', to: '2026-07-17' });

    const dates = server.getRequests('eod-bulk-last-day').map(({ query }) => query.date);
    expect(dates).toEqual(['2026-07-10', '2026-07-09', '2026-07-08', '2026-07-07', '2026-07-06']);
  });

  it("keeps the other days when one day's only row is invalid", async () => {
    server.market.splits.push(REVERSE_SPLIT);
    const body = [{ code: 'BAD', date: '2026-07-09', split: '' }];
    server.setInterceptor(({ query }) => (query.date === '2026-07-09' ? { body } : undefined));

    expect(await provider.fetchSplits(RANGE)).toEqual([REVERSE_SPLIT]);
  });

  it.each(['0.000000/20.000000', '1:20', ''])('omits the ratio %j', async (ratio) => {
    server.setResponseBody('eod-bulk-last-day', [
      { code: 'ZORB', date: '2026-07-10', split: '1.000000/20.000000' },
      { code: 'BAD', date: '2026-07-10', split: ratio },
    ]);

    expect(await provider.fetchSplits(RANGE)).toEqual([REVERSE_SPLIT]);
  });
});

describe('fetchSymbolRenames', () => {
  it('adds the market suffix to both symbols', async () => {
    const rename = { oldSymbol: 'ZORB.US', newSymbol: 'ZRBX.US', date: '2026-07-10' };
    server.market.renames.push(rename);

    expect(await provider.fetchSymbolRenames(RANGE)).toEqual([rename]);
  });
});
