import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from './api-error.js';

interface RateLimit {
  requestCount: number;
  windowSeconds: number;
}

/** Limits each client address. Counters stay in process memory, so no address is ever stored. */
export function createRateLimiter({ requestCount, windowSeconds }: RateLimit): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestCount, duration: windowSeconds });
  return async (request, _response, next) => {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(request.ip ?? 'unknown');
    if (consumedPoints > requestCount) {
      throw new ApiError(
        'rate_limited',
        `Rate limit of ${requestCount} requests per ${windowSeconds} s exceeded`,
        msBeforeNext / 1000,
      );
    }
    next();
  };
}
