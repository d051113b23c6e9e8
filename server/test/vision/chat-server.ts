import { once } from 'node:events';

import express from 'express';
import { onTestFinished } from 'vitest';

import { visionConfigSchema } from '../../src/providers/openai-compatible/config.js';
import { createOpenAiCompatibleModel } from '../../src/providers/openai-compatible/vision-model.js';

export function buildModelOutput(overrides = {}) {
  return {
    is_chart: true,
    axis_low: 1,
    axis_high: 3,
    last_price: 2,
    trend: 'uptrend',
    confidence: 70,
    levels: [1.5, 2.5],
    patterns: ['Double bottom'],
    sections: {
      overview: 'Overview text.',
      volume: 'Volume text.',
      price_swings: 'Swings text.',
      market_phase: 'Phase text.',
      patterns: 'Patterns text.',
      indicators: 'Indicators text.',
      momentum: 'Momentum text.',
      levels_and_breakouts: 'Levels text.',
    },
    ...overrides,
  };
}

export function replyWithChoice(choice) {
  return (response) => response.json({ object: 'chat.completion', choices: [choice] });
}

export function replyWithContent(content) {
  return replyWithChoice({ finish_reason: 'stop', message: { role: 'assistant', content } });
}

export function replyWithOutput(overrides = {}) {
  return replyWithContent(JSON.stringify(buildModelOutput(overrides)));
}

export function replyWithError(status, error = {}, headers = {}) {
  return (response) => response.status(status).set(headers).json({ error });
}

/**
 * Starts a Chat Completions server on loopback for the current test, and returns the real adapter
 * for it. Request N gets `replies[N]`, and the last reply repeats.
 */
export async function startChatServer(replies = [replyWithOutput()], variables = {}) {
  const requests = [];
  const server = express()
    .post('/v1/chat/completions', express.json({ limit: '20mb' }), (request, response) => {
      const sendReply = replies[requests.length] ?? replies.at(-1);
      requests.push({ headers: request.headers, body: request.body });
      sendReply(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const config = visionConfigSchema.parse({
    VISION_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
    VISION_API_KEY: 'test-key',
    VISION_MODEL: 'test-model',
    ...variables,
  });
  return { requests, visionModel: createOpenAiCompatibleModel(config) };
}

export function readTestChart(visionModel, overrides = {}) {
  return visionModel.readChart({
    image: { data: Buffer.from('pixels'), mediaType: 'image/png' },
    ticker: null,
    language: 'en',
    signal: new AbortController().signal,
    ...overrides,
  });
}

export function getSentImage({ body }) {
  const [, base64] = body.messages[1].content[1].image_url.url.split(',');
  return Buffer.from(base64, 'base64');
}
