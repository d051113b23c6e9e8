import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';

import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './api-error.js';
import type { RouteContract } from './route.js';

const COMMON_ERROR_CODES: ErrorCode[] = ['invalid_request', 'rate_limited', 'service_unavailable'];

function describeRequest({ method, input, multipartBody }: RouteContract): RouteConfig['request'] {
  if (method === 'get') {
    return { query: input };
  }
  const mediaType = multipartBody ? 'multipart/form-data' : 'application/json';
  return { body: { required: true, content: { [mediaType]: { schema: multipartBody ?? input } } } };
}

function describeResponses({ output, errorCodes = [] }: RouteContract): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = {
    200: { description: 'Success', content: { 'application/json': { schema: output } } },
  };
  const codes = [...COMMON_ERROR_CODES, ...errorCodes];
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    responses[status] = {
      description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', '),
      content: { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

export function buildOpenApiDocument(contracts: RouteContract[]): object {
  const definitions = contracts.map((contract) => ({
    type: 'route' as const,
    route: {
      method: contract.method,
      path: contract.path,
      summary: contract.summary,
      request: describeRequest(contract),
      responses: describeResponses(contract),
    },
  }));
  return new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'PennyLoupe API', version: '1.0.0' },
  });
}
