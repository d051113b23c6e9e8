import { inspect } from 'node:util';

import { beforeEach, describe, expect, it } from 'vitest';

import { FakeClock } from '../../../test/fake-clock.js';
import { REDDIT_CLIENT_SECRET, setUpRedditServer } from '../../../test/reddit-server.js';
import { RedditClient } from './client.js';

const reddit = await setUpRedditServer();
let clock;
let client;

beforeEach(() => {
  clock = new FakeClock('2026-07-10T21:00:00Z');
  client = new RedditClient(reddit.config, clock);
});

const fetchPage = () => client.fetchListingPage('r/pennystocks/new', {});
const createFault =
  (status, body = '') =>
  (response) =>
    response.status(status).send(body);

describe('authentication', () => {
  it('requests a token with the client credentials grant', async () => {
    await fetchPage();

    expect(reddit.tokenRequests[0].body).toEqual({ grant_type: 'client_credentials' });
    expect(reddit.tokenRequests[0].headers.authorization).toBe(
      `Basic ${btoa('test-client-id:test-client-secret')}`,
    );
  });

  it('sends the configured User-Agent with every request', async () => {
    await fetchPage();

    const userAgents = [...reddit.tokenRequests, ...reddit.apiRequests].map((request) =>
      request.get('user-agent'),
    );
    expect(userAgents).toEqual(['server:pennyloupe:test', 'server:pennyloupe:test']);
  });

  it.each([
    ['2026-07-10T21:30:00Z', 'bearer token-1'],
    ['2026-07-10T21:59:30Z', 'bearer token-2'],
  ])(
    'reuses a one-hour token until shortly before its expiry (%s)',
    async (time, expectedHeader) => {
      await fetchPage();
      clock.setTime(time);

      await fetchPage();

      expect(reddit.apiRequests[1].headers.authorization).toBe(expectedHeader);
    },
  );

  it('repeats a request with a new token after a 401', async () => {
    reddit.apiFaults = [createFault(401)];

    await fetchPage();

    expect(reddit.apiRequests[1].headers.authorization).toBe('bearer token-2');
  });

  it('renews the token only once per request', async () => {
    reddit.apiFaults = [createFault(401), createFault(401)];

    await expect(fetchPage()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it.each([
    [401, { message: 'Unauthorized', error: 401 }],
    [403, '<html>Blocked</html>'],
    [200, { error: 'unsupported_grant_type' }],
  ])('reports a token refusal with status %i as unauthorized', async (status, body) => {
    reddit.tokenFaults = [createFault(status, body)];

    await expect(fetchPage()).rejects.toMatchObject({ kind: 'unauthorized' });
  });
});

describe('requests', () => {
  it('asks for text without HTML entities', async () => {
    await fetchPage();

    expect(reddit.apiRequests[0].query.raw_json).toBe('1');
  });

  it('sends nothing while the rate-limit window is exhausted', async () => {
    reddit.headers = { 'x-ratelimit-remaining': '0.0', 'x-ratelimit-reset': '300' };
    await fetchPage();

    await expect(fetchPage()).rejects.toMatchObject({ kind: 'rateLimited' });
    expect(reddit.apiRequests).toHaveLength(1);
  });
});

describe('errors', () => {
  it.each([
    ['a private subreddit', 'forbidden', createFault(403, { reason: 'private' })],
    ['a blocked network', 'forbidden', createFault(403, '<html>Blocked</html>')],
    ['a banned subreddit', 'notFound', createFault(404, { reason: 'banned' })],
    ['a redirect', 'notFound', (response) => response.redirect('/r/other/new')],
    ['status 429', 'rateLimited', createFault(429)],
    ['status 522', 'unavailable', createFault(522)],
    ['a closed connection', 'unavailable', (response) => response.destroy()],
    ['an HTML page', 'invalidResponse', createFault(200, '<html></html>')],
    ['JSON that is not a listing', 'invalidResponse', createFault(200, { data: [] })],
  ])('reports %s as %s', async (_description, kind, fault) => {
    reddit.apiFaults = [fault];

    await expect(fetchPage()).rejects.toMatchObject({ name: 'ProviderError', kind });
  });

  it('reports a body that never ends as timeout', async () => {
    client = new RedditClient({ ...reddit.config, REDDIT_TIMEOUT_MS: 200 }, clock);
    reddit.tokenFaults = [(response) => response.write('{')];

    await expect(fetchPage()).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('keeps an echoed credential out of the error', async () => {
    reddit.tokenFaults = [createFault(200, { error: REDDIT_CLIENT_SECRET })];

    await expect(fetchPage()).rejects.toSatisfy(
      (error) => !inspect(error).includes(REDDIT_CLIENT_SECRET),
    );
  });
});
