import { expect, test } from '@playwright/test';

test('leads a first launch to Movers under the price cap of the chosen style', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('radio', { name: /^Swing trading/ }).click();
  await page.getByRole('button', { name: 'Next' }).click();

  await page.getByRole('checkbox', { name: 'I understand and accept these risks' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: /Under \$10/ })).toBeVisible();
});
