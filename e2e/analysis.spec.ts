import { expect, test } from '@playwright/test';

import { openApp } from './openApp';

async function openAnalysisTab(page) {
  await page.getByRole('tab', { name: 'AI Analysis' }).click();
}

/** The fake model accepts any image, so the page supplies its own screenshot. */
async function pickScreenshot(page) {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Pick screenshot' }).click();
  await (await fileChooser).setFiles({ name: 'chart.png', mimeType: 'image/png', buffer });
}

test.beforeEach(async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await openApp(page);
  await openAnalysisTab(page);
});

test('analyses a picked file and keeps it in the history', async ({ page }) => {
  await pickScreenshot(page);
  await page.getByRole('button', { name: 'Analyse', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Levels and breakouts' })).toBeVisible();

  await page.reload();
  await openAnalysisTab(page);
  await page.getByRole('button', { name: 'History' }).click();

  const entry = page.getByRole('button', { name: /^Chart analysis.*Uptrend.*Confidence 72%/ });
  await expect(entry.locator('img')).toHaveJSProperty('naturalWidth', 390);
});

test('restores a lifetime plan after the local data is removed', async ({ page }) => {
  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await page.getByRole('button', { name: 'Buy for' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await openAnalysisTab(page);
  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Unlimited', { exact: true })).toBeVisible();
});
