import type { Page } from '@playwright/test';

/** Opens the app as a user who has completed onboarding. */
export async function openApp(page: Page, settings = {}) {
  const record = { version: 1, data: { language: 'en', riskAccepted: true, ...settings } };
  await page.addInitScript((text) => {
    if (window === window.top && localStorage.getItem('store/settings/value') === null) {
      localStorage.setItem('store/settings/value', text);
    }
  }, JSON.stringify(record));
  await page.goto('/');
}
