import { getCurrencyUnit } from '../exchanges/currencies.js';
import { getMarket } from '../exchanges/exchanges.js';
import { computeMedianTradedValue, findLastTradeDate } from '../indicators/volume.js';
import type { QuoteRow } from '../quotes/tables.js';
import { assessRisk } from '../risk/assess-risk.js';
import { gradeLiquidity } from '../risk/liquidity.js';
import type { RiskAssessment } from '../risk/tables.js';
import type { MarketContext } from './market-context.js';
import { computePriceMetrics } from './price-metrics.js';
import { selectPastYearSplits } from './split-records.js';
import { buildPriceSeries } from './stock-history.js';
import type { StoredStock } from './stored-stocks.js';
import { convertToUsd } from './usd-conversion.js';

interface DerivedRows {
  quote: QuoteRow;
  riskAssessment: RiskAssessment;
}

/** Every stock is stale until its exchange has a completely loaded session. */
function isStaleTrade(
  lastTradeDate: string | null,
  latestSessionDate: string | undefined,
): boolean {
  return (
    lastTradeDate === null || latestSessionDate === undefined || lastTradeDate < latestSessionDate
  );
}

/** Returns null for a stock that has no price. */
export function deriveRows(stock: StoredStock, context: MarketContext): DerivedRows | null {
  const { bars, liveQuote } = buildPriceSeries(stock);
  const currentBar = bars.at(-1);
  if (currentBar === undefined) {
    return null;
  }
  const { symbol, ticker, name, market, exchange, currency, sector, industry } = stock.listing;
  const { marketCap, isSample } = stock.listing;
  const { fxTable, latestSessionDates, calendar, now } = context;
  const lastTradeDate = findLastTradeDate(bars);
  const isStale = isStaleTrade(lastTradeDate, latestSessionDates.get(exchange));
  const metrics = computePriceMetrics({ bars, currentBar, liveQuote, isStale });
  const priceUsd = convertToUsd(metrics.price, currency, fxTable);
  const medianTradedValue = computeMedianTradedValue(bars, bars.length - 1);
  const medianDollarVolume = convertToUsd(medianTradedValue, currency, fxTable);
  const riskAssessment = assessRisk(
    {
      symbol,
      exchange,
      bars,
      splits: stock.splits,
      sessionDate: currentBar.date,
      priceUsd,
      medianDollarVolume,
      high52: metrics.high52,
      pctBelowHigh52: metrics.pctBelowHigh52,
    },
    context,
  );
  const quote = {
    symbol,
    ticker,
    name,
    exchange,
    currency,
    sector,
    industry,
    country: getMarket(market).country,
    priceUsd,
    dollarVolume: convertToUsd(metrics.price * metrics.volume, currency, fxTable),
    marketCap: convertToUsd(marketCap, getCurrencyUnit(currency).majorCurrency, fxTable),
    splits: selectPastYearSplits(stock.splits, currentBar.date),
    liquidityGrade: gradeLiquidity(medianDollarVolume),
    riskFlags: riskAssessment.flags.map(({ code }) => code),
    sessionDate: currentBar.date,
    lastTradeDate,
    isStale,
    quotedAt: liveQuote?.quotedAt ?? calendar.getCloseTime(market, currentBar.date),
    fetchedAt: now,
    isSample,
    ...metrics,
  };
  return { quote, riskAssessment };
}
