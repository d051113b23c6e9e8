import type { VisionModel } from '../vision-model.js';
import type { VisionConfig } from './config.js';
import { postChatCompletion } from './http-client.js';
import { parseModelOutput } from './model-output.js';
import { buildRequestBody } from './request-body.js';
import { extractContent } from './response-body.js';

/** Returns a client for any server that speaks OpenAI's Chat Completions protocol. */
export function createOpenAiCompatibleModel(config: VisionConfig): VisionModel {
  return {
    isSample: false,
    readChart: async (request) => {
      const requestBody = buildRequestBody(request, config);
      const responseBody = await postChatCompletion(config, requestBody, request.signal);
      return parseModelOutput(extractContent(responseBody));
    },
  };
}
