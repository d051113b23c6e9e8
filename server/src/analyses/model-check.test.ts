import { describe, expect, it } from 'vitest';

import { replyWithOutput, startChatServer } from '../../test/vision/chat-server.js';
import { checkVisionModel } from './model-check.js';

describe('checkVisionModel', () => {
  it('resolves when the model reports that the blank image is not a chart', async () => {
    const { visionModel } = await startChatServer([replyWithOutput({ is_chart: false })]);

    await expect(checkVisionModel(visionModel)).resolves.toBeUndefined();
  });

  it('rejects when the model describes the blank image as a chart', async () => {
    const { visionModel } = await startChatServer([replyWithOutput({ is_chart: true })]);

    await expect(checkVisionModel(visionModel)).rejects.toThrow('may not read images');
  });
});
