import { describe, expect, it } from 'vitest';

import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { createCallBudget } from './call-budget.js';

const dependencies = await setUpTestDependencies();
const { clock } = dependencies;
const sessionBudget = createCallBudget(dependencies, 'usSession', 100_000);
const lookupBudget = createCallBudget(dependencies, 'apiLookups', 100_000);

describe('createCallBudget', () => {
  it('rejects a charge over the budget with the time until the next hour', async () => {
    clock.setTime('2026-07-10T00:45:00Z');
    await lookupBudget.chargeCalls(500);

    await expect(lookupBudget.chargeCalls(1)).rejects.toMatchObject({
      kind: 'quotaExceeded',
      retryAfterSeconds: 900,
    });
  });

  it("deducts one purpose's calls from what another may spend", async () => {
    await lookupBudget.chargeCalls(300);

    expect(await sessionBudget.getAvailableCalls()).toBe(99_700);
  });

  it('restores refunded calls', async () => {
    const charge = await sessionBudget.chargeCalls(100);
    await charge.refund();

    expect(await sessionBudget.getAvailableCalls()).toBe(100_000);
  });

  it('blocks every purpose once the provider reports an exhausted quota', async () => {
    const charge = await lookupBudget.chargeCalls(10);
    await charge.markQuotaExhausted();

    expect(await sessionBudget.getAvailableCalls()).toBe(0);
  });

  it("does not block a new day for the previous day's refusal", async () => {
    clock.setTime('2026-07-10T23:59:59Z');
    const charge = await sessionBudget.chargeCalls(1);
    clock.setTime('2026-07-11T00:00:01Z');
    await charge.markQuotaExhausted();

    expect(await sessionBudget.getAvailableCalls()).toBe(100_000);
  });

  it("does not block a new day when the provider's reset lags our clock", async () => {
    clock.setTime('2026-07-11T00:00:01Z');
    const charge = await sessionBudget.chargeCalls(1);
    await charge.markQuotaExhausted();

    expect(await sessionBudget.getAvailableCalls()).toBe(99_999);
  });
});
