import { expect, test, type Locator, type Page } from '@playwright/test';

import { openApp } from './openApp';

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_DELAY_MS = 40;

async function dragByTouch(page: Page, element: Locator, offset: { x: number; y: number }) {
  const box = await element.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    const progress = stepIndex / DRAG_STEP_COUNT;
    const x = box.x + box.width / 2 + offset.x * progress;
    const y = box.y + box.height / 2 + offset.y * progress;
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    await page.waitForTimeout(DRAG_STEP_DELAY_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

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

  await dragByTouch(page, rows.first(), { x: -180, y: 0 });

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

  await dragByTouch(page, page.getByTestId('dragHandle').first(), { x: 0, y: 100 });
  await page.waitForFunction(() =>
    Object.values(localStorage).some((text) => text.includes('"name":"Swing","order":1')),
  );
  await page.reload();
  await page.getByRole('tab', { name: 'Watchlists' }).click();

  await expect(page.getByRole('button', { name: /0 stocks/ })).toContainText(['Biotech', 'Swing']);
});
