import { addDays } from '../exchanges/local-time.js';
import { getMarketDate } from '../exchanges/trading-calendar.js';
import { listSymbols } from '../ingestion/collections.js';
import { getHistoryRange, resetHistories } from '../ingestion/daily-bars.js';
import { storeSplits } from '../ingestion/splits.js';
import { recomputeStocks } from '../ingestion/update-stocks.js';
import type { Job } from './scheduler/job.js';
import { scheduleDaily } from './scheduler/schedules.js';

/** Puts a split on record before its market opens, in whichever time zone that is. */
const LOOKAHEAD_DAY_COUNT = 7;

export const splitsJob: Job = {
  name: 'splits',
  schedule: scheduleDaily('US', '08:30'),
  async run(dependencies, { lastSuccessAt }) {
    const now = dependencies.clock.now();
    const today = getMarketDate('US', now);
    const range = {
      from: lastSuccessAt ? getMarketDate('US', lastSuccessAt) : getHistoryRange(now).from,
      to: addDays(today, LOOKAHEAD_DAY_COUNT),
    };
    const splits = await dependencies.getProvider('scheduled').fetchSplits(range);
    await storeSplits(dependencies, range, splits);

    // Consecutive ranges overlap by a day, so a history is fetched on the split's date and again
    // on the next, by when the provider has restated it.
    const effectiveSplits = splits.filter(({ date }) => date <= today);
    await resetHistories(dependencies.database, listSymbols(effectiveSplits));
    await recomputeStocks(dependencies, effectiveSplits);
  },
};
