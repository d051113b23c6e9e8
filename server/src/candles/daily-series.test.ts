import { describe, expect, it } from 'vitest';

import { buildDailyBars, listCloses, setUpCandleClient } from '../../test/candle-client.js';
import { ProviderError } from '../providers/provider-error.js';

const { provider, requestCandles, storeCloses, storeLivePrice, storeReverseSplit } =
  await setUpCandleClient();

async function requestCloses(range) {
  return (await requestCandles(range)).body.items.map(({ close }) => close);
}

describe('GET /candles', () => {
  it('responds with 404 for an unknown symbol, without a provider call', async () => {
    expect((await requestCandles('5y', { symbol: 'UNKNOWN.US' })).status).toBe(404);
    expect(provider.fetchDailyBars).not.toHaveBeenCalled();
  });

  it('responds with 400 for an unknown range', async () => {
    expect((await requestCandles('2w')).status).toBe(400);
  });
});

describe('GET /candles for a stored range', () => {
  it('labels a candle with its session date', async () => {
    await storeCloses({ '2026-07-10': 2 });

    expect((await requestCandles('1mo')).body).toEqual({
      items: [{ time: '2026-07-10', open: 2, high: 2, low: 2, close: 2, volume: 1000 }],
      warmupItems: [],
      interval: '1d',
    });
  });

  it.each([
    ['1mo', '2026-06-09', '2026-06-10'],
    ['3mo', '2026-04-09', '2026-04-10'],
    ['6mo', '2026-01-09', '2026-01-12'],
    ['1y', '2025-07-09', '2025-07-10'],
  ])('returns the bars before %s as warmupItems', async (range, warmupDate, firstDate) => {
    await storeCloses({ [warmupDate]: 1, [firstDate]: 2, '2026-07-09': 3 });

    expect((await requestCandles(range)).body).toMatchObject({
      warmupItems: [{ time: warmupDate }],
      items: [{ time: firstDate }, { time: '2026-07-09' }],
    });
  });

  it('ends the range at the last trade of a stale stock', async () => {
    await storeCloses({ '2026-02-02': 1 });

    expect(await requestCloses('1mo')).toEqual([1]);
  });

  it('ends with the live quote', async () => {
    await storeCloses({ '2026-07-09': 2 });
    await storeLivePrice('2026-07-10T15:00:00Z', 2.5);

    expect(await requestCloses('1mo')).toEqual([2, 2.5]);
  });

  it('repairs a split that the provider has not applied', async () => {
    await storeCloses({ '2026-07-09': 0.02, '2026-07-10': 1.8 });
    await storeReverseSplit('2026-07-10', 100);

    expect(await requestCloses('1mo')).toEqual([2, 1.8]);
  });

  it('makes no provider call', async () => {
    await storeCloses({ '2026-07-10': 2 });

    await requestCandles('1y');

    expect(provider.fetchDailyBars).not.toHaveBeenCalled();
  });
});

describe('GET /candles for 5y', () => {
  it("sorts the provider's bars and removes duplicates", async () => {
    await storeCloses({ '2026-06-03': 3 });
    provider.fetchDailyBars.mockResolvedValue([
      ...buildDailyBars({ '2026-06-03': 3, '2026-06-01': 1, '2026-06-02': 2 }),
      ...buildDailyBars({ '2026-06-02': 2 }),
    ]);

    expect(listCloses((await requestCandles('5y')).body.items)).toEqual([
      ['2026-06-01', 1],
      ['2026-06-02', 2],
      ['2026-06-03', 3],
    ]);
  });

  it('rescales older bars that the provider sent before a split', async () => {
    await storeCloses({ '2026-07-09': 20, '2026-07-10': 21 });
    provider.fetchDailyBars.mockResolvedValue(buildDailyBars({ '2022-03-01': 5, '2026-07-09': 2 }));

    expect(await requestCloses('5y')).toEqual([50, 20, 21]);
  });

  it('repairs an unapplied split that is older than the stored bars', async () => {
    await storeCloses({ '2026-07-10': 3 });
    await storeReverseSplit('2022-03-02', 10);
    provider.fetchDailyBars.mockResolvedValue(
      buildDailyBars({ '2022-03-01': 0.5, '2022-03-02': 4, '2026-07-10': 3 }),
    );

    expect(await requestCloses('5y')).toEqual([5, 4, 3]);
  });

  it('calls the provider once for concurrent and repeated requests', async () => {
    await storeCloses({ '2026-07-10': 2 });

    await Promise.all([requestCandles('5y'), requestCandles('5y')]);
    await requestCandles('5y');

    expect(provider.fetchDailyBars).toHaveBeenCalledOnce();
  });

  it('returns the stored bars when the provider fails', async () => {
    await storeCloses({ '2026-07-10': 2 });
    provider.fetchDailyBars.mockRejectedValue(new ProviderError('unavailable', 'HTTP 502'));

    expect(await requestCloses('5y')).toEqual([2]);
  });
});
