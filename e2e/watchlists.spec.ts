import { expect, test, type Page } from '@playwright/test';

import { dragElement } from './dragByTouch';
import { openApp } from './openApp';

async function createWatchlist(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Watchlists' }).click();
  await page.getByRole('button', { name: 'New watchlist' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('shows the recycled rows closed after the first is swiped away', async ({ page }) => {
  await openApp(page);
  await createWatchlist(page, 'Swing');
  await page.getByRole('button', { name: 'Find stocks' }).click();
  await page.getByRole('textbox').fill('c');
  for (const resultIndex of [0, 1, 2]) {
    await page
      .getByRole('button', { name: /volume/ })
      .nth(resultIndex)
      .click();
  }
  await page.getByRole('button', { name: 'Done' }).click();
  const rows = page.getByRole('button', { name: /market cap/ });
  await expect(rows).toHaveCount(3);

  await dragElement(rows.first(), [-180, 0]);

  await expect
    .poll(() =>
      rows.evaluateAll((elements) => elements.map((row) => row.getBoundingClientRect().x)),
    )
    .toEqual([0, 0]);
});

test('keeps the order of a dragged list after a reload', async ({ page }) => {
  await openApp(page);
  await createWatchlist(page, 'Swing');
  await createWatchlist(page, 'Biotech');
  await page.getByRole('button', { name: 'Back' }).click();

  await dragElement(page.getByTestId('dragHandle').first(), [0, 100]);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((text) => text.includes('"name":"Swing","order":1')),
  );
  await page.reload();
  await page.getByRole('tab', { name: 'Watchlists' }).click();

  await expect(page.getByRole('button', { name: /0 stocks/ })).toContainText(['Biotech', 'Swing']);
});
