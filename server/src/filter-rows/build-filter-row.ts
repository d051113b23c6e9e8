import { compareWithTolerance } from '../indicators/statistics.js';
import type { QuoteRow } from '../quotes/tables.js';
import { getCapTier } from './cap-tiers.js';
import { extractWords, getSymbolKey } from './search-keys.js';
import type { FilterRow } from './tables.js';

/** Includes the ticker of a share class without its separator, so that `brkb` finds `BRK-B`. */
function listNameWords({ name, ticker }: QuoteRow): string[] {
  const tickerParts = extractWords(ticker);
  return extractWords(tickerParts.length > 1 ? `${name} ${tickerParts.join('')}` : name);
}

export function buildFilterRow(quote: QuoteRow): FilterRow {
  return {
    symbol: quote.symbol,
    country: quote.country,
    exchange: quote.exchange,
    sector: quote.sector,
    industry: quote.industry,
    priceUsd: quote.priceUsd,
    changePct: quote.changePct,
    gapPct: quote.gapPct,
    dayRangePct: quote.dayRangePct,
    volume: quote.volume,
    relativeVolume: quote.relativeVolume,
    dollarVolume: quote.dollarVolume,
    marketCap: quote.marketCap,
    pctBelowHigh52: quote.pctBelowHigh52,
    isNewHigh: quote.isNewHigh,
    isNewLow: quote.isNewLow,
    rsi14: quote.rsi14,
    liquidityGrade: quote.liquidityGrade,
    lastTradeDate: quote.lastTradeDate,
    capTier: getCapTier(quote.marketCap),
    isMoverEligible: !quote.isStale && !quote.hasUnverifiedGap,
    hasRecentReverseSplit: quote.riskFlags.includes('recentReverseSplit'),
    sma50Sign: quote.sma50 === null ? null : compareWithTolerance(quote.price, quote.sma50),
    symbolKey: getSymbolKey(quote.symbol),
    tickerKey: getSymbolKey(quote.ticker),
    nameWords: listNameWords(quote).join(' '),
  };
}
