import { describe, expect, it, vi } from 'vitest';

import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { startAnalysisApi } from '../../test/vision/analysis-client.js';
import { createBlankImage } from '../../test/vision/builders.js';
import { replyWithContent, replyWithOutput } from '../../test/vision/chat-server.js';

const dependencies = await setUpTestDependencies();

const BUDGET_OF_ONE = { variables: { ANALYSIS_DAILY_BUDGET: '1' } };

describe('POST /analyses input limits', () => {
  it.each([
    [4_194_303, 200],
    [4_194_304, 413],
  ])('responds to an image of %i bytes with %i', async (byteCount, expectedStatus) => {
    const { postAnalysis } = await startAnalysisApi(dependencies);
    const image = Buffer.concat([await createBlankImage().png().toBuffer()], byteCount);

    expect((await postAnalysis({ image })).status).toBe(expectedStatus);
  });

  it.each([
    ['a file that is not an image', { image: Buffer.from('plain text') }],
    ['an empty file', { image: Buffer.alloc(0) }],
    ['an unknown language', { language: 'fr' }],
    ['a ticker of 41 characters', { ticker: 'A'.repeat(41) }],
    ['a ticker with a NUL character', { ticker: 'A\0B' }],
  ])('rejects %s without calling the model', async (_name, fields) => {
    const { postAnalysis, modelRequests } = await startAnalysisApi(dependencies);

    const { status } = await postAnalysis(fields);

    expect([status, modelRequests.length]).toEqual([400, 0]);
  });

  it.each([
    ['no body', (request) => request],
    ['a JSON body', (request) => request.send({ ticker: 'ABC' })],
    ['a form without an image', (request) => request.field('ticker', 'ABC')],
    ['a file under another name', (request) => request.attach('file', Buffer.from('x'), 'x.png')],
    ['a malformed form', (request) => request.type('multipart/form-data; boundary=x').send('--x')],
  ])('rejects %s', async (_name, addBody) => {
    const { client } = await startAnalysisApi(dependencies);

    const { body } = await addBody(client.post('/analyses'));

    expect(body.error.code).toBe('invalid_request');
  });
});

describe('POST /analyses cost limits', () => {
  it('limits the requests of one address', async () => {
    const variables = { ANALYSIS_LIMIT_PER_HOUR: '1' };
    const { postAnalysis } = await startAnalysisApi(dependencies, { variables });
    await postAnalysis();

    expect((await postAnalysis()).body.error.code).toBe('rate_limited');
  });

  it('rejects a request above the concurrency limit', async () => {
    const receiveModelRequest = vi.fn();
    const { postAnalysis } = await startAnalysisApi(dependencies, {
      replies: [receiveModelRequest],
      variables: { ANALYSIS_MAX_CONCURRENCY: '1' },
    });
    const firstResponse = Promise.resolve(postAnalysis());
    const [modelResponse] = await vi.waitUntil(() => receiveModelRequest.mock.lastCall, 30_000);

    const secondResponse = await postAnalysis();
    replyWithOutput()(modelResponse);

    expect([(await firstResponse).status, secondResponse.status]).toEqual([200, 429]);
  });

  it('releases the concurrency slot of a failed analysis', async () => {
    const { postAnalysis } = await startAnalysisApi(dependencies, {
      replies: [replyWithContent('not JSON'), replyWithOutput()],
      variables: { ANALYSIS_MAX_CONCURRENCY: '1' },
    });
    await postAnalysis();

    expect((await postAnalysis()).status).toBe(200);
  });

  it('reports a spent budget as capacity_exceeded until UTC midnight', async () => {
    const { postAnalysis } = await startAnalysisApi(dependencies, BUDGET_OF_ONE);
    dependencies.clock.setTime('2026-07-10T23:00:00Z');
    await postAnalysis();

    const { status, body, headers } = await postAnalysis();

    expect([status, body.error.code, headers['retry-after']]).toEqual([
      429,
      'capacity_exceeded',
      '3600',
    ]);
  });

  it('shares the budget between API processes', async () => {
    const apis = await Promise.all(
      [1, 2, 3].map(() => startAnalysisApi(dependencies, BUDGET_OF_ONE)),
    );

    const responses = await Promise.all(apis.map(({ postAnalysis }) => postAnalysis()));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
  });

  it('renews the budget on the next UTC day', async () => {
    const { postAnalysis } = await startAnalysisApi(dependencies, BUDGET_OF_ONE);
    await postAnalysis();
    dependencies.clock.setTime('2026-07-11T00:00:00Z');

    expect((await postAnalysis()).status).toBe(200);
  });

  it('spends no budget on an invalid image', async () => {
    const { postAnalysis } = await startAnalysisApi(dependencies, BUDGET_OF_ONE);
    await postAnalysis({ image: Buffer.from('plain text') });

    expect((await postAnalysis()).status).toBe(200);
  });
});
