import type { PriceBar } from '../../src/providers/market-data-provider.js';
import type { SampleCompany } from './companies.js';
import { getItem } from './get-item.js';
import { getTrendLevel } from './price-trend.js';
import { RANDOM_STREAMS, SeededRandom } from './random.js';
import { drawSessionMoves } from './session-moves.js';
import { getDilutionFactor } from './split-schedule.js';

/**
 * History is simulated in blocks of sessions. A block starts and ends at trend levels that depend
 * only on its index, so any date can be computed without simulating the years before it.
 */
const BLOCK_SESSION_COUNT = 60;

const MIN_PRICE = 0.0001;

/** Rounds to a tick: 0.0001 below 1, 0.01 below 1,000, and 1 from there. */
export function roundPrice(price: number): number {
  if (price < 1) {
    return Math.max(MIN_PRICE, Math.round(price * 10_000) / 10_000);
  }
  return price < 1000 ? Math.round(price * 100) / 100 : Math.round(price);
}

function convertToPrice(
  { basePrice, priceFloor, volatility }: SampleCompany,
  level: number,
  dilution: number,
): number {
  return roundPrice((priceFloor + basePrice * Math.exp(volatility * level)) / dilution);
}

/** Most wicks are short and a few are long. */
function drawWick(random: SeededRandom, wickScale: number): number {
  return 1.3 * wickScale * random.drawFraction() * random.drawFraction();
}

function simulateBlock(company: SampleCompany, blockIndex: number): PriceBar[] {
  const random = new SeededRandom(RANDOM_STREAMS.priceBlock, company.index, blockIndex);
  const moves = drawSessionMoves(random, BLOCK_SESSION_COUNT);
  const totalReturn = moves.reduce((sum, move) => sum + move.gapReturn + move.sessionReturn, 0);
  let level = getTrendLevel(company, blockIndex);
  const drift = (getTrendLevel(company, blockIndex + 1) - level - totalReturn) / moves.length;
  const firstSessionIndex = blockIndex * BLOCK_SESSION_COUNT - company.index;

  return moves.map(({ gapReturn, sessionReturn, wickScale, volumeFactor }, offset) => {
    const dilution = getDilutionFactor(company.splitSchedule, firstSessionIndex + offset);
    const openLevel = level + gapReturn + drift / 2;
    level = openLevel + sessionReturn + drift / 2;
    const highLevel = Math.max(openLevel, level) + drawWick(random, wickScale);
    const lowLevel = Math.min(openLevel, level) - drawWick(random, wickScale);
    return {
      open: convertToPrice(company, openLevel, dilution),
      high: convertToPrice(company, highLevel, dilution),
      low: convertToPrice(company, lowLevel, dilution),
      close: convertToPrice(company, level, dilution),
      volume: Math.ceil(company.baseVolume * dilution * volumeFactor),
    };
  });
}

/** Returns a reader of the company's unadjusted bars, which is fastest in session order. */
export function createBarReader(company: SampleCompany): (sessionIndex: number) => PriceBar {
  let block: { index: number; bars: PriceBar[] } | undefined;
  return (sessionIndex) => {
    // The company's index staggers the block boundaries across the market.
    const position = sessionIndex + company.index;
    const blockIndex = Math.floor(position / BLOCK_SESSION_COUNT);
    if (block?.index !== blockIndex) {
      block = { index: blockIndex, bars: simulateBlock(company, blockIndex) };
    }
    return getItem(block.bars, position % BLOCK_SESSION_COUNT);
  };
}

export function hasTrades(
  { index, tradeProbability }: SampleCompany,
  sessionIndex: number,
): boolean {
  return (
    tradeProbability === 1 ||
    new SeededRandom(RANDOM_STREAMS.trading, index, sessionIndex).drawBoolean(tradeProbability)
  );
}
