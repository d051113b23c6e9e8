import { isInitialLoadComplete } from '../ingestion/load-status.js';
import { ingestReddit } from '../mentions/ingest-reddit.js';
import { deleteRemovedPosts } from '../mentions/removed-posts.js';
import { ingestMarketNews, ingestRequestedSymbolNews } from '../news/ingest-news.js';
import type { RedditProvider } from '../providers/reddit-provider.js';
import { MINUTE_MS } from '../time.js';
import type { Job } from './scheduler/job.js';
import { scheduleAtInterval } from './scheduler/schedules.js';

/** Polls only after the initial load, because items about unknown symbols are dropped. */
function createPollingJob(name: string, intervalMinutes: number, poll: Job['run']): Job {
  return {
    name,
    schedule: scheduleAtInterval(intervalMinutes * MINUTE_MS),
    isRetried: false,
    async run(dependencies, jobRun) {
      if (await isInitialLoadComplete(dependencies.database)) {
        await poll(dependencies, jobRun);
      }
    },
  };
}

export const NEWS_JOBS: Job[] = [
  createPollingJob('news:general', 15, (dependencies) =>
    ingestMarketNews(dependencies, dependencies.getProvider('scheduled')),
  ),
  createPollingJob('news:requested', 15, (dependencies) =>
    ingestRequestedSymbolNews(dependencies, dependencies.getProvider('scheduled')),
  ),
];

export function createRedditJobs(provider: RedditProvider, subreddits: string[]): Job[] {
  const jobs = [
    createPollingJob('reddit:removed-posts', 15, (dependencies) =>
      deleteRemovedPosts(dependencies, provider),
    ),
    createPollingJob('reddit:poll', 2, (dependencies) =>
      ingestReddit(dependencies, provider, subreddits),
    ),
  ];
  // Both jobs draw on one rate limit.
  return jobs.map((job) => ({ ...job, lockName: 'reddit' }));
}
