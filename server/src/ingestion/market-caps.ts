import { getMarketDate } from '../exchanges/trading-calendar.js';
import { getFirstSessionDate, type MarketContext } from './market-context.js';
import { isPositive } from './normalize-bars.js';
import type { SplitRecord } from './split-records.js';
import type { StoredStock } from './stored-stocks.js';

/** Providers multiply the new price by the old share count for about this long after a split. */
const CAP_HOLD_SESSION_COUNT = 3;

function isWithinCapHold(split: SplitRecord, context: MarketContext): boolean {
  const { market, now, calendar } = context;
  const sessionDate = calendar.getLastOpenedSessionDate(market, now);
  return (
    split.date <= getMarketDate(market, now) &&
    split.date >= getFirstSessionDate(context, sessionDate, CAP_HOLD_SESSION_COUNT)
  );
}

/** Returns `reportedCap`, or the stored cap when the report is missing, 0 or just after a split. */
export function selectMarketCap(
  { listing, splits }: StoredStock,
  reportedCap: number | null,
  context: MarketContext,
): number | null {
  const isReliable =
    isPositive(reportedCap) && !splits.some((split) => isWithinCapHold(split, context));
  return isReliable ? reportedCap : listing.marketCap;
}
