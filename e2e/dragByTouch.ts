import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_DELAY_MS = 40;

/** Drags between two viewport points. Playwright's own touchscreen can only tap. */
export async function dragByTouch(page: Page, [startX, startY], [endX, endY]) {
  const client = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    const x = startX + ((endX - startX) * stepIndex) / STEP_COUNT;
    const y = startY + ((endY - startY) * stepIndex) / STEP_COUNT;
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await client.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    await page.waitForTimeout(STEP_DELAY_MS);
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function dragElement(element: Locator, [offsetX, offsetY]) {
  const { x, y, width, height } = await element.boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await dragByTouch(element.page(), [startX, startY], [startX + offsetX, startY + offsetY]);
}
