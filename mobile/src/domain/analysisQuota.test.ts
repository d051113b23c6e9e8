import { getRemainingFreeCount, incrementUsage } from './analysisQuota';

describe('getRemainingFreeCount', () => {
  it.each([
    [0, 3],
    [3, 0],
    [10, 0],
  ])('subtracts %i used analyses to leave %i', (used, expectedCount) => {
    expect(getRemainingFreeCount({ date: '2026-07-10', used }, '2026-07-10')).toBe(expectedCount);
  });

  it('ignores the usage of another date', () => {
    expect(getRemainingFreeCount({ date: '2026-07-09', used: 3 }, '2026-07-10')).toBe(3);
  });
});

describe('incrementUsage', () => {
  it('starts from 1 on a new date', () => {
    expect(incrementUsage({ date: '2026-07-09', used: 3 }, '2026-07-10')).toEqual({
      date: '2026-07-10',
      used: 1,
    });
  });
});
