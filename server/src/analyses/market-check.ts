import type { DailyBar } from '../providers/market-data-provider.js';
import type { Quote } from '../quotes/schemas.js';
import { findRecentCandlestickPatterns } from './candlestick-patterns.js';
import { isSameLevel, type PriceAxis, type VerifiedLevels } from './levels.js';
import type { MarketCheck } from './schemas.js';
import { findSwingPrices } from './swing-points.js';

/** Allows for a delayed quote and for a screenshot from earlier in the week. */
const MAX_PRICE_DEVIATION_RATIO = 0.2;

export interface StockHistory {
  quote: Pick<Quote, 'symbol' | 'ticker' | 'currency' | 'price'>;
  bars: DailyBar[];
}

function comparePrices(lastPrice: number | null, quotePrice: number): MarketCheck['status'] {
  if (lastPrice === null) {
    return 'lastPriceUnreadable';
  }
  const isNear = Math.abs(lastPrice - quotePrice) <= MAX_PRICE_DEVIATION_RATIO * quotePrice;
  return isNear ? 'matched' : 'priceMismatch';
}

/** Confirms nothing unless the last prices match, since the image may show another stock. */
export function checkAgainstMarket(
  { lastPrice, supports, resistances }: VerifiedLevels,
  axis: PriceAxis,
  { quote: { symbol, ticker, currency, price }, bars }: StockHistory,
): MarketCheck {
  const comparison = { status: comparePrices(lastPrice, price), symbol, ticker, currency, price };
  if (comparison.status !== 'matched') {
    return { ...comparison, confirmedLevels: [], candlestickPatterns: [] };
  }
  const swingPrices = findSwingPrices(bars);
  return {
    ...comparison,
    confirmedLevels: [...supports, ...resistances].filter((level) =>
      swingPrices.some((swingPrice) => isSameLevel(level, swingPrice, axis)),
    ),
    candlestickPatterns: findRecentCandlestickPatterns(bars),
  };
}
