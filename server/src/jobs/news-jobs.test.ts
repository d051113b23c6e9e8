import { describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { buildPostChild, setUpRedditServer } from '../../test/reddit-server.js';
import { DEFAULT_TEST_TIME } from '../../test/test-dependencies.js';
import { newsItems } from '../news/tables.js';
import { createRedditProvider } from '../providers/reddit/provider.js';
import { createJobs } from './job-list.js';
import { retentionJob } from './maintenance-jobs.js';
import { createRedditJobs, NEWS_JOBS } from './news-jobs.js';

const { dependencies, server, runJobsAt } = await setUpJobHarness(createJobs(['US']));
const redditServer = await setUpRedditServer();

async function loadTitles() {
  const items = await dependencies.database.select().from(newsItems).orderBy(newsItems.source);
  return items.map(({ title }) => title);
}

async function ingestArticleAndPost() {
  server.market.addStock('ZORB.US');
  redditServer.posts.push(buildPostChild({ title: 'Thoughts on $ZORB?' }));
  const redditProvider = createRedditProvider(redditServer.config, dependencies.clock);
  await runJobsAt(DEFAULT_TEST_TIME);
  await runJobsAt(DEFAULT_TEST_TIME, createRedditJobs(redditProvider, ['pennystocks']));
}

describe('news jobs', () => {
  it('request nothing before the initial load', async () => {
    await runJobsAt(DEFAULT_TEST_TIME, NEWS_JOBS);

    expect(server.requests).toEqual([]);
  });

  it('store articles and Reddit posts', async () => {
    await ingestArticleAndPost();

    expect(await loadTitles()).toEqual(['ZORB.US opens a second plant', 'Thoughts on $ZORB?']);
  });
});

describe('retention job', () => {
  it('deletes Reddit posts after 48 hours without the Reddit jobs', async () => {
    await ingestArticleAndPost();

    await runJobsAt('2026-07-12T21:00:00Z', [retentionJob]);

    expect(await loadTitles()).toEqual(['ZORB.US opens a second plant']);
  });
});
