import { describe, expect, it } from 'vitest';

import {
  buildModelOutput,
  readTestChart,
  replyWithChoice,
  replyWithContent,
  replyWithOutput,
  startChatServer,
} from '../../../test/vision/chat-server.js';

async function readChartWithReply(reply) {
  const { visionModel } = await startChatServer([reply]);
  return readTestChart(visionModel);
}

describe('readChart', () => {
  it('converts the model output to a ChartReading', async () => {
    expect(await readChartWithReply(replyWithOutput())).toEqual({
      trend: 'uptrend',
      confidence: 70,
      axisLow: 1,
      axisHigh: 3,
      lastPrice: 2,
      levels: [1.5, 2.5],
      patterns: ['Double bottom'],
      sections: {
        overview: 'Overview text.',
        volume: 'Volume text.',
        priceSwings: 'Swings text.',
        marketPhase: 'Phase text.',
        patterns: 'Patterns text.',
        indicators: 'Indicators text.',
        momentum: 'Momentum text.',
        levelsAndBreakouts: 'Levels text.',
      },
    });
  });

  it('reads JSON inside a Markdown fence', async () => {
    const content = `Here it is:\n\`\`\`json\n${JSON.stringify(buildModelOutput())}\n\`\`\``;

    expect(await readChartWithReply(replyWithContent(content))).toMatchObject({ lastPrice: 2 });
  });

  it('returns null when is_chart is false, whatever the other fields hold', async () => {
    const reply = replyWithOutput({ is_chart: false, trend: null, sections: null });

    expect(await readChartWithReply(reply)).toBeNull();
  });

  it.each([
    ['a refusal', { finish_reason: 'stop', message: { content: null, refusal: 'I cannot.' } }],
    ['a content filter', { finish_reason: 'content_filter', message: { content: '' } }],
    ['a choice without a message', { finish_reason: 'content_filter: PROHIBITED_CONTENT' }],
  ])('rejects %s as refused', async (_name, choice) => {
    await expect(readChartWithReply(replyWithChoice(choice))).rejects.toMatchObject({
      kind: 'refused',
    });
  });

  it('names the token limit when the output is truncated', async () => {
    const reply = replyWithChoice({ finish_reason: 'length', message: { content: '{"is_cha' } });

    await expect(readChartWithReply(reply)).rejects.toMatchObject({
      kind: 'invalidResponse',
      message: expect.stringContaining('VISION_MAX_OUTPUT_TOKENS'),
    });
  });

  it.each([
    [
      'an unknown finish_reason',
      replyWithChoice({
        finish_reason: 'repetition',
        message: { content: JSON.stringify(buildModelOutput()) },
      }),
    ],
    ['prose', replyWithContent('The chart goes up.')],
    ['null content', replyWithContent(null)],
    ['an unknown trend', replyWithOutput({ trend: 'bullish' })],
    ['a missing section', replyWithOutput({ sections: { overview: 'Only one.' } })],
    [
      'a blank section',
      replyWithOutput({ sections: { ...buildModelOutput().sections, volume: ' ' } }),
    ],
    ['no choices', (response) => response.json({ choices: [] })],
    ['an HTML page', (response) => response.send('<html></html>')],
  ])('rejects %s as an invalid response', async (_name, reply) => {
    await expect(readChartWithReply(reply)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});
