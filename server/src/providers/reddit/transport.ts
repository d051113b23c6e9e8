import ky, { type Options } from 'ky';
import type { z } from 'zod';

import { ERROR_KINDS_BY_STATUS, ProviderError } from '../provider-error.js';
import type { RedditConfig } from './config.js';

export interface RedditResponse {
  path: string;
  status: number;
  headers: Headers;
  body: string;
}

/** Resolves for every status, and rejects only when no complete response arrives. */
export async function sendRequest(
  config: RedditConfig,
  path: string,
  options: Omit<Options, 'headers'> & { headers: { authorization: string } },
): Promise<RedditResponse> {
  const signal = AbortSignal.timeout(config.REDDIT_TIMEOUT_MS);
  try {
    const response = await ky(path, {
      ...options,
      headers: { ...options.headers, 'user-agent': config.REDDIT_USER_AGENT },
      redirect: 'manual',
      retry: 0,
      throwHttpErrors: false,
      timeout: false, // Unlike the signal, it does not cover the body.
      signal,
    });
    const { status, headers } = response;
    return { path, status, headers, body: await response.text() };
  } catch {
    const kind = signal.aborted ? 'timeout' : 'unavailable';
    throw new ProviderError(kind, `Reddit sent no complete response for ${path} (${kind})`);
  }
}

export function parseResponse<Body>(
  schema: z.ZodType<Body>,
  { path, status, body }: RedditResponse,
): Body {
  if (status !== 200) {
    // An unknown subreddit redirects to the search page.
    const kind = status === 302 ? 'notFound' : (ERROR_KINDS_BY_STATUS[status] ?? 'unavailable');
    throw new ProviderError(kind, `Reddit responded to ${path} with status ${status}`);
  }
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new ProviderError(
      'invalidResponse',
      `Reddit's response to ${path} does not match its schema`,
    );
  }
}
