import { describe, expect, it } from 'vitest';

import {
  buildRedditPost,
  createRedditProviderStub,
  insertNewsItems,
} from '../../test/news-builders.js';
import { insertQuotes } from '../../test/quote-builders.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { ingestReddit } from '../mentions/ingest-reddit.js';
import { mentionCounts, redditMentions } from '../mentions/tables.js';
import { deleteExpiredNewsAndMentions } from './retention.js';
import { newsItems } from './tables.js';

const dependencies = await setUpTestDependencies();
const { database, clock } = dependencies;

describe('deleteExpiredNewsAndMentions', () => {
  it('deletes articles after 30 days', async () => {
    await insertNewsItems(dependencies, [
      { id: 'expired', publishedAt: '2026-06-10T21:00:00Z' },
      { id: 'kept', publishedAt: '2026-06-10T21:00:01Z' },
    ]);

    await deleteExpiredNewsAndMentions(dependencies);

    expect(await database.select().from(newsItems)).toMatchObject([{ id: 'kept' }]);
  });

  it.each([
    ['2026-07-12T20:59:59Z', [1, 1, 1]],
    ['2026-07-12T21:00:00Z', [0, 0, 0]],
  ])('deletes posts, mentions and totals after 48 hours (%s)', async (time, expectedRowCounts) => {
    await insertQuotes(dependencies, [{ symbol: 'ABCD.US' }]);
    const provider = createRedditProviderStub([
      buildRedditPost({ createdAt: '2026-07-10T21:00:00Z' }),
    ]);
    await ingestReddit(dependencies, provider, ['pennystocks']);
    clock.setTime(time);

    await deleteExpiredNewsAndMentions(dependencies);

    const rowCounts = await Promise.all(
      [newsItems, redditMentions, mentionCounts].map((table) => database.$count(table)),
    );
    expect(rowCounts).toEqual(expectedRowCounts);
  });
});
