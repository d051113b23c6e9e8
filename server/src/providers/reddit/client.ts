import { setTimeout as sleep } from 'node:timers/promises';

import type { z } from 'zod';

import type { Clock } from '../../clock.js';
import { ProviderError } from '../provider-error.js';
import type { RedditConfig } from './config.js';
import { RequestPacer } from './request-pacer.js';
import { listingSchema, tokenResponseSchema } from './schemas.js';
import { parseResponse, sendRequest, type RedditResponse } from './transport.js';

const TOKEN_EXPIRY_MARGIN_SECONDS = 60;

type SearchParameters = Record<string, string | number>;
type ListingPage = z.infer<typeof listingSchema>['data'];

interface AccessToken {
  value: string;
  expiryTimeMs: number;
}

/** Sends paced requests with application-only OAuth. */
export class RedditClient {
  private readonly pacer: RequestPacer;
  private token: AccessToken | null = null;

  constructor(
    private readonly config: RedditConfig,
    private readonly clock: Clock,
  ) {
    this.pacer = new RequestPacer(clock);
  }

  async fetchListingPage(path: string, parameters: SearchParameters): Promise<ListingPage> {
    let response = await this.sendApiRequest(path, parameters);
    if (response.status === 401) {
      this.token = null;
      response = await this.sendApiRequest(path, parameters);
    }
    return parseResponse(listingSchema, response).data;
  }

  private async sendApiRequest(
    path: string,
    parameters: SearchParameters,
  ): Promise<RedditResponse> {
    await sleep(this.pacer.getDelayMs());
    if (this.token === null || this.clock.now().getTime() >= this.token.expiryTimeMs) {
      this.token = await this.fetchAccessToken();
    }
    const response = await sendRequest(this.config, path, {
      prefixUrl: this.config.REDDIT_API_BASE_URL,
      searchParams: { ...parameters, raw_json: 1 },
      headers: { authorization: `bearer ${this.token.value}` },
    });
    this.pacer.recordResponse(response);
    return response;
  }

  private async fetchAccessToken(): Promise<AccessToken> {
    const credentials = `${this.config.REDDIT_CLIENT_ID}:${this.config.REDDIT_CLIENT_SECRET}`;
    const response = await sendRequest(this.config, 'api/v1/access_token', {
      method: 'post',
      prefixUrl: this.config.REDDIT_AUTH_BASE_URL,
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
      headers: { authorization: `Basic ${Buffer.from(credentials).toString('base64')}` },
    });
    // Here a 403 denies the whole application, not one subreddit.
    const grant = response.status === 403 ? null : parseResponse(tokenResponseSchema, response);
    if (grant === null || 'error' in grant) {
      throw new ProviderError(
        'unauthorized',
        `Reddit refused an access token (status ${response.status})`,
      );
    }
    const lifetimeMs = (grant.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000;
    return { value: grant.access_token, expiryTimeMs: this.clock.now().getTime() + lifetimeMs };
  }
}
