import { beforeEach, describe, expect, it } from 'vitest';

import { buildFlatBar, listCloses, setUpCandleClient } from '../../test/candle-client.js';
import { ProviderError } from '../providers/provider-error.js';

const { provider, requestCandles, storeCloses, storeLivePrice, storeReverseSplit } =
  await setUpCandleClient();

/** Takes `[time, close]` pairs. */
function setProviderBars(closes) {
  provider.fetchIntradayBars.mockResolvedValue(
    closes.map(([time, close]) => ({ startTime: new Date(time), ...buildFlatBar(close) })),
  );
}

async function requestItems(range) {
  return (await requestCandles(range)).body.items;
}

beforeEach(async () => {
  await storeCloses({ '2026-07-08': 2, '2026-07-09': 2 });
});

describe('GET /candles for an intraday range', () => {
  it.each([
    ['1d', '5m', 1, 5],
    ['5d', '1h', 5, 1],
  ])(
    'divides six sessions for %s at interval %s',
    async (range, interval, itemCount, warmupCount) => {
      setProviderBars([1, 2, 6, 7, 8, 9].map((day) => [`2026-07-0${day}T19:55Z`, 2]));

      expect((await requestCandles(range)).body).toMatchObject({
        interval,
        items: { length: itemCount },
        warmupItems: { length: warmupCount },
      });
    },
  );

  it('sorts the bars, and drops duplicates and those without a price', async () => {
    setProviderBars([
      ['2026-07-09T19:55Z', 2],
      ['2026-07-09T19:45Z', 0],
      ['2026-07-09T19:50Z', 1.9],
      ['2026-07-09T19:50Z', 1.9],
    ]);

    expect(listCloses(await requestItems('1d'))).toEqual([
      ['2026-07-09T19:50:00.000Z', 1.9],
      ['2026-07-09T19:55:00.000Z', 2],
    ]);
  });

  it('extends the last candle to a quote inside its interval', async () => {
    setProviderBars([['2026-07-10T15:00Z', 2]]);
    await storeLivePrice('2026-07-10T15:03Z', 2.2);

    expect(await requestItems('1d')).toMatchObject([{ open: 2, high: 2.2, low: 2, close: 2.2 }]);
  });

  it("appends the quote to the previous session when today's bars are not published", async () => {
    setProviderBars([['2026-07-09T19:55Z', 2]]);
    await storeLivePrice('2026-07-10T15:03Z', 2.2);

    expect(listCloses(await requestItems('1d'))).toEqual([
      ['2026-07-09T19:55:00.000Z', 2],
      ['2026-07-10T15:00:00.000Z', 2.2],
    ]);
  });

  it('leaves out the bars that are newer than the quote', async () => {
    setProviderBars([
      ['2026-07-10T15:00Z', 2],
      ['2026-07-10T15:05Z', 2.4],
    ]);
    await storeLivePrice('2026-07-10T15:05Z', 2.2);

    expect(await requestItems('1d')).toMatchObject([{ close: 2.2 }]);
  });

  it('adjusts prices and volumes before a split', async () => {
    setProviderBars([
      ['2026-07-08T19:30Z', 0.25],
      ['2026-07-09T19:30Z', 2],
    ]);
    await storeReverseSplit('2026-07-09', 10);

    expect(await requestItems('5d')).toMatchObject([
      { close: 2.5, volume: 100 },
      { close: 2, volume: 1000 },
    ]);
  });

  it('does not adjust twice for a split that is recorded a day late', async () => {
    setProviderBars([
      ['2026-07-08T19:30Z', 2.1],
      ['2026-07-09T19:30Z', 2],
    ]);
    await storeReverseSplit('2026-07-09', 10);

    expect(await requestItems('5d')).toMatchObject([{ close: 2.1 }, { close: 2 }]);
  });

  it('returns daily candles when the provider has no intraday bars', async () => {
    expect((await requestCandles('1d')).body).toMatchObject({
      interval: '1d',
      items: [{ time: '2026-07-08' }, { time: '2026-07-09' }],
    });
  });

  it('returns daily candles when the provider fails', async () => {
    provider.fetchIntradayBars.mockRejectedValue(new ProviderError('timeout', 'Timed out'));

    expect((await requestCandles('1d')).body.interval).toBe('1d');
  });

  it('caches the answer that the provider does not know the symbol', async () => {
    provider.fetchIntradayBars.mockRejectedValue(new ProviderError('notFound', 'HTTP 404'));

    await requestCandles('1d');
    await requestCandles('1d');

    expect(provider.fetchIntradayBars).toHaveBeenCalledOnce();
  });
});
