import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { loadMarkets } from '../../dev/load-markets.js';
import { refreshSampleNews } from '../../dev/news/refresh-sample-news.js';
import { createSampleDependencies } from '../../dev/sample-dependencies.js';
import { createInputArbitrary } from '../request-arbitraries.js';
import { createTestClient } from '../test-client.js';
import { setUpTestDependencies } from '../test-dependencies.js';
import { API_ROUTES } from '../../src/app.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const STOCK_COUNT = 40;
const UNREACHABLE_LIMIT = 1_000_000;

const dependencies = createSampleDependencies(
  await setUpTestDependencies({ resetsBeforeEachTest: false }),
  STOCK_COUNT,
);
dependencies.analysisLimits.ANALYSIS_LIMIT_PER_HOUR = UNREACHABLE_LIMIT;
await loadMarkets(dependencies, dependencies.marketDataProvider, ['US']);
await refreshSampleNews(dependencies);

const client = createTestClient(API_ROUTES, dependencies, {
  RATE_LIMIT_PER_MINUTE: UNREACHABLE_LIMIT,
});
const listings = await dependencies.marketDataProvider.fetchListings('US');
const knownStrings = ['US', 'NASDAQ', 'Healthcare', ...listings.map(({ symbol }) => symbol)];

const image = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'gray' } })
  .png()
  .toBuffer();
const fileArbitrary = fc.oneof(
  fc.constant(image),
  fc.nat(image.length).map((length) => image.subarray(0, length)),
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
);

function convertToTextFields(input) {
  return Object.entries(input).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
}

function sendRequest({ method, path, multipartBody }, input, file) {
  if (method === 'get') {
    return client.get(`${path}?${new URLSearchParams(convertToTextFields(input))}`);
  }
  if (multipartBody) {
    const fields = Object.fromEntries(convertToTextFields(input));
    return client.post(path).field(fields).attach('image', file, 'chart.png');
  }
  return client.post(path).send(input);
}

it.each(API_ROUTES.map(({ contract }) => contract))(
  '$path answers any input with its documented output or a client error',
  async (contract) => {
    let successCount = 0;
    const inputArbitrary = createInputArbitrary(contract.input, knownStrings);

    await fc.assert(
      fc.asyncProperty(inputArbitrary, fileArbitrary, async (input, file) => {
        const { status, body } = await sendRequest(contract, input, file);

        expect(status).toBeLessThan(500);
        if (status === 200) {
          expect(contract.output.safeParse(body).error).toBeUndefined();
          successCount++;
        }
      }),
      PROPERTY_OPTIONS,
    );

    // Guards against a generator whose requests never reach the handler.
    expect(successCount).toBeGreaterThan(10);
  },
);
