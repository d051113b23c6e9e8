import { getItem } from './get-item.js';

const GOLDEN_RATIO_INCREMENT = 0x9e3779b9 | 0;
const UINT32_RANGE = 2 ** 32;

function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  const second = Math.imul(first ^ (first >>> 15), 0x735a2d97);
  return second ^ (second >>> 15);
}

/** A SplitMix32 generator. The same integer keys always give the same sequence. */
export class SeededRandom {
  private state = 0;

  constructor(...keys: number[]) {
    for (const key of keys) {
      this.state = mixBits((this.state + GOLDEN_RATIO_INCREMENT) ^ key);
    }
  }

  /** Returns a value from 0 up to, but not including, 1. */
  drawFraction(): number {
    this.state = (this.state + GOLDEN_RATIO_INCREMENT) | 0;
    return (mixBits(this.state) >>> 0) / UINT32_RANGE;
  }

  drawNumber(min: number, max: number): number {
    return min + this.drawFraction() * (max - min);
  }

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawNumber(min, max + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Approximates a standard normal value, and stays between -3 and 3. */
  drawNormal(): number {
    return 2 * (this.drawFraction() + this.drawFraction() + this.drawFraction()) - 3;
  }

  /** Returns a positive factor with median 1, whose logarithm has deviation `spread`. */
  drawFactor(spread: number): number {
    return Math.exp(spread * this.drawNormal());
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return getItem(items, this.drawInteger(0, items.length - 1));
  }
}

/** The first key of each generator, so that no two uses share a sequence. */
export const RANDOM_STREAMS = {
  company: 1,
  identity: 2,
  fundamentals: 3,
  trend: 4,
  priceBlock: 5,
  trading: 6,
  intraday: 7,
};
