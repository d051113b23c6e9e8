import { describe, expect, it } from 'vitest';

import { setUpEodhdProvider } from '../../../test/eodhd/set-up-provider.js';

const { server, provider } = await setUpEodhdProvider();

const COUNTS = { StrongBuy: 3, Buy: 2, Hold: 1, Sell: 0, StrongSell: 0 };

function fetchFundamentalsFrom(body) {
  server.setResponseBody('fundamentals', JSON.stringify(body));
  return provider.fetchFundamentals('ZORB.US');
}

describe('fetchFundamentals', () => {
  it.each([
    [4.6, 'strongBuy'],
    [4.3333, 'buy'],
    [3, 'hold'],
    [1.5, 'sell'],
    [1.2, 'strongSell'],
  ])('reads a mean rating of %d as %s', async (Rating, rating) => {
    const { consensus } = await fetchFundamentalsFrom({
      AnalystRatings: { Rating, TargetPrice: 4.5, ...COUNTS },
    });

    expect(consensus).toEqual({ rating, analystCount: 6, targetPrice: 4.5 });
  });

  it('returns the float of a stock without analysts', async () => {
    expect(await provider.fetchFundamentals('ZORB.US')).toEqual({
      consensus: null,
      floatShares: 7_000_000,
    });
  });

  it.each([
    'NA',
    {},
    { AnalystRatings: 'NA', SharesStats: 'NA' },
    { AnalystRatings: { Rating: 0 }, SharesStats: { SharesFloat: 0 } },
  ])('reads the body %j as no data', async (body) => {
    expect(await fetchFundamentalsFrom(body)).toEqual({ consensus: null, floatShares: null });
  });

  it('rejects a float above the shares outstanding', async () => {
    const SharesStats = { SharesFloat: 9_000_000, SharesOutstanding: 500_000 };

    expect(await fetchFundamentalsFrom({ SharesStats })).toMatchObject({ floatShares: null });
  });
});
