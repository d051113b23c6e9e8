import type { SampleCompany } from './companies.js';
import { getItem } from './get-item.js';
import { RANDOM_STREAMS, SeededRandom } from './random.js';

/** The effect of a random shock on the following blocks: it builds up, then decays to nothing. */
const SHOCK_WEIGHTS = [5, 8, 9, 9, 8, 7, 6, 5, 4, 3, 2, 1];

/**
 * A long rise and a short fall, one level per block. Random shocks alone leave too few stocks at a
 * 52-week high to fill that list in the first minutes of a session.
 */
const CYCLE_LEVELS = [-54, -50, -45, -39, -33, -27, -21, -15, -9, -3, 3, 9, 16, -18, -42];
const CYCLICAL_SHOCK_SCALE = 0.25;

/** Returns the log distance from the base price before a block, in units of volatility. */
export function getTrendLevel({ index, cycleOffset }: SampleCompany, blockIndex: number): number {
  const shockLevel = SHOCK_WEIGHTS.reduce((level, weight, age) => {
    const random = new SeededRandom(RANDOM_STREAMS.trend, index, blockIndex - age);
    return level + weight * random.drawNormal();
  }, 0);
  if (cycleOffset === null) {
    return shockLevel;
  }
  const cycleLevel = getItem(CYCLE_LEVELS, (blockIndex + cycleOffset) % CYCLE_LEVELS.length);
  return cycleLevel + CYCLICAL_SHOCK_SCALE * shockLevel;
}
