import { AxiosError, create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { ApiError } from './ApiError';
import { errorResponseSchema, getResponseSchema } from './responseSchemas';
import type { ApiBody, ApiPath, ApiQuery, ApiResponse, GetPath, PostPath } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'>;

/** Every method validates the response against the server's contract, or throws an `ApiError`. */
export interface ApiClient {
  get<Path extends GetPath>(
    path: Path,
    query: ApiQuery<Path>,
    options?: RequestOptions,
  ): Promise<ApiResponse<Path>>;
  post<Path extends PostPath>(
    path: Path,
    body: ApiBody<Path>,
    options?: RequestOptions,
  ): Promise<ApiResponse<Path>>;
}

function convertToApiError(error: unknown, path: string): ApiError {
  if (isAxiosError(error) && error.response) {
    const { status } = error.response;
    // A proxy in front of the server sends errors in its own format.
    const proxyErrorCode = status === 429 ? 'rate_limited' : 'service_unavailable';
    const body = errorResponseSchema.safeParse(error.response.data);
    return new ApiError(body.data?.error.code ?? proxyErrorCode, path, status);
  }
  if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', path);
  }
  return new ApiError(isCancel(error) ? 'cancelled' : 'network_error', path);
}

export function createApiClient(
  config: Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>,
): ApiClient {
  const httpClient = create({
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...config,
  });

  async function sendRequest<Path extends ApiPath>(
    path: Path,
    request: AxiosRequestConfig,
  ): Promise<ApiResponse<Path>> {
    const response = await httpClient
      .request<unknown>({ url: path, ...request })
      .catch((error: unknown) => {
        throw convertToApiError(error, path);
      });
    const body = getResponseSchema(path).safeParse(response.data);
    if (!body.success) {
      throw new ApiError('malformed_response', path);
    }
    return body.data;
  }

  return {
    get: (path, query, options) => sendRequest(path, { method: 'get', params: query, ...options }),
    post: (path, body, options) => sendRequest(path, { method: 'post', data: body, ...options }),
  };
}
