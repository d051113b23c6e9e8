import { eq, gt, gte, lt, sql } from 'drizzle-orm';

import { filterRows } from '../filter-rows/tables.js';
import { OVERBOUGHT_RSI } from '../indicators/rsi.js';
import { VOLUME_SURGE_RATIO } from '../indicators/volume.js';
import { mentionCounts } from '../mentions/tables.js';
import { sortDescending, type QuoteQuery } from '../quotes/quote-reader.js';
import type { MoverKind } from './schemas.js';

/** The exact reverse of the descending index, so that PostgreSQL can scan it backward. */
const LARGEST_LOSS_FIRST = sql`${filterRows.changePct} asc nulls first`;

const MENTION_COUNT = sql`(
  select ${mentionCounts.mentions} from ${mentionCounts}
  where ${mentionCounts.symbol} = ${filterRows.symbol}
)`;

export const MOVER_LISTS: Record<MoverKind, QuoteQuery> = {
  gainers: { where: gt(filterRows.changePct, 0), orderBy: [sortDescending(filterRows.changePct)] },
  losers: { where: lt(filterRows.changePct, 0), orderBy: [LARGEST_LOSS_FIRST] },
  volatile: {
    where: gt(filterRows.dayRangePct, 0),
    orderBy: [sortDescending(filterRows.dayRangePct)],
  },
  volumeSurge: {
    where: gte(filterRows.relativeVolume, VOLUME_SURGE_RATIO),
    orderBy: [sortDescending(filterRows.relativeVolume)],
  },
  mostActive: { where: gt(filterRows.volume, 0), orderBy: [sortDescending(filterRows.volume)] },
  newHighs: {
    where: eq(filterRows.isNewHigh, true),
    orderBy: [sortDescending(filterRows.changePct)],
  },
  newLows: { where: eq(filterRows.isNewLow, true), orderBy: [LARGEST_LOSS_FIRST] },
  overbought: {
    where: gte(filterRows.rsi14, OVERBOUGHT_RSI),
    orderBy: [sortDescending(filterRows.rsi14)],
  },
  redditTrending: {
    // An array is looked up by primary key, whereas a join may scan every stock.
    where: sql`${filterRows.symbol} = any(array(select symbol from ${mentionCounts}))`,
    orderBy: [sql`${MENTION_COUNT} desc`],
  },
};
