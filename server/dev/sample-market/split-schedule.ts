import type { SeededRandom } from './random.js';

const SPLIT_RATIOS = [5, 5, 6, 8, 10, 10, 10, 12, 15, 20];
const LATE_ADJUSTMENT_PROBABILITY = 0.3;
const LATE_ADJUSTMENT_SESSION_COUNT = 180;

/**
 * A company that dilutes its shares steadily, and restores its price with a reverse split at the
 * end of every cycle. The traded price therefore stays in one range over any number of years.
 */
export interface SplitSchedule {
  /** Old shares per new share. */
  ratio: number;
  cycleSessionCount: number;
  sessionOffset: number;
  /** The sessions after a split for which the provider's history is still unadjusted. */
  adjustmentDelay: number;
}

export function drawSplitSchedule(random: SeededRandom): SplitSchedule {
  const cycleSessionCount = random.drawInteger(350, 800);
  const isAdjustedLate = random.drawBoolean(LATE_ADJUSTMENT_PROBABILITY);
  return {
    ratio: random.drawItem(SPLIT_RATIOS),
    cycleSessionCount,
    sessionOffset: random.drawInteger(0, cycleSessionCount),
    adjustmentDelay: isAdjustedLate ? LATE_ADJUSTMENT_SESSION_COUNT : 0,
  };
}

function getCyclePosition(schedule: SplitSchedule, sessionIndex: number): number {
  return (sessionIndex + schedule.sessionOffset) / schedule.cycleSessionCount;
}

/** Counts the splits up to and including the session. */
export function countSplits(schedule: SplitSchedule, sessionIndex: number): number {
  return Math.floor(getCyclePosition(schedule, sessionIndex));
}

/** Returns the session's share count relative to the middle of a cycle. */
export function getDilutionFactor(schedule: SplitSchedule | null, sessionIndex: number): number {
  return schedule ? schedule.ratio ** ((getCyclePosition(schedule, sessionIndex) % 1) - 0.5) : 1;
}

/** Returns the factor that the provider has applied to a session's prices by `latestIndex`. */
export function getAdjustmentFactor(
  schedule: SplitSchedule | null,
  sessionIndex: number,
  latestIndex: number,
): number {
  if (!schedule) {
    return 1;
  }
  const appliedCount = countSplits(schedule, latestIndex - schedule.adjustmentDelay);
  return schedule.ratio ** Math.max(0, appliedCount - countSplits(schedule, sessionIndex));
}
