import { buildQuote } from '../../test/buildQuote';
import { getYearRange } from './yearRange';

describe('getYearRange', () => {
  it('positions the price between the low and the high', () => {
    const quote = buildQuote({ price: 2, low52: 1, high52: 5 });

    expect(getYearRange(quote)).toEqual({ low: 1, high: 5, position: 0.25 });
  });

  it('includes the current session', () => {
    const quote = buildQuote({ dayLow: 0.5, dayHigh: 7, low52: 1, high52: 5 });

    expect(getYearRange(quote)).toMatchObject({ low: 0.5, high: 7 });
  });

  it('centres a price that never changed', () => {
    const quote = buildQuote({ price: 1, dayLow: null, dayHigh: null, low52: 1, high52: 1 });

    expect(getYearRange(quote).position).toBe(0.5);
  });

  it('returns null without a 52-week history', () => {
    expect(getYearRange(buildQuote({ low52: null, high52: null }))).toBeNull();
  });
});
