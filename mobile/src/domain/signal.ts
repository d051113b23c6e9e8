import type { Quote } from '../api/types';

export const RATINGS = ['strongSell', 'sell', 'hold', 'buy', 'strongBuy'] as const;
export const OVERSOLD_RSI = 30;
export const OVERBOUGHT_RSI = 70;

export type Rating = (typeof RATINGS)[number];

export const RATING_SCORES: Record<Rating, number> = {
  strongSell: -2,
  sell: -1,
  hold: 0,
  buy: 1,
  strongBuy: 2,
};

const TECH_WEIGHT = 0.6;
const ANALYST_WEIGHT = 0.4;
const TIE_TOLERANCE = 1e-9;

/** Without rounding, 0.6 × 2 + 0.4 × −2 falls just short of the 0.4 threshold. */
const SCORE_DECIMAL_COUNT = 6;

/** A vote of ±1, scaled by 2. */
type Vote = -2 | 0 | 2;

type SignalInputs = Pick<Quote, 'price' | 'rsi14' | 'sma50' | 'macd' | 'macdSignal'>;

/** A vote is null when its input is missing. */
type Votes = Record<'rsi' | 'sma' | 'macd', Vote | null>;

interface Signal {
  rating: Rating;
  score: number;
  techScore: number;
  analystScore: number | null;
}

function getRsiVote(rsi: number | null): Vote | null {
  if (rsi === null) {
    return null;
  }
  if (rsi < OVERSOLD_RSI) {
    return 2;
  }
  return rsi > OVERBOUGHT_RSI ? -2 : 0;
}

function getComparisonVote(value: number | null, reference: number | null): Vote | null {
  if (value === null || reference === null) {
    return null;
  }
  const magnitude = Math.max(Math.abs(value), Math.abs(reference));
  if (Math.abs(value - reference) <= TIE_TOLERANCE * magnitude) {
    return 0;
  }
  return value > reference ? 2 : -2;
}

export function getVotes({ price, rsi14, sma50, macd, macdSignal }: SignalInputs): Votes {
  return {
    rsi: getRsiVote(rsi14),
    sma: getComparisonVote(price, sma50),
    macd: getComparisonVote(macd, macdSignal),
  };
}

function getRating(score: number): Rating {
  if (score >= 1.2) {
    return 'strongBuy';
  }
  if (score >= 0.4) {
    return 'buy';
  }
  if (score > -0.4) {
    return 'hold';
  }
  return score > -1.2 ? 'sell' : 'strongSell';
}

/** Returns null when any vote is missing. A null `consensus` leaves the technical score alone. */
export function computeSignal({ rsi, sma, macd }: Votes, consensus: Rating | null): Signal | null {
  if (rsi === null || sma === null || macd === null) {
    return null;
  }
  const techScore = (rsi + sma + macd) / 3;
  const analystScore = consensus === null ? null : RATING_SCORES[consensus];
  const unroundedScore =
    analystScore === null ? techScore : TECH_WEIGHT * techScore + ANALYST_WEIGHT * analystScore;
  const score = Number(unroundedScore.toFixed(SCORE_DECIMAL_COUNT));
  return { rating: getRating(score), score, techScore, analystScore };
}

/** Explains why `quote` lacks an input of the signal. */
export function getNoRatingReason(quote: Quote): 'unverifiedGap' | 'flatPrice' | 'shortHistory' {
  if (quote.hasUnverifiedGap) {
    return 'unverifiedGap';
  }
  // The 50-day average needs the longest history, so with it only a flat price removes an input.
  return quote.sma50 === null ? 'shortHistory' : 'flatPrice';
}
