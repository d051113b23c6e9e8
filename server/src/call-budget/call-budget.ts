import type { CoreDependencies } from '../dependencies.js';
import { ProviderError } from '../providers/provider-error.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { calculateAvailableCalls, type CallPurpose } from './allocation.js';
import { addCalls, loadDailyUsage, tryAddCalls, type DailyUsage } from './daily-usage.js';

/** Counts the requests that the provider refused for quota although our own count allowed them. */
const REFUSAL_COUNTER = 'quotaRefusals';
/** Jobs resume at 00:00 UTC, when the provider's clock may still count the previous day. */
const MAX_QUOTA_RESET_LAG_MS = 5 * MINUTE_MS;

/** Both methods apply to the UTC day of the charge, also when the response arrives after it. */
export interface Charge {
  refund(): Promise<void>;
  /** Blocks every purpose in every process. */
  markQuotaExhausted(): Promise<void>;
}

/** One purpose's share of the market-data quota. All processes on a database share it. */
export interface CallBudget {
  /** Rejects with a `quotaExceeded` ProviderError when fewer than `callCount` calls remain. */
  chargeCalls(callCount: number): Promise<Charge>;
  getAvailableCalls(): Promise<number>;
}

/** Caps accrue, reserves expire and the quota resets only on the hour. */
function getSecondsUntilNextHour(time: Date): number {
  return (HOUR_MS - (time.getTime() % HOUR_MS)) / 1000;
}

export function createCallBudget(
  { database, clock }: CoreDependencies,
  purpose: CallPurpose,
  dailyLimit: number,
): CallBudget {
  function countAvailableCalls(usage: DailyUsage, time: Date): number {
    return REFUSAL_COUNTER in usage ? 0 : calculateAvailableCalls(purpose, usage, dailyLimit, time);
  }

  return {
    async chargeCalls(callCount) {
      const time = clock.now();
      const key = { budget: purpose, time };
      const isCharged = await tryAddCalls(database, key, callCount, (usage) =>
        countAvailableCalls(usage, time),
      );
      if (!isCharged) {
        throw new ProviderError(
          'quotaExceeded',
          `callCount (${callCount}) exceeds the remaining ${purpose} budget`,
          getSecondsUntilNextHour(time),
        );
      }
      return {
        refund: () => addCalls(database, key, -callCount),
        markQuotaExhausted: async () => {
          if (time.getTime() % DAY_MS > MAX_QUOTA_RESET_LAG_MS) {
            await addCalls(database, { budget: REFUSAL_COUNTER, time }, 1);
          }
        },
      };
    },

    async getAvailableCalls() {
      const time = clock.now();
      return countAvailableCalls(await loadDailyUsage(database, time), time);
    },
  };
}
