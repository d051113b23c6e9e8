import { z } from 'zod';

import { parseConfig } from '../../config.js';

const DEFAULT_SUBREDDITS = [
  'pennystocks',
  'Pennystock',
  'RobinHoodPennyStocks',
  '10xPennyStocks',
  'smallstreetbets',
  'Shortsqueeze',
  'OTCstocks',
];

const baseUrlSchema = z.url({ protocol: /^https?$/ });

const redditConfigSchema = z.object({
  REDDIT_CLIENT_ID: z.string(),
  REDDIT_CLIENT_SECRET: z.string(),
  REDDIT_USER_AGENT: z.string().regex(/^[ -~]+$/, 'must be printable ASCII'),
  REDDIT_SUBREDDITS: z
    .string()
    .transform((names) => names.split(','))
    .pipe(z.array(z.string().trim().regex(/^\w+$/, 'must be a subreddit name without r/')))
    .default(DEFAULT_SUBREDDITS),
  REDDIT_AUTH_BASE_URL: baseUrlSchema.default('https://www.reddit.com'),
  REDDIT_API_BASE_URL: baseUrlSchema.default('https://oauth.reddit.com'),
  REDDIT_TIMEOUT_MS: z.coerce.number().int().positive().default(15_000),
});

export type RedditConfig = z.infer<typeof redditConfigSchema>;

/** Returns null when no credential is set, because Reddit is optional. */
export function parseRedditConfig(environment: NodeJS.ProcessEnv): RedditConfig | null {
  if (!environment.REDDIT_CLIENT_ID && !environment.REDDIT_CLIENT_SECRET) {
    return null;
  }
  return parseConfig(redditConfigSchema, environment);
}
