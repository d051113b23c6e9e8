import { expect, type Page } from '@playwright/test';

import { dragByTouch } from './dragByTouch';
import { openApp } from './openApp';

/** The `highlight` token of the dark theme, in which drawings are painted. */
const DRAWING_RGB = [124, 156, 255];

/** Runs in the browser. Keeps the text of each canvas's latest frame in its `paintedTexts`. */
function recordCanvasText() {
  const { clearRect, fillText } = CanvasRenderingContext2D.prototype;
  Object.assign(CanvasRenderingContext2D.prototype, {
    clearRect(...args) {
      this.canvas.paintedTexts = [];
      clearRect.apply(this, args);
    },
    fillText(...args) {
      this.canvas.paintedTexts?.push(args[0]);
      fillText.apply(this, args);
    },
  });
}

/** Runs in the browser. Returns true when a canvas has `rgb` within 4 pixels of the point. */
function hasColorNear(canvases, { x, y, rgb }) {
  return canvases.some((canvas) => {
    const { left, top } = canvas.getBoundingClientRect();
    const area = [x - left - 4, y - top - 4, 8, 8].map((length) => length * devicePixelRatio);
    const { data } = canvas.getContext('2d').getImageData(...area);
    return data.some(
      (_, index) =>
        index % 4 === 0 &&
        rgb.every((value, channel) => Math.abs(data[index + channel] - value) < 8),
    );
  });
}

/** The real chart page inside Stock Detail. A point is `[x, y]` from the chart's top left. */
export class ChartPage {
  private readonly page: Page;

  private constructor(page: Page) {
    this.page = page;
  }

  /** Opens the top gainer that has every indicator. `series` replaces its candles when given. */
  static async open(page: Page, series?: object) {
    await page.addInitScript(recordCanvasText);
    if (series) {
      await page.route('**/candles?*', (route) => route.fulfill({ json: series }));
    }
    const moversResponse = page.waitForResponse('**/movers?*', { timeout: 0 });
    await openApp(page, { theme: 'dark', style: 'swing' });
    const { items } = await (await moversResponse).json();
    const { ticker, name } = items.find(({ rsi14, sma50 }) => rsi14 !== null && sma50 !== null);
    await page.getByRole('button', { name: `${ticker}, ${name}` }).click();
    const chart = new ChartPage(page);
    await chart.waitForPaint();
    return chart;
  }

  get body() {
    return this.page.frameLocator('iframe').locator('body');
  }

  async waitForPaint() {
    await expect(this.page.getByRole('img', { name: /^Price chart/ })).toBeVisible();
    await expect.poll(() => this.getDateLabels()).not.toEqual([]);
  }

  getTexts() {
    return this.body
      .locator('canvas')
      .evaluateAll((canvases) => canvases.flatMap((canvas) => canvas.paintedTexts ?? []));
  }

  async getDateLabels() {
    return (await this.getTexts()).filter((text) => /^\d+ [A-Z][a-z]+|^\d{4}$/.test(text));
  }

  hasDrawingAt([x, y]) {
    return this.body.locator('canvas').evaluateAll(hasColorNear, { x, y, rgb: DRAWING_RGB });
  }

  async dragByTouch([startX, startY], [endX, endY]) {
    const { x, y } = await this.page.locator('iframe').boundingBox();
    await dragByTouch(this.page, [x + startX, y + startY], [x + endX, y + endY]);
  }

  /** Resolves once the page has received the editor state, which follows the render of the app. */
  async startDrawing() {
    await this.body.evaluate((body) =>
      addEventListener('message', ({ data }) => {
        body.dataset.isEditing ||= JSON.parse(data).state?.isEditing ? 'true' : '';
      }),
    );
    await this.page.getByRole('button', { name: 'Draw', exact: true }).click();
    await expect(this.body).toHaveAttribute('data-is-editing', 'true');
  }
}
