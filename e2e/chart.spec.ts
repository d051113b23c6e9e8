import { expect, test } from '@playwright/test';

import { buildCandleSeries } from '../mobile/test/buildCandleSeries';
import { ChartPage } from './ChartPage';

function getScrollOffset(page) {
  return page.getByTestId('stockContent').evaluate((element) => element.scrollTop);
}

test('finds a trend line that was drawn and moved by touch after a reload', async ({ page }) => {
  const closes = Array.from({ length: 60 }, (_, index) => 2 + Math.sin(index / 6));
  const chart = await ChartPage.open(page, buildCandleSeries(closes));
  const ticker = await page.getByRole('heading').first().textContent();
  await chart.startDrawing();
  await chart.dragByTouch([60, 60], [220, 40]);
  await expect.poll(() => chart.hasDrawingAt([140, 50])).toBe(true);

  // The finger lands 15 pixels off the line.
  await chart.dragByTouch([140, 65], [140, 125]);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await page.getByRole('button', { name: new RegExp(`^${ticker}\\b`) }).click();

  await expect.poll(() => chart.hasDrawingAt([140, 110])).toBe(true);
  expect(await chart.hasDrawingAt([140, 50])).toBe(false);
});

test('shows a readable price axis for a $0.0004 stock', async ({ page }) => {
  const closes = [0.0002, 0.0003, 0.0005, 0.0006, 0.0005, 0.0003, 0.0004];
  const chart = await ChartPage.open(page, buildCandleSeries([...closes, ...closes, ...closes]));

  await expect
    .poll(async () => (await chart.getTexts()).filter((text) => text.includes('.')).sort())
    .toEqual(['0.0002', '0.0003', '0.0004', '0.0005', '0.0006']);
});

test("agrees with the quote's RSI and MACD", async ({ page }) => {
  // In an open market the candles can be newer than the first quote, so this follows each poll.
  let quote;
  page.on('requestfinished', async (request) => {
    if (request.url().includes('/quotes?')) {
      [quote] = (await (await request.response()).json()).items;
    }
  });
  const chart = await ChartPage.open(page);

  await page.getByRole('button', { name: 'Layout' }).click();
  await page.getByRole('radio', { name: /^Momentum/ }).click();

  await expect(async () => {
    const texts = await chart.getTexts();
    const getLegendValue = (title) => Number(texts[texts.indexOf(`${title} `) + 1]);
    expect(getLegendValue('RSI14')).toBeCloseTo(quote.rsi14, 1);
    expect(getLegendValue('MACD')).toBeCloseTo(quote.macd, 4);
    expect(getLegendValue('Signal')).toBeCloseTo(quote.macdSignal, 4);
  }).toPass({ timeout: 150_000 });
});

test('pans the chart, and not the screen, on a horizontal drag', async ({ page }) => {
  const chart = await ChartPage.open(page);
  const initialLabels = await chart.getDateLabels();

  await chart.dragByTouch([30, 120], [280, 90]);

  await expect.poll(() => chart.getDateLabels()).not.toEqual(initialLabels);
  expect(await getScrollOffset(page)).toBe(0);
});

test('scrolls the screen on a vertical drag over the chart', async ({ page }) => {
  const chart = await ChartPage.open(page);

  await chart.dragByTouch([150, 140], [155, 20]);

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(50);
});

test('accepts a command that is dispatched on the document, as on Android', async ({ page }) => {
  const chart = await ChartPage.open(page);

  const reply = await chart.body.evaluate(
    () =>
      new Promise((resolve) => {
        window.ReactNativeWebView.postMessage = resolve;
        document.dispatchEvent(new MessageEvent('message', { data: '{"type":"captureImage"}' }));
      }),
  );

  expect(JSON.parse(reply).dataUri).toMatch(/^data:image\/png;base64,.{1000}/);
});

test("sends the chart's own image for analysis", async ({ page }) => {
  await ChartPage.open(page);
  page.on('dialog', (dialog) => dialog.accept());
  const response = page.waitForResponse('**/analyses');

  await page.getByRole('button', { name: 'Analyse this chart' }).click();

  expect((await response).status()).toBe(200);
});

test('blocks network requests from the chart page', async ({ page, baseURL }) => {
  const chart = await ChartPage.open(page);

  const directive = await chart.body.evaluate(
    (_, url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        new Image().src = url;
      }),
    baseURL,
  );

  expect(directive).toBe('img-src');
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('labels a daily bar of 2026-07-13 as 13 July', async ({ page }) => {
      const series = buildCandleSeries([2, 3]);
      series.items[1].time = '2026-07-13';

      const chart = await ChartPage.open(page, series);

      expect((await chart.getDateLabels()).at(-1)).toMatch(/^13 Jul/);
    });
  });
}
