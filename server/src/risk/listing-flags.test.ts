import { describe, expect, it } from 'vitest';

import {
  buildBars,
  buildReverseSplit,
  repeatValue,
  SESSION_DATE,
} from '../../test/bar-builders.js';
import {
  flagBelowMinimumBid,
  flagLimitedDisclosure,
  flagRecentReverseSplit,
} from './listing-flags.js';

describe('flagRecentReverseSplit', () => {
  it('gives the latest split and the count of the past 365 days', () => {
    const splits = [buildReverseSplit(5, '2025-07-10'), buildReverseSplit(15, '2026-07-09')];

    expect(flagRecentReverseSplit(splits, SESSION_DATE)).toEqual({
      code: 'recentReverseSplit',
      date: '2026-07-09',
      newShares: 1,
      oldShares: 15,
      splitCount: 2,
    });
  });

  it.each([
    ['of 366 days ago', buildReverseSplit(10, '2025-07-09')],
    ['that is scheduled', buildReverseSplit(10, '2026-07-13')],
    ['that adds shares', { date: SESSION_DATE, newShares: 2, oldShares: 1 }],
  ])('raises no flag for a split %s', (_description, split) => {
    expect(flagRecentReverseSplit([split], SESSION_DATE)).toBeNull();
  });
});

describe('flagBelowMinimumBid', () => {
  const barsUnderOneDollar = buildBars([1, ...repeatValue(0.99, 30)]);

  it('flags 30 consecutive Nasdaq closes under $1', () => {
    const flag = flagBelowMinimumBid('NASDAQ', barsUnderOneDollar, []);

    expect(flag).toEqual({ code: 'belowMinimumBid', sessionCount: 30 });
  });

  it('restarts the count at a close of $1', () => {
    const bars = buildBars([...repeatValue(0.99, 30), 1, ...repeatValue(0.99, 29)]);

    expect(flagBelowMinimumBid('NASDAQ', bars, [])).toBeNull();
  });

  it('raises no flag on another exchange', () => {
    expect(flagBelowMinimumBid('OTCQB', barsUnderOneDollar, [])).toBeNull();
  });

  it('counts the closes before a reverse split as they were traded', () => {
    const bars = buildBars([...repeatValue(1.5, 29), 0.9]);

    expect(flagBelowMinimumBid('NASDAQ', bars, [buildReverseSplit(10)]).sessionCount).toBe(30);
  });
});

describe('flagLimitedDisclosure', () => {
  it.each(['PINK', 'GREY', 'OTC'])('flags %s', (exchange) => {
    expect(flagLimitedDisclosure(exchange)).toEqual({ code: 'limitedDisclosure', exchange });
  });

  it.each(['OTCQX', 'OTCQB', 'NASDAQ'])('raises no flag for %s', (exchange) => {
    expect(flagLimitedDisclosure(exchange)).toBeNull();
  });
});
