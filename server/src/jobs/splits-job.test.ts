import { describe, expect, it } from 'vitest';

import { setUpJobHarness } from '../../test/job-harness.js';
import { createJobs } from './job-list.js';

const { server, runJobsAt, loadQuote, loadCloses } = await setUpJobHarness(createJobs(['US']));
const SPLIT = { symbol: 'ZORB.US', date: '2026-07-09', newShares: 1, oldShares: 20 };

describe('splits job', () => {
  it.each(['NASDAQ', 'PINK'])(
    'shows no false gain on the split morning of a %s stock',
    async (venue) => {
      server.market.addStock('ZORB.US', { venue });
      server.market.splits.push(SPLIT);
      await runJobsAt('2026-07-08T13:00:00Z');

      await runJobsAt('2026-07-09T12:30:00Z');
      await runJobsAt('2026-07-09T13:50:00Z');

      expect(await loadQuote('ZORB.US')).toMatchObject({
        price: 21.8,
        changePct: expect.closeTo(0.93),
      });
    },
  );

  it("fetches the history again on the split's date and on the next", async () => {
    server.market.addStock('ZORB.US');
    server.market.splits.push(SPLIT);
    const requestCounts = [];

    for (const day of ['07', '08', '09', '10', '11']) {
      server.clearRequests();
      await runJobsAt(`2026-07-${day}T13:00:00Z`);
      requestCounts.push(server.getRequests('eod').length);
    }

    expect(requestCounts).toEqual([1, 0, 1, 1, 0]);
  });

  it('restates the history of an OTC stock that split during downtime', async () => {
    server.market.addStock('ZORB.US', { venue: 'PINK' });
    await runJobsAt('2026-07-08T13:00:00Z');
    server.market.splits.push(SPLIT);

    await runJobsAt('2026-07-11T13:00:00Z');

    expect(await loadCloses('ZORB.US')).toEqual([21.2, 21.4, 21.6, 21.8, 22]);
  });

  it('records a split that the provider publishes days after its date', async () => {
    server.market.addStock('ZORB.US');
    await runJobsAt('2026-07-13T13:00:00Z');
    server.market.splits.push(SPLIT);

    await runJobsAt('2026-07-14T13:00:00Z');

    expect((await loadQuote('ZORB.US')).riskFlags).toContain('recentReverseSplit');
  });

  it("takes the provider's restated history after a split that it never lists", async () => {
    server.market.addStock('ZORB.US');
    server.market.firstSessionDate = '2026-06-01';
    server.market.splits.push(SPLIT);
    server.setInterceptor(({ route, query }) => {
      if (route === 'calendar/splits') {
        return { body: { splits: [] } };
      }
      return query.type === 'splits' ? { body: [] } : undefined;
    });
    await runJobsAt('2026-07-09T11:00:00Z');
    await runJobsAt('2026-07-09T21:00:00Z');

    await runJobsAt('2026-07-10T13:00:00Z');

    expect(await loadQuote('ZORB.US')).toMatchObject({ previousClose: 21.6 });
  });
});
