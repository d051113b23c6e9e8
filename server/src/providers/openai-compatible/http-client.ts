import ky, { HTTPError, type RetryOptions } from 'ky';

import { ERROR_KINDS_BY_STATUS, ProviderError } from '../provider-error.js';
import type { VisionConfig } from './config.js';

const MAX_RETRY_COUNT = 2;
const MAX_RETRY_DELAY_SECONDS = 5;

/** Error codes of a 429 that only the operator can resolve. */
const EXHAUSTED_QUOTA_PATTERN =
  /insufficient_quota|credit_balance_exhausted|(spend|usage)_limit_exceeded/;

/** The message omits the response body, which can quote the API key or the request. */
async function convertHttpError({ response }: HTTPError): Promise<ProviderError> {
  const message = `Vision model responded with status ${response.status}`;
  if (EXHAUSTED_QUOTA_PATTERN.test(await response.clone().text())) {
    return new ProviderError('quotaExceeded', `${message}: the account's quota is exhausted`);
  }
  return new ProviderError(
    ERROR_KINDS_BY_STATUS[response.status] ?? 'unavailable',
    message,
    Number(response.headers.get('Retry-After')) || undefined,
  );
}

const RETRY_OPTIONS: RetryOptions = {
  limit: MAX_RETRY_COUNT,
  methods: ['post'],
  // Returning undefined applies ky's rules: retry network errors, 408, 429 and 5xx.
  shouldRetry: async ({ error }) => {
    if (!(error instanceof HTTPError)) {
      return undefined;
    }
    const { kind, retryAfterSeconds = 0 } = await convertHttpError(error);
    const isFinal = kind === 'quotaExceeded' || retryAfterSeconds > MAX_RETRY_DELAY_SECONDS;
    return isFinal ? false : undefined;
  },
};

async function convertRequestError(error: unknown): Promise<ProviderError> {
  if (error instanceof HTTPError) {
    return convertHttpError(error);
  }
  return error instanceof SyntaxError
    ? new ProviderError('invalidResponse', 'Vision model response body is not JSON')
    : new ProviderError('unavailable', 'Vision model is unreachable at VISION_BASE_URL');
}

/** Returns the parsed response body. Rejects with `signal.reason` once `signal` aborts. */
export async function postChatCompletion(
  config: VisionConfig,
  requestBody: object,
  signal: AbortSignal,
): Promise<unknown> {
  const { VISION_API_KEY: apiKey, VISION_TIMEOUT_SECONDS: timeoutSeconds } = config;
  const timeoutSignal = AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000));
  try {
    return await ky
      .post('chat/completions', {
        prefixUrl: config.VISION_BASE_URL,
        headers: { Authorization: apiKey && `Bearer ${apiKey}` },
        json: requestBody,
        retry: RETRY_OPTIONS,
        timeout: false,
        signal: AbortSignal.any([signal, timeoutSignal]),
      })
      .json();
  } catch (error) {
    signal.throwIfAborted();
    if (timeoutSignal.aborted) {
      throw new ProviderError('timeout', `Vision model did not answer within ${timeoutSeconds} s`);
    }
    throw await convertRequestError(error);
  }
}
