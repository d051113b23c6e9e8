import { describe, expect, it } from 'vitest';

import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { loadTradingCalendar, storeHolidays } from './holiday-queries.js';

const { database } = await setUpTestDependencies();

async function storeClosures(market, dates) {
  await storeHolidays(
    database,
    market,
    dates.map((date) => ({ date, earlyCloseTime: null })),
  );
}

async function isUsTradingDay(date) {
  return (await loadTradingCalendar(database)).isTradingDay('US', date);
}

describe('storeHolidays', () => {
  it('removes a holiday that the provider has withdrawn', async () => {
    await storeClosures('US', ['2026-01-01', '2026-11-11']);

    await storeClosures('US', ['2026-01-01']);

    expect(await isUsTradingDay('2026-11-11')).toBe(true);
  });

  it.each([
    ["the next year's list", 'US', ['2027-01-01']],
    ["another market's list", 'LSE', ['2026-01-01']],
    ['an empty list', 'US', []],
  ])('keeps a stored holiday after %s', async (_list, market, dates) => {
    await storeClosures('US', ['2026-11-26']);

    await storeClosures(market, dates);

    expect(await isUsTradingDay('2026-11-26')).toBe(false);
  });

  it('accepts a list that repeats a date', async () => {
    await storeClosures('US', ['2026-11-26', '2026-11-26']);

    expect(await isUsTradingDay('2026-11-26')).toBe(false);
  });
});
