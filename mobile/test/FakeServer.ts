import { AxiosError, type AxiosAdapter } from 'axios';

import type { ApiPath, Quote } from '../src/api/types';

/** Answers the real API client's requests in process. A path without a handler never answers. */
export class FakeServer {
  private readonly handlers = new Map();
  private readonly requests = [];

  /** `body` is the response, or a function (possibly async) of the request's query or body. */
  setResponse(path: ApiPath, body) {
    this.handlers.set(path, async (input, config) => ({
      status: 200,
      data: typeof body === 'function' ? await body(input) : body,
      config,
    }));
  }

  setError(path: ApiPath, status, code) {
    this.handlers.set(path, async (_input, config) => {
      const response = { status, data: { error: { code, message: 'Injected error' } }, config };
      throw new AxiosError('Injected error', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    });
  }

  setTimeoutError(path: ApiPath) {
    this.handlers.set(path, async (_input, config) => {
      throw new AxiosError('Injected timeout', AxiosError.ETIMEDOUT, config);
    });
  }

  removeHandler(path: ApiPath) {
    this.handlers.delete(path);
  }

  /** Makes GET /quotes look symbols up in `quotes`. */
  setQuotes(quotes: Quote[]) {
    this.setResponse('/quotes', (query) => {
      const symbols = query.symbols.split(',');
      const items = quotes.filter((quote) => symbols.includes(quote.symbol));
      const unknownSymbols = symbols.filter((symbol) =>
        items.every((quote) => quote.symbol !== symbol),
      );
      return { items, unknownSymbols, renamedSymbols: [] };
    });
  }

  /** Returns the query or body of each request to `path`. */
  getRequests(path: ApiPath) {
    return this.requests.filter((request) => request.path === path).map((request) => request.input);
  }

  readonly adapter: AxiosAdapter = (config) => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const input = config.params ?? body;
    this.requests.push({ path: config.url, input });
    return new Promise((resolve, reject) => {
      config.signal?.addEventListener('abort', reject);
      this.handlers.get(config.url)?.(input, config).then(resolve, reject);
    });
  };
}
