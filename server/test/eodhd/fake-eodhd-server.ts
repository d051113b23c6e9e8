import express from 'express';

import type { Clock } from '../../src/clock.js';
import { startServer, type RunningServer } from '../../src/http/server.js';
import { FakeMarket } from './fake-market.js';
import { FAKE_ROUTES, type FakeRequest, type FakeResponse } from './fake-routes.js';

export const FAKE_API_TOKEN = 'fake-eodhd-token-5f2c';

/** Returns undefined to leave the request to the fake market. */
type Interceptor = (request: FakeRequest) => FakeResponse | 'hang' | 'disconnect' | undefined;

/** Serves a `FakeMarket` on loopback in EODHD's documented formats, and bills calls as it does. */
export class FakeEodhdServer {
  market: FakeMarket;
  requests: FakeRequest[];
  billedCallCount: number;
  private interceptor: Interceptor;
  private server: RunningServer;

  constructor(private readonly clock: Clock) {
    this.reset();
  }

  async start(port = 0): Promise<void> {
    const app = express();
    for (const route of Object.keys(FAKE_ROUTES)) {
      app.get(`/api/${route}{/:subject}`, ({ params, query, socket }, response) => {
        const result = this.handleRequest({ route, subject: params.subject, query: { ...query } });
        if (result === 'disconnect') {
          socket.destroy();
        } else if (result !== 'hang') {
          this.billedCallCount += result.callCount ?? 0;
          response.status(result.status ?? 200);
          response.set(result.headers ?? {}).send(result.body);
        }
      });
    }
    this.server = await startServer(app, { port, host: '127.0.0.1', drainTimeoutMs: 0 });
  }

  close(): Promise<void> {
    return this.server.close();
  }

  reset(): void {
    this.market = new FakeMarket(this.clock);
    this.clearRequests();
    this.clearInterceptor();
  }

  /** Returns the variables that point a process at this server, with pacing out of the way. */
  getEnvironment() {
    return {
      EODHD_API_TOKEN: FAKE_API_TOKEN,
      EODHD_BASE_URL: `http://127.0.0.1:${this.server.port}/api`,
      EODHD_REQUESTS_PER_SECOND: '10000',
    };
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  clearRequests(): void {
    this.requests = [];
    this.billedCallCount = 0;
  }

  setInterceptor(interceptor: Interceptor): void {
    this.interceptor = interceptor;
  }

  clearInterceptor(): void {
    this.interceptor = () => undefined;
  }

  setResponseBody(route: string, body: unknown): void {
    this.setInterceptor((request) => (request.route === route ? { body } : undefined));
  }

  private handleRequest(request: FakeRequest) {
    this.requests.push(request);
    if (request.query.api_token !== FAKE_API_TOKEN) {
      return { status: 401, body: 'Unauthenticated' };
    }
    if (request.query.fmt !== 'json') {
      return { body: 'Date,Open,High,Low,Close' };
    }
    return this.interceptor(request) ?? FAKE_ROUTES[request.route](this.market, request);
  }
}
