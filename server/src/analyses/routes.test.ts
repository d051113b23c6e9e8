import { once } from 'node:events';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { startAnalysisApi } from '../../test/vision/analysis-client.js';
import {
  buildBarsWithSwingLow,
  createBlankImage,
  insertStockWithBars,
} from '../../test/vision/builders.js';
import {
  getSentImage,
  replyWithChoice,
  replyWithContent,
  replyWithError,
  replyWithOutput,
} from '../../test/vision/chat-server.js';
import { createLogger } from '../logger.js';
import { analysisResultSchema } from './schemas.js';

const dependencies = await setUpTestDependencies();

describe('POST /analyses', () => {
  it('responds with a result that matches its schema', async () => {
    const { postAnalysis } = await startAnalysisApi(dependencies);

    const { body } = await postAnalysis();

    expect(analysisResultSchema.strict().parse(body)).toMatchObject({
      trend: 'uptrend',
      confidence: 70,
      patterns: ['Double bottom'],
      supports: [1.5],
      resistances: [2.5],
      isSample: false,
    });
  });

  it('drops a level that the model invented', async () => {
    const replies = [replyWithOutput({ axis_low: 1, axis_high: 3, levels: [2.5, 45] })];
    const { postAnalysis } = await startAnalysisApi(dependencies, { replies });

    const { body } = await postAnalysis();

    expect(body).toMatchObject({ resistances: [2.5], droppedLevelCount: 1 });
  });

  it('titles the sections in the requested language', async () => {
    const { postAnalysis } = await startAnalysisApi(dependencies);

    const { body } = await postAnalysis({ language: 'ja' });

    expect(body.sections[1].title).toBe('出来高');
  });

  it.each(['brk.b', '$BRK-B', 'BRK-B.US'])(
    'confirms levels from the bars of %s',
    async (ticker) => {
      await insertStockWithBars(dependencies, {
        symbol: 'BRK-B.US',
        bars: buildBarsWithSwingLow(),
      });
      const { postAnalysis } = await startAnalysisApi(dependencies);

      const { body } = await postAnalysis({ ticker });

      expect(body.marketCheck).toMatchObject({ symbol: 'BRK-B.US', confirmedLevels: [1.5] });
    },
  );

  it.each(['NOSUCH', '%', ''])(
    'succeeds without a market check for the ticker "%s"',
    async (ticker) => {
      const { postAnalysis } = await startAnalysisApi(dependencies);

      const { status, body } = await postAnalysis({ ticker });

      expect([status, body.marketCheck]).toEqual([200, null]);
    },
  );

  it.each([
    [422, 'not_a_chart', replyWithOutput({ is_chart: false })],
    [502, 'provider_refused', replyWithChoice({ finish_reason: 'content_filter' })],
    [502, 'provider_error', replyWithContent('not JSON')],
    [503, 'service_unavailable', replyWithError(429, {}, { 'Retry-After': '60' })],
  ])('responds with %i %s', async (expectedStatus, expectedCode, reply) => {
    const { postAnalysis } = await startAnalysisApi(dependencies, { replies: [reply] });

    const { status, body } = await postAnalysis();

    expect([status, body.error.code]).toEqual([expectedStatus, expectedCode]);
  });

  it('responds with 504 when the model never answers', async () => {
    const { postAnalysis } = await startAnalysisApi(dependencies, {
      replies: [() => {}],
      variables: { VISION_TIMEOUT_SECONDS: '0.05' },
    });

    expect((await postAnalysis()).status).toBe(504);
  });

  it('removes metadata before the image reaches the model', async () => {
    const { postAnalysis, modelRequests } = await startAnalysisApi(dependencies);
    const image = createBlankImage().withExif({ IFD0: { Artist: 'Jane Doe' } });

    await postAnalysis({ image: await image.jpeg().toBuffer() });

    expect(await sharp(getSentImage(modelRequests[0])).metadata()).not.toHaveProperty('exif');
  });

  it('logs no file name, ticker, image data or model text', async () => {
    const lines = [];
    const logger = createLogger('debug', { write: (line) => lines.push(line) });
    const { postAnalysis } = await startAnalysisApi(
      { ...dependencies, logger },
      { replies: [replyWithContent('Account of Jane')] },
    );

    await postAnalysis({ ticker: 'SNDL' });

    expect(lines.join()).toContain('Request failed');
    expect(lines.join()).not.toMatch(/screenshot|SNDL|base64|Jane/);
  });

  it('closes the model request when the client disconnects', async () => {
    const receiveModelRequest = vi.fn();
    const { postAnalysis } = await startAnalysisApi(dependencies, {
      replies: [receiveModelRequest],
    });
    const clientRequest = postAnalysis();
    clientRequest.end(() => {});
    const [modelResponse] = await vi.waitUntil(() => receiveModelRequest.mock.lastCall, 30_000);

    clientRequest.abort();
    await once(modelResponse, 'close');

    expect(modelResponse.writableEnded).toBe(false);
  });
});
