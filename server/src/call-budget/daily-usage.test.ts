import { describe, expect, it } from 'vitest';

import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { loadDailyUsage, tryConsumeDailyBudget } from './daily-usage.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;
const BUDGET = { name: 'reports', dailyLimit: 10 };

describe('tryConsumeDailyBudget', () => {
  it('grants exactly the limit to concurrent callers', async () => {
    const results = await Promise.all(
      Array.from({ length: 30 }, () => tryConsumeDailyBudget(dependencies, BUDGET, 1)),
    );

    expect(results.filter(Boolean)).toHaveLength(10);
  });

  it('does not count refused calls', async () => {
    await tryConsumeDailyBudget(dependencies, BUDGET, 8);
    await tryConsumeDailyBudget(dependencies, BUDGET, 3);

    expect(await loadDailyUsage(database, clock.now())).toEqual({ reports: 8 });
  });

  it('resets at 00:00 UTC', async () => {
    clock.setTime('2026-07-10T23:59:59Z');
    await tryConsumeDailyBudget(dependencies, BUDGET, 10);
    clock.setTime('2026-07-11T00:00:00Z');

    expect(await tryConsumeDailyBudget(dependencies, BUDGET, 10)).toBe(true);
  });
});
