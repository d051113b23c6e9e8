import { describe, expect, it } from 'vitest';

import {
  readTestChart,
  replyWithError,
  replyWithOutput,
  startChatServer,
} from '../../../test/vision/chat-server.js';

async function captureFailure(reply, variables = {}) {
  const { visionModel, requests } = await startChatServer([reply], variables);
  const error = await readTestChart(visionModel).catch((reason) => reason);
  return { ...error, message: error.message, requestCount: requests.length };
}

describe('postChatCompletion', () => {
  it.each([
    ['status 429', replyWithError(429, { code: 'rate_limit_exceeded' })],
    ['status 500', replyWithError(500)],
    ['status 503', replyWithError(503, { code: 'server_is_overloaded' })],
    ['a reset connection', (response) => response.destroy()],
  ])('retries after %s', async (_name, firstReply) => {
    const { visionModel } = await startChatServer([firstReply, replyWithOutput()]);

    expect(await readTestChart(visionModel)).toMatchObject({ trend: 'uptrend' });
  });

  it('reports a rate limit after 3 attempts', async () => {
    const failure = await captureFailure(replyWithError(429, {}, { 'Retry-After': '0' }));

    expect(failure).toMatchObject({ kind: 'rateLimited', requestCount: 3 });
  });

  it('passes on a long Retry-After without retrying', async () => {
    const failure = await captureFailure(replyWithError(429, {}, { 'Retry-After': '60' }));

    expect(failure).toMatchObject({ kind: 'rateLimited', retryAfterSeconds: 60, requestCount: 1 });
  });

  it.each([
    { type: 'insufficient_quota' },
    { code: 'credit_balance_exhausted' },
    { code: 'project_spend_limit_exceeded' },
    { code: 'organization_usage_limit_exceeded' },
  ])('does not retry the exhausted quota %j', async (error) => {
    const failure = await captureFailure(replyWithError(429, error));

    expect(failure).toMatchObject({ kind: 'quotaExceeded', requestCount: 1 });
  });

  it.each([
    [400, 'invalidRequest'],
    [401, 'unauthorized'],
    [403, 'forbidden'],
    [404, 'notFound'],
  ])('reports status %i as %s without retrying', async (status, kind) => {
    expect(await captureFailure(replyWithError(status))).toMatchObject({ kind, requestCount: 1 });
  });

  it('omits the error body, which can quote the key', async () => {
    const failure = await captureFailure(replyWithError(401, { message: 'Bad key: test-key' }));

    expect(failure.message).toBe('Vision model responded with status 401');
  });

  it('reports a server that resets every connection as unavailable', async () => {
    const failure = await captureFailure((response) => response.destroy());

    expect(failure.kind).toBe('unavailable');
  });

  it.each([
    ['headers', () => {}],
    ['rest of the body', (response) => response.write('{"choices":')],
  ])('times out while waiting for the %s', async (_name, reply) => {
    const failure = await captureFailure(reply, { VISION_TIMEOUT_SECONDS: '0.2' });

    expect(failure.kind).toBe('timeout');
  });

  it('rejects with the reason of an aborted signal', async () => {
    const controller = new AbortController();
    const reason = new Error('Cancelled by the caller');
    const { visionModel } = await startChatServer([() => controller.abort(reason)]);

    await expect(readTestChart(visionModel, { signal: controller.signal })).rejects.toBe(reason);
  });
});
