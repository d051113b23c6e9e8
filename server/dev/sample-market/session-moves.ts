import type { SeededRandom } from './random.js';

/** One session's movement. Returns are logarithmic, in units of the stock's volatility. */
interface SessionMove {
  /** From the previous close to the open. */
  gapReturn: number;
  /** From the open to the close. */
  sessionReturn: number;
  /** Scales the distance from the candle's body to its high and low. */
  wickScale: number;
  /** Relative to the stock's base volume. */
  volumeFactor: number;
}

const NEWS_EVENT_COUNT = 2;
const NEWS_EFFECT_SESSION_COUNT = 6;
const ACTIVITY_PERSISTENCE = 0.8;

/** Volatility and volume rise and fall together, over several sessions. */
function drawOrdinaryMoves(random: SeededRandom, sessionCount: number): SessionMove[] {
  const moves: SessionMove[] = [];
  let logActivity = 0;
  while (moves.length < sessionCount) {
    logActivity = ACTIVITY_PERSISTENCE * logActivity + 0.18 * random.drawNormal();
    const activity = Math.exp(logActivity);
    const sessionReturn = 0.75 * activity * random.drawNormal();
    moves.push({
      gapReturn: 0.3 * activity * random.drawNormal(),
      sessionReturn,
      wickScale: activity,
      volumeFactor: activity * (random.drawNumber(0.4, 1.1) + 0.4 * Math.abs(sessionReturn)),
    });
  }
  return moves;
}

/** A gap on heavy volume. The next sessions reverse most of a rise, but none of a fall. */
function addNewsEvent(random: SeededRandom, moves: SessionMove[]): void {
  const startIndex = random.drawInteger(0, moves.length - 1);
  const magnitude = 2.8 * random.drawFactor(0.75);
  const isRise = random.drawBoolean(0.55);
  const eventReturn = isRise ? magnitude : -0.8 * magnitude;
  const gapShare = random.drawNumber(0.4, 0.9);
  const extraVolume = (5 + 2 * magnitude) * random.drawFactor(0.35);

  moves.slice(startIndex, startIndex + NEWS_EFFECT_SESSION_COUNT).forEach((move, age) => {
    move.volumeFactor += extraVolume / (1 + age) ** 2.5;
    move.wickScale += (0.5 * magnitude) / (1 + age);
    if (age === 0) {
      move.gapReturn += eventReturn * gapShare;
      move.sessionReturn += eventReturn * (1 - gapShare);
    } else if (isRise) {
      move.sessionReturn -= (0.22 * magnitude) / age;
    }
  });
}

/** One to three weeks in one direction, which lead to RSI extremes and 52-week highs and lows. */
function addMomentumRun(random: SeededRandom, moves: SessionMove[]): void {
  const startIndex = random.drawInteger(0, moves.length - 1);
  const dailyReturn = random.drawItem([-1, 1, 1]) * random.drawNumber(0.5, 1.1);
  for (const move of moves.slice(startIndex, startIndex + random.drawInteger(6, 15))) {
    move.gapReturn += 0.65 * dailyReturn;
    move.sessionReturn += 0.35 * dailyReturn;
    move.wickScale *= 0.6;
    move.volumeFactor *= 1.5;
  }
}

export function drawSessionMoves(random: SeededRandom, sessionCount: number): SessionMove[] {
  const moves = drawOrdinaryMoves(random, sessionCount);
  addMomentumRun(random, moves);
  for (let eventIndex = 0; eventIndex < NEWS_EVENT_COUNT; eventIndex++) {
    addNewsEvent(random, moves);
  }
  return moves;
}
