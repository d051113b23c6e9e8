import { z } from 'zod';

import { ProviderError } from '../provider-error.js';

const messageSchema = z.object({ content: z.string().nullish(), refusal: z.string().nullish() });

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: messageSchema.nullish(),
});

const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Returns the answer's text. A refusal and a truncated answer both arrive with status 200. */
export function extractContent(responseBody: unknown): string {
  const completion = completionSchema.safeParse(responseBody);
  if (!completion.success) {
    throw new ProviderError('invalidResponse', 'Vision model response is not a chat completion');
  }
  const [{ finish_reason: finishReason, message }] = completion.data.choices;
  if (!message || message.refusal || finishReason?.startsWith('content_filter')) {
    throw new ProviderError('refused', 'Vision model refused the request');
  }
  if (finishReason === 'length') {
    throw new ProviderError(
      'invalidResponse',
      'Vision model output was truncated at VISION_MAX_OUTPUT_TOKENS',
    );
  }
  if (finishReason !== 'stop') {
    throw new ProviderError(
      'invalidResponse',
      `Vision model finish_reason (${String(finishReason)}) must be stop`,
    );
  }
  return message.content ?? '';
}
