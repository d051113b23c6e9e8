import type { Quote } from '../api/types';

/** The provider's delay of up to 20 minutes, plus the 15 minutes between refreshes. */
const MAX_DELAYED_AGE_MS = 35 * 60_000;

type QuoteAge = 'delayed' | 'outdated' | 'close';

/** An `outdated` quote is older than the normal delay although its market is open. */
export function classifyQuoteAge({ isMarketOpen, quotedAt }: Quote, now: Date): QuoteAge {
  if (!isMarketOpen) {
    return 'close';
  }
  return now.getTime() - Date.parse(quotedAt) <= MAX_DELAYED_AGE_MS ? 'delayed' : 'outdated';
}

export function findLatestQuote(quotes: Quote[]): Quote | undefined {
  return quotes.reduce<Quote | undefined>(
    (latest, quote) => (latest && latest.quotedAt >= quote.quotedAt ? latest : quote),
    undefined,
  );
}

/** Returns the date that a row shows when it is older than `latestSessionDate` or untraded. */
export function getOldQuoteDate(
  quote: Quote,
  latestSessionDate: string | undefined,
): string | null {
  if (quote.isStale) {
    return quote.lastTradeDate ?? quote.sessionDate;
  }
  const isOlder = latestSessionDate !== undefined && quote.sessionDate < latestSessionDate;
  return isOlder ? quote.sessionDate : null;
}
