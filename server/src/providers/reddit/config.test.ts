import { describe, expect, it } from 'vitest';

import { parseRedditConfig } from './config.js';

const CREDENTIALS = {
  REDDIT_CLIENT_ID: 'id',
  REDDIT_CLIENT_SECRET: 'secret',
  REDDIT_USER_AGENT: 'agent',
};

describe('parseRedditConfig', () => {
  it('returns null without credentials', () => {
    expect(parseRedditConfig({ REDDIT_CLIENT_ID: '' })).toBeNull();
  });

  it('names the missing variable of a partial configuration', () => {
    expect(() => parseRedditConfig({ REDDIT_CLIENT_ID: 'id' })).toThrow(
      'REDDIT_CLIENT_SECRET: is not set',
    );
  });

  it('splits REDDIT_SUBREDDITS at commas', () => {
    const config = parseRedditConfig({
      ...CREDENTIALS,
      REDDIT_SUBREDDITS: 'pennystocks, ASX_Bets',
    });

    expect(config.REDDIT_SUBREDDITS).toEqual(['pennystocks', 'ASX_Bets']);
  });

  it('rejects a subreddit name with a path', () => {
    expect(() => parseRedditConfig({ ...CREDENTIALS, REDDIT_SUBREDDITS: 'r/pennystocks' })).toThrow(
      'without r/',
    );
  });
});
