import { expect, test } from '@playwright/test';

import { openApp } from './openApp';

test('opens a sample Reddit post in the in-app browser', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'News', exact: true }).click();
  await page.getByRole('radio', { name: 'Reddit', exact: true }).click();

  await page.getByRole('link', { name: /, r\// }).first().click();

  await expect(page.frameLocator('iframe').getByText(/^Sample page · r\//)).toBeVisible();
});
