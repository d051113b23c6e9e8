import { describe, expect, it } from 'vitest';

import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { buildBarsWithSwingLow, insertStockWithBars } from '../../test/vision/builders.js';
import { readTestChart } from '../../test/vision/chat-server.js';
import { createFakeVisionModel } from './fake-vision-model.js';

const dependencies = await setUpTestDependencies();

function readSampleChart({ fault = 'none', ...request }) {
  return readTestChart(
    createFakeVisionModel(dependencies, () => fault),
    request,
  );
}

describe('createFakeVisionModel', () => {
  it.each([
    ['en', 'Bullish engulfing'],
    ['zh-Hans', '看涨吞没'],
    ['zh-Hant', '多頭吞噬'],
    ['ja', '陽の包み足'],
  ])('answers in %s', async (language, expectedPattern) => {
    expect((await readSampleChart({ language })).patterns).toContain(expectedPattern);
  });

  it("scales its prices to the ticker's quote", async () => {
    await insertQuotes(dependencies, [{ symbol: 'ABC.US', price: 0.01 }]);

    expect(await readSampleChart({ ticker: 'ABC' })).toMatchObject({
      lastPrice: 0.01,
      levels: [0.0078, 0.0093, 0.0112],
    });
  });

  it("reports the stock's recent low as a level", async () => {
    await insertStockWithBars(dependencies, { symbol: 'ABC.US', bars: buildBarsWithSwingLow() });

    expect((await readSampleChart({ ticker: 'ABC' })).levels).toContain(1.5);
  });

  it('reports no chart under the not_a_chart fault', async () => {
    expect(await readSampleChart({ fault: 'not_a_chart' })).toBeNull();
  });

  it('rejects under the timeout fault', async () => {
    await expect(readSampleChart({ fault: 'timeout' })).rejects.toMatchObject({ kind: 'timeout' });
  });
});
