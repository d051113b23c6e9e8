import { describe, expect, it } from 'vitest';

import { readTestChart, startChatServer } from '../../../test/vision/chat-server.js';

async function captureRequest({ variables = {}, ...requestOverrides } = {}) {
  const { visionModel, requests } = await startChatServer(undefined, variables);
  await readTestChart(visionModel, requestOverrides);
  return requests[0];
}

function listSchemaNodes(node) {
  const children = [...Object.values(node.properties ?? {}), ...(node.items ? [node.items] : [])];
  return [node, ...children.flatMap(listSchemaNodes)];
}

describe('chat completion request', () => {
  it('sends the key as a bearer token', async () => {
    const { headers } = await captureRequest();

    expect(headers.authorization).toBe('Bearer test-key');
  });

  it('sends no Authorization header without a key', async () => {
    const { headers } = await captureRequest({ variables: { VISION_API_KEY: undefined } });

    expect(headers).not.toHaveProperty('authorization');
  });

  it('opts out of storage and sets no sampling parameter', async () => {
    const { body } = await captureRequest();

    expect(body).toEqual({
      model: 'test-model',
      store: false,
      max_completion_tokens: 8000,
      messages: expect.any(Array),
      response_format: expect.objectContaining({ type: 'json_schema' }),
    });
  });

  it('omits store when VISION_SEND_STORE is false', async () => {
    const { body } = await captureRequest({ variables: { VISION_SEND_STORE: 'false' } });

    expect(body).not.toHaveProperty('store');
  });

  it('sends the token limit only under VISION_TOKEN_LIMIT_FIELD', async () => {
    const { body } = await captureRequest({
      variables: { VISION_TOKEN_LIMIT_FIELD: 'max_tokens' },
    });

    expect([body.max_tokens, body.max_completion_tokens]).toEqual([8000, undefined]);
  });

  it('sends the image as a data URL in high detail', async () => {
    const { body } = await captureRequest();

    expect(body.messages[1].content[1].image_url).toEqual({
      url: 'data:image/png;base64,cGl4ZWxz',
      detail: 'high',
    });
  });

  it('omits detail when VISION_SEND_IMAGE_DETAIL is false', async () => {
    const { body } = await captureRequest({ variables: { VISION_SEND_IMAGE_DETAIL: 'false' } });

    expect(body.messages[1].content[1].image_url).not.toHaveProperty('detail');
  });

  it.each([
    ['en', 'English'],
    ['zh-Hans', 'Simplified Chinese'],
    ['zh-Hant', 'Traditional Chinese'],
    ['ja', 'Japanese'],
  ])('asks for %s text', async (language, languageName) => {
    const { body } = await captureRequest({ language });

    expect(body.messages[0].content).toContain(`sections in ${languageName}`);
  });

  it('sends the ticker as JSON data', async () => {
    const ticker = 'A"B\nC';

    const { body } = await captureRequest({ ticker });

    expect(JSON.parse(body.messages[1].content[0].text)).toEqual({ ticker });
  });

  it('repeats the output schema in the prompt', async () => {
    const { body } = await captureRequest();

    expect(body.messages[0].content).toContain(
      JSON.stringify(body.response_format.json_schema.schema),
    );
  });

  it('uses only the schema keywords that every server supports', async () => {
    const { body } = await captureRequest();

    const keywords = listSchemaNodes(body.response_format.json_schema.schema).flatMap(Object.keys);

    expect(new Set(keywords)).toEqual(
      new Set([
        'type',
        'properties',
        'required',
        'additionalProperties',
        'items',
        'enum',
        'description',
      ]),
    );
  });

  it('requires every property and allows no other, as strict mode demands', async () => {
    const { body } = await captureRequest();
    const { schema } = body.response_format.json_schema;

    for (const node of [schema, schema.properties.sections]) {
      expect(node).toMatchObject({
        required: Object.keys(node.properties),
        additionalProperties: false,
      });
    }
  });
});
