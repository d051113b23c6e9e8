import { buildQuote } from '../../test/buildQuote';
import { getSplitPriceFactor } from './splitAdjustment';

const splits = [
  { date: '2026-03-02', newShares: 2, oldShares: 1 },
  { date: '2026-07-10', newShares: 1, oldShares: 100 },
];

describe('getSplitPriceFactor', () => {
  it.each([
    ['2026-07-10', 1],
    ['2026-07-09', 100],
    ['2026-01-05', 50],
  ])('converts a price of %s by a factor of %d', (priceDate, expectedFactor) => {
    const quote = buildQuote({ splits, sessionDate: '2026-07-10' });

    expect(getSplitPriceFactor(quote, priceDate)).toBe(expectedFactor);
  });

  it('ignores a split that the quote does not reflect yet', () => {
    expect(
      getSplitPriceFactor(buildQuote({ splits, sessionDate: '2026-07-09' }), '2026-07-01'),
    ).toBe(1);
  });
});
