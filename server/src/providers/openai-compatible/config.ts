import { z } from 'zod';

export const visionConfigSchema = z.object({
  VISION_BASE_URL: z.url({ protocol: /^https?$/ }),
  /** A self-run model may need no key. */
  VISION_API_KEY: z.string().optional(),
  VISION_MODEL: z.string(),
  /** Covers all attempts. The maximum keeps it under the app's own request timeout. */
  VISION_TIMEOUT_SECONDS: z.coerce.number().positive().max(150).default(90),
  /** Includes the hidden tokens of a reasoning model. */
  VISION_MAX_OUTPUT_TOKENS: z.coerce.number().int().positive().default(8000),
  VISION_TOKEN_LIMIT_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
  /** Whether to send `store: false`, a field that Gemini rejects. */
  VISION_SEND_STORE: z.stringbool().default(true),
  /** Whether to send `detail: "high"`, a field that vLLM does not support. */
  VISION_SEND_IMAGE_DETAIL: z.stringbool().default(true),
});

export type VisionConfig = z.infer<typeof visionConfigSchema>;
