import type { PriceBar } from '../../src/providers/market-data-provider.js';
import type { SampleCompany } from './companies.js';
import { getItem } from './get-item.js';
import { createBarReader, roundPrice } from './price-history.js';
import { RANDOM_STREAMS, SeededRandom } from './random.js';
import { getDilutionFactor } from './split-schedule.js';

/** From this multiple of the base volume, a session has news and heavy pre-market trading. */
const NEWS_VOLUME_FACTOR = 6;
const OPENING_VOLUME_SHARES = { ordinary: 0.08, news: 0.45 };

/** The values at each minute boundary of a session: index 0 is the open. */
interface IntradayPath {
  prices: number[];
  cumulativeVolumes: number[];
}

/** Appends a random walk that ends at `endPrice` on `endIndex` and stays in the bar's range. */
function extendPrices(
  random: SeededRandom,
  prices: number[],
  { high, low }: PriceBar,
  [endIndex, endPrice]: [number, number],
): void {
  const startPrice = getItem(prices, prices.length - 1);
  const offsets: number[] = [];
  let lastOffset = 0;
  while (prices.length + offsets.length <= endIndex) {
    lastOffset += 0.035 * (high - low) * random.drawNormal();
    offsets.push(lastOffset);
  }
  const drift = (endPrice - startPrice - lastOffset) / offsets.length;
  offsets.forEach((offset, index) => {
    const price = startPrice + offset + drift * (index + 1);
    const reflectedPrice = Math.min(Math.max(price, 2 * low - price), 2 * high - price);
    prices.push(Math.min(high, Math.max(low, reflectedPrice)));
  });
}

/** A rising session reaches its low first, and a falling one its high. */
function drawPrices(random: SeededRandom, bar: PriceBar, minuteCount: number): number[] {
  const isRising = bar.close >= bar.open;
  const firstIndex = Math.ceil(minuteCount * random.drawNumber(0.03, 0.3));
  const secondIndex = Math.floor(minuteCount * random.drawNumber(0.5, 0.95));
  const prices = [bar.open];
  extendPrices(random, prices, bar, [firstIndex, isRising ? bar.low : bar.high]);
  extendPrices(random, prices, bar, [secondIndex, isRising ? bar.high : bar.low]);
  extendPrices(random, prices, bar, [minuteCount, bar.close]);
  return prices;
}

/** Volume is heaviest at both ends of the session. The first minute includes `openingShare`. */
function drawCumulativeVolumes(
  random: SeededRandom,
  volume: number,
  openingShare: number,
  minuteCount: number,
): number[] {
  const cumulativeWeights = [0];
  let totalWeight = 0;
  for (let index = 0; index < minuteCount; index++) {
    const middayDistance = index / minuteCount - 0.55;
    totalWeight += (0.06 + middayDistance * middayDistance) / random.drawNumber(0.08, 1);
    cumulativeWeights.push(totalWeight);
  }
  return cumulativeWeights.map((weight, index) =>
    index === 0 ? 0 : volume * (openingShare + ((1 - openingShare) * weight) / totalWeight),
  );
}

/** Returns a path whose open, high, low, close and volume are those of the session's daily bar. */
export function simulateIntradayPath(
  company: SampleCompany,
  sessionIndex: number,
  minuteCount: number,
): IntradayPath {
  const random = new SeededRandom(RANDOM_STREAMS.intraday, company.index, sessionIndex);
  const bar = createBarReader(company)(sessionIndex);
  const baseVolume = company.baseVolume * getDilutionFactor(company.splitSchedule, sessionIndex);
  const hasNews = bar.volume >= NEWS_VOLUME_FACTOR * baseVolume;
  const openingShare = OPENING_VOLUME_SHARES[hasNews ? 'news' : 'ordinary'];
  return {
    prices: drawPrices(random, bar, minuteCount),
    cumulativeVolumes: drawCumulativeVolumes(random, bar.volume, openingShare, minuteCount),
  };
}

/** Aggregates the minutes from `startIndex` up to, but not including, `endIndex`. */
export function aggregateMinutes(
  { prices, cumulativeVolumes }: IntradayPath,
  startIndex: number,
  endIndex: number,
): PriceBar {
  const barPrices = prices.slice(startIndex, endIndex + 1);
  return {
    open: roundPrice(getItem(prices, startIndex)),
    high: roundPrice(Math.max(...barPrices)),
    low: roundPrice(Math.min(...barPrices)),
    close: roundPrice(getItem(prices, endIndex)),
    volume:
      Math.round(getItem(cumulativeVolumes, endIndex)) -
      Math.round(getItem(cumulativeVolumes, startIndex)),
  };
}
