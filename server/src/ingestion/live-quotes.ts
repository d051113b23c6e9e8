import { indexBySymbol, listSymbols } from '../collections.js';
import type { CoreDependencies } from '../dependencies.js';
import type { DelayedQuote } from '../providers/market-data-provider.js';
import { HOUR_MS } from '../time.js';
import type { MarketContext } from './market-context.js';
import { runMarketTransactions } from './market-transaction.js';
import { mergeBars } from './merge-bars.js';
import { isPositive, normalizeVolume } from './normalize-bars.js';
import { appendLiveQuote } from './stock-history.js';
import type { LiveQuote, StoredStock } from './stored-stocks.js';
import { updateStocks, type StockChanges } from './update-stocks.js';

/** A quote dated further ahead is invalid, and would block every refresh until its time. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;

function reportsTrade({ price, volume, quotedAt }: DelayedQuote, now: Date): boolean {
  const isInFuture = quotedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS;
  return isPositive(price) && normalizeVolume(volume) > 0 && !isInFuture;
}

function convertToRow(quote: DelayedQuote, { market, calendar }: MarketContext): LiveQuote {
  return {
    symbol: quote.symbol,
    // Before the open, a provider's rows describe the previous session.
    sessionDate: calendar.getLastOpenedSessionDate(market, quote.quotedAt),
    quotedAt: quote.quotedAt,
    price: quote.price,
    open: isPositive(quote.open) ? quote.open : null,
    high: isPositive(quote.high) ? quote.high : null,
    low: isPositive(quote.low) ? quote.low : null,
    volume: normalizeVolume(quote.volume),
  };
}

function applyQuote(stock: StoredStock, liveQuote: LiveQuote): StockChanges {
  const storedQuote = stock.liveQuote ?? liveQuote;
  if (liveQuote.quotedAt < storedQuote.quotedAt) {
    return {};
  }
  if (liveQuote.sessionDate > storedQuote.sessionDate) {
    const series = appendLiveQuote(stock);
    // The earlier session has no daily bar yet, so its last quote serves as the previous close.
    if (series.liveQuote !== null) {
      return { liveQuote, history: { ...stock.history, bars: mergeBars([], series.bars) } };
    }
  }
  return { liveQuote };
}

/**
 * Stores delayed quotes of any markets. A quote without a positive price and volume, or one older
 * than the stored quote, changes nothing.
 */
export async function storeLiveQuotes(
  dependencies: CoreDependencies,
  delayedQuotes: DelayedQuote[],
): Promise<void> {
  const now = dependencies.clock.now();
  const validQuotes = delayedQuotes.filter((quote) => reportsTrade(quote, now));
  const quotesBySymbol = indexBySymbol(validQuotes);
  await runMarketTransactions(dependencies, validQuotes, (transaction, marketQuotes) =>
    updateStocks(transaction, listSymbols(marketQuotes), (stock) => {
      const quote = quotesBySymbol.get(stock.listing.symbol);
      return quote ? applyQuote(stock, convertToRow(quote, transaction)) : {};
    }),
  );
}
