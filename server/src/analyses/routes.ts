import type { Response } from 'express';
import pLimit from 'p-limit';

import { ApiError } from '../http/api-error.js';
import { createRateLimiter } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { analyseImage, type AnalysisDependencies } from './analyse-image.js';
import { analysisFieldsSchema, analysisFormSchema, analysisResultSchema } from './schemas.js';
import { receiveImageUpload } from './upload.js';

const BUSY_RETRY_AFTER_SECONDS = 10;

/** The reason is a client error, so a cancelled analysis is not logged as a server failure. */
function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () =>
    controller.abort(new ApiError('invalid_request', 'The client closed the connection')),
  );
  return controller.signal;
}

export const analysesRoute = defineRoute({
  method: 'post',
  path: '/analyses',
  summary: 'Describe a chart image and verify its price levels',
  input: analysisFieldsSchema,
  multipartBody: analysisFormSchema,
  output: analysisResultSchema,
  errorCodes: [
    'payload_too_large',
    'not_a_chart',
    'capacity_exceeded',
    'provider_error',
    'provider_refused',
    'provider_timeout',
  ],
  createMiddleware: ({ analysisLimits }: AnalysisDependencies) => [
    createRateLimiter({
      requestCount: analysisLimits.ANALYSIS_LIMIT_PER_HOUR,
      windowSeconds: 3600,
    }),
    receiveImageUpload,
  ],
  createHandler: (dependencies: AnalysisDependencies) => {
    const limit = pLimit(dependencies.analysisLimits.ANALYSIS_MAX_CONCURRENCY);
    return (fields, { request, response }) => {
      const upload = request.file?.buffer;
      if (!upload?.length) {
        throw new ApiError('invalid_request', 'image must be a non-empty file');
      }
      // A queued request would hold its image in memory for an unbounded time.
      if (limit.activeCount + limit.pendingCount >= limit.concurrency) {
        throw new ApiError(
          'rate_limited',
          `Concurrency limit of ${limit.concurrency} analyses exceeded`,
          BUSY_RETRY_AFTER_SECONDS,
        );
      }
      const signal = createDisconnectSignal(response);
      return limit(() => analyseImage(dependencies, { ...fields, upload, signal }));
    };
  },
});
