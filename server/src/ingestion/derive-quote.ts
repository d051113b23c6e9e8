import { getCurrencyUnit } from '../exchanges/currencies.js';
import { getMarket } from '../exchanges/exchanges.js';
import { addDays } from '../exchanges/local-time.js';
import { computeMedianTradedValue, findLastTradeDate } from '../indicators/volume.js';
import type { DailyBar } from '../providers/market-data-provider.js';
import type { quotes, QuoteRow } from '../quotes/tables.js';
import { assessRisk } from '../risk/assess-risk.js';
import { gradeLiquidity } from '../risk/liquidity.js';
import type { RiskAssessment } from '../risk/tables.js';
import type { MarketContext } from './market-context.js';
import { computePriceMetrics } from './price-metrics.js';
import { selectPastYearSplits } from './split-records.js';
import { buildRepairedBars, findCurrentLiveQuote, type StoredStock } from './stock-history.js';
import { convertToUsd } from './usd-conversion.js';

const DORMANT_AFTER_DAYS = 30;

export interface DerivedRows {
  quote: typeof quotes.$inferInsert;
  riskAssessment: RiskAssessment;
}

type TradingActivity = Pick<QuoteRow, 'lastTradeDate' | 'isStale' | 'isDormant'>;

/** Every stock is stale until its exchange has a completely loaded session. */
function getTradingActivity(bars: DailyBar[], latestSessionDate: string | null): TradingActivity {
  const lastTradeDate = findLastTradeDate(bars);
  if (lastTradeDate === null || latestSessionDate === null) {
    return { lastTradeDate, isStale: true, isDormant: lastTradeDate === null };
  }
  const isStale = lastTradeDate < latestSessionDate;
  const isDormant = isStale && lastTradeDate < addDays(latestSessionDate, -DORMANT_AFTER_DAYS);
  return { lastTradeDate, isStale, isDormant };
}

/** Returns null for a stock that has no price. */
export function deriveRows(stock: StoredStock, context: MarketContext): DerivedRows | null {
  const bars = buildRepairedBars(stock);
  const currentBar = bars.at(-1);
  if (currentBar === undefined) {
    return null;
  }
  const {
    symbol,
    ticker,
    name,
    market,
    exchange,
    currency,
    sector,
    industry,
    marketCap,
    isSample,
  } = stock.listing;
  const { fxTable, calendar, now } = context;
  const liveQuote = findCurrentLiveQuote(stock);
  const latestSessionDate = context.latestSessionDates.get(exchange) ?? null;
  const { lastTradeDate, isStale, isDormant } = getTradingActivity(bars, latestSessionDate);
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
    market,
    exchange,
    country: getMarket(market).country,
    currency,
    sector,
    industry,
    priceUsd,
    dollarVolume: convertToUsd(metrics.price * metrics.volume, currency, fxTable),
    marketCap: convertToUsd(marketCap, getCurrencyUnit(currency).majorCurrency, fxTable),
    splits: selectPastYearSplits(stock.splits, currentBar.date),
    liquidityGrade: gradeLiquidity(medianDollarVolume),
    riskFlags: riskAssessment.flags.map(({ code }) => code),
    sessionDate: currentBar.date,
    lastTradeDate,
    isStale,
    isDormant,
    quotedAt: liveQuote?.quotedAt ?? calendar.getCloseTime(market, currentBar.date),
    fetchedAt: now,
    isSample,
    ...metrics,
  };
  return { quote, riskAssessment };
}
