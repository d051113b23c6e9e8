import { describe, expect, it } from 'vitest';

import { insertMentionCounts } from '../../test/mention-builders.js';
import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { mentionsRoute } from './routes.js';

const COUNTS = [
  { symbol: 'C.US', mentions: 5, change24h: null },
  { symbol: 'B.US', mentions: 40, change24h: -2 },
  { symbol: 'A.US', mentions: 5, change24h: 5 },
];

const dependencies = await setUpTestDependencies();

async function getMentions(query = {}) {
  const response = await createTestClient([mentionsRoute], dependencies)
    .get('/mentions')
    .query(query);
  return response.body;
}

describe('GET /mentions', () => {
  it('orders by mentions, then by symbol', async () => {
    await insertMentionCounts(dependencies, COUNTS);

    const { items } = await getMentions();

    expect(items.map(({ symbol }) => symbol)).toEqual(['B.US', 'A.US', 'C.US']);
  });

  it('pages by limit and offset', async () => {
    await insertMentionCounts(dependencies, COUNTS);

    expect(await getMentions({ limit: 1, offset: 2 })).toMatchObject({
      items: [{ symbol: 'C.US' }],
      totalCount: 3,
    });
  });

  it('returns the count of one symbol', async () => {
    await insertMentionCounts(dependencies, COUNTS);

    expect(await getMentions({ symbol: 'b.us' })).toEqual({
      items: [
        {
          symbol: 'B.US',
          mentions: 40,
          change24h: -2,
          window: '24h',
          fetchedAt: '2026-07-10T21:00:00.000Z',
        },
      ],
      totalCount: 1,
      isAvailable: true,
    });
  });

  it('is unavailable before the first poll', async () => {
    expect(await getMentions()).toEqual({ items: [], totalCount: 0, isAvailable: false });
  });

  it('is unavailable 48 hours after the latest poll', async () => {
    await insertMentionCounts(dependencies, COUNTS);
    dependencies.clock.setTime('2026-07-12T21:00:00Z');

    expect(await getMentions()).toEqual({ items: [], totalCount: 0, isAvailable: false });
  });
});
