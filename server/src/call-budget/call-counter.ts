import type { CallBudget, Charge } from './call-budget.js';

/** Counts calls in memory without limiting them, for a command that runs without a database. */
export class CallCounter implements Pick<CallBudget, 'chargeCalls'> {
  callCount = 0;

  chargeCalls(callCount: number): Promise<Charge> {
    this.callCount += callCount;
    return Promise.resolve({
      refund: () => {
        this.callCount -= callCount;
        return Promise.resolve();
      },
      markQuotaExhausted: () => Promise.resolve(),
    });
  }
}
