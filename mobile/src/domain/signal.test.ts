import { buildQuote } from '../../test/buildQuote';
import { computeSignal, getVotes } from './signal';

describe('getVotes', () => {
  it.each([
    [29.9, 2],
    [30, 0],
    [70, 0],
    [70.1, -2],
    [null, null],
  ])('gives an RSI of %s a vote of %s', (rsi14, expectedVote) => {
    expect(getVotes(buildQuote({ rsi14 })).rsi).toBe(expectedVote);
  });

  it.each([
    [0.0004, 0.00039, 2],
    [0.0004, 0.00041, -2],
    [0.3, 0.1 + 0.2, 0],
    [0.4, null, null],
  ])('gives a price of %s against an average of %s a vote of %s', (price, sma50, expectedVote) => {
    expect(getVotes(buildQuote({ price, sma50 })).sma).toBe(expectedVote);
  });

  it.each([
    [-1e-12, -2e-12, 2],
    [0.01, 0.02, -2],
    [0, 0, 0],
    [null, null, null],
  ])('gives a MACD of %s against a signal of %s a vote of %s', (macd, macdSignal, expectedVote) => {
    expect(getVotes(buildQuote({ macd, macdSignal })).macd).toBe(expectedVote);
  });
});

describe('computeSignal', () => {
  it('weights the technical score 0.6 and the analyst score 0.4', () => {
    expect(computeSignal({ rsi: 2, sma: 2, macd: 2 }, 'buy')).toEqual({
      rating: 'strongBuy',
      score: 1.6,
      techScore: 2,
      analystScore: 1,
    });
  });

  it('uses the technical score alone without a consensus', () => {
    expect(computeSignal({ rsi: 0, sma: 2, macd: 2 }, null).score).toBe(1.333333);
  });

  it.each([
    [1.2, 'strongBuy', 2, 'hold'],
    [0.4, 'buy', 2, 'strongSell'],
    [0, 'hold', 0, 'hold'],
    [-0.4, 'sell', -2, 'strongBuy'],
    [-1.2, 'strongSell', -2, 'hold'],
  ])('rates a score of exactly %s as %s', (score, rating, vote, consensus) => {
    expect(computeSignal({ rsi: vote, sma: vote, macd: vote }, consensus)).toMatchObject({
      score,
      rating,
    });
  });

  it.each(['rsi', 'sma', 'macd'])('gives no rating without the %s vote', (name) => {
    expect(computeSignal({ rsi: 2, sma: 2, macd: 2, [name]: null }, 'buy')).toBeNull();
  });
});
