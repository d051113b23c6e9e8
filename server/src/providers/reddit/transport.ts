import ky, { type Options } from 'ky';
import type { z } from 'zod';

import { ProviderError, type ProviderErrorKind } from '../provider-error.js';
import type { RedditConfig } from './config.js';

export interface RedditResponse {
  path: string;
  status: number;
  headers: Headers;
  body: string;
}

const ERROR_KIND_BY_STATUS: Partial<Record<number, ProviderErrorKind>> = {
  302: 'notFound', // An unknown subreddit redirects to the search page.
  400: 'invalidRequest',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  429: 'rateLimited',
};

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
    const kind = ERROR_KIND_BY_STATUS[status] ?? 'unavailable';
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
