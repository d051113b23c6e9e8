import express from 'express';
import { afterAll, beforeEach } from 'vitest';

import { startServer } from '../src/http/server.js';
import { parseRedditConfig } from '../src/providers/reddit/config.js';

export const REDDIT_CLIENT_SECRET = 'test-client-secret';

function buildChild(kind, { id = 'a', createdAt = '2026-07-10T20:30:00Z', ...fields }) {
  const data = {
    name: `${kind}_${id}`,
    author: 'test_account',
    created_utc: Date.parse(createdAt) / 1000,
    stickied: false,
    over_18: false,
    distinguished: null,
    permalink: `/r/pennystocks/comments/${id}/title/`,
    ...fields,
  };
  return { kind, data };
}

export function buildPostChild(fields = {}) {
  return buildChild('t3', {
    title: 'Title',
    selftext: 'Body',
    removed_by_category: null,
    ...fields,
  });
}

export function buildCommentChild(fields = {}) {
  return buildChild('t1', { body: 'Comment', ...fields });
}

function createInitialState() {
  return {
    /** Listings, newest first. */
    posts: [],
    comments: [],
    /** Sent with every API response. */
    headers: {},
    /** Express handlers that each replace one response. */
    tokenFaults: [],
    apiFaults: [],
    tokenRequests: [],
    apiRequests: [],
  };
}

function createListing(children, { after, limit = 100 }) {
  const startIndex = children.findIndex(({ data }) => data.name === after) + 1;
  const page = children.slice(startIndex, startIndex + Number(limit));
  const hasNextPage = startIndex + page.length < children.length;
  return {
    kind: 'Listing',
    data: { after: hasNextPage ? page.at(-1).data.name : null, children: page },
  };
}

function createRedditApp(state) {
  return express()
    .post('/api/v1/access_token', express.urlencoded(), (request, response) => {
      const tokenNumber = state.tokenRequests.push(request);
      const sendToken = () =>
        response.json({ access_token: `token-${tokenNumber}`, expires_in: 3600 });
      (state.tokenFaults.shift() ?? sendToken)(response);
    })
    .use((request, response, next) => {
      state.apiRequests.push(request);
      response.set(state.headers);
      (state.apiFaults.shift() ?? (() => next()))(response);
    })
    .get('/r/:name/new', ({ query }, response) => response.json(createListing(state.posts, query)))
    .get('/r/:name/comments', ({ query }, response) =>
      response.json(createListing(state.comments, query)),
    )
    .get('/api/info', ({ query }, response) => {
      const ids = query.id.split(',');
      const posts =
        ids.length > 100 ? [] : state.posts.filter(({ data }) => ids.includes(data.name));
      response.json(createListing(posts, {}));
    });
}

/** Starts a local stand-in for Reddit's Data API, and resets it before each test. */
export async function setUpRedditServer() {
  const state = createInitialState();
  const server = await startServer(createRedditApp(state), {
    port: 0,
    host: '127.0.0.1',
    drainTimeoutMs: 0,
  });
  beforeEach(() => {
    Object.assign(state, createInitialState());
  });
  afterAll(() => server.close());

  const config = parseRedditConfig({
    REDDIT_CLIENT_ID: 'test-client-id',
    REDDIT_CLIENT_SECRET,
    REDDIT_USER_AGENT: 'server:pennyloupe:test',
    REDDIT_AUTH_BASE_URL: `http://127.0.0.1:${server.port}`,
    REDDIT_API_BASE_URL: `http://127.0.0.1:${server.port}`,
  });
  return Object.assign(state, { config });
}
