import { expect, test } from '@playwright/test';

import { dragElement } from './dragByTouch';
import { openApp } from './openApp';

const SAVED_AT = '2026-07-01T00:00:00.000Z';
const MAX_MOUNTED_ROW_COUNT = 40;

function buildStorageEntries(storeName, recordCount, fields) {
  return Array.from({ length: recordCount }, (_, index) => {
    const data = { id: `${index}`, name: `Saved ${index}`, order: index, createdAt: SAVED_AT };
    return [
      `store/${storeName}/${index}`,
      JSON.stringify({ version: 1, data: { ...data, ...fields } }),
    ];
  });
}

test.beforeEach(async ({ page }) => {
  const items = Array.from({ length: 100 }, (_, index) => ({
    symbol: `S${index}.US`,
    addedAt: SAVED_AT,
  }));
  await page.addInitScript(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    [
      ...buildStorageEntries('presets', 1000, { maxPrice: 1, updatedAt: SAVED_AT }),
      ...buildStorageEntries('watchlists', 50, { sort: 'ticker', items }),
    ],
  );
  await openApp(page);
});

test('mounts only the nearby rows of 1,000 presets', async ({ page }) => {
  await page.getByRole('tab', { name: 'Screener' }).click();

  await page.getByRole('button', { name: 'Presets' }).click();

  const rows = page.getByRole('button', { name: /^Saved \d/ });
  await rows.first().waitFor();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('mounts only the nearby rows of the last of 50 full watchlists', async ({ page }) => {
  await page.getByRole('tab', { name: 'Watchlists' }).click();

  await page.getByRole('button', { name: 'Saved 49, 100 stocks' }).click();

  const rows = page.getByRole('button', { name: /^S\d+, US/ });
  await rows.first().waitFor();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('closes a swiped row that a full watchlist recycles', async ({ page }) => {
  await page.getByRole('tab', { name: 'Watchlists' }).click();
  await page.getByRole('button', { name: 'Saved 0, 100 stocks' }).click();
  const rows = page.getByRole('button', { name: /Unavailable/ });

  await dragElement(rows.first(), [-180, 0]);
  await page.getByText('S0 removed').waitFor();

  await expect
    .poll(() =>
      rows.evaluateAll((elements) =>
        Math.min(...elements.map((row) => row.getBoundingClientRect().x)),
      ),
    )
    .toBe(0);
});
