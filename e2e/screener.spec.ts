import { expect, test } from '@playwright/test';

import { openApp } from './openApp';

test('runs a preset that was saved before a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Screener' }).click();
  await page.getByLabel('Price (USD), maximum').fill('0,50');
  await page.getByRole('button', { name: /^Exchanges/ }).click();
  await page.getByRole('checkbox', { name: /OTCQB/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save preset' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Venture pennies');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.reload();
  await page.getByRole('tab', { name: 'Screener' }).click();
  await page.getByRole('radio', { name: 'Venture pennies' }).click();
  await page.getByRole('button', { name: 'Run' }).click();

  await expect(page.getByRole('button', { name: /volume/ }).first()).toHaveAccessibleName(
    /\$0\.[0-5].*OTCQB/,
  );
});
