import { getCurrencyUnit, getUsualPriceCurrency } from '../../src/exchanges/currencies.js';
import type { Exchange } from '../../src/exchanges/exchanges.js';
import type { Listing } from '../../src/providers/market-data-provider.js';
import { drawCompanyName, drawTicker } from './company-identity.js';
import { getExchangeProfile, isOtcExchange, selectExchange } from './exchange-profiles.js';
import { UNITS_PER_USD } from './fx-rates.js';
import { WEIGHTED_INDUSTRIES, type SampleIndustry } from './industries.js';
import { RANDOM_STREAMS, SeededRandom } from './random.js';
import { drawSplitSchedule, type SplitSchedule } from './split-schedule.js';

/** Market cap grows with this power of the price: a cheaper stock has more shares. */
const CAP_PRICE_EXPONENT = 0.6;
const REVERSE_SPLIT_PROBABILITY = 0.08;
const CYCLICAL_PROBABILITY = 0.4;

interface TradingParameters {
  /** The price that the stock moves around, in the listing currency. */
  basePrice: number;
  priceFloor: number;
  baseVolume: number;
  baseShareCount: number;
  /** Deviation of the daily log return. */
  volatility: number;
  /** Probability that a session has any trade. */
  tradeProbability: number;
}

export interface SampleCompany extends TradingParameters {
  /** Seeds every random value of the company. */
  index: number;
  listing: Listing;
  market: string;
  /** Null when the provider does not classify the company. */
  classification: SampleIndustry | null;
  hasShareCount: boolean;
  hasIntradayBars: boolean;
  splitSchedule: SplitSchedule | null;
  /** The stock's phase in a multi-year price cycle, or null when it has no such cycle. */
  cycleOffset: number | null;
}

function drawListing(
  index: number,
  exchange: Exchange,
  industry: SampleIndustry,
  isSymbolUsed: (symbol: string) => boolean,
): Listing {
  const random = new SeededRandom(RANDOM_STREAMS.identity, index);
  const name = drawCompanyName(random, industry);
  const currency = getUsualPriceCurrency(exchange.market);
  for (let collisionCount = 0; ; collisionCount++) {
    const ticker = drawTicker(random, exchange, name, collisionCount);
    const symbol = `${ticker}.${exchange.market}`;
    if (!isSymbolUsed(symbol)) {
      return { symbol, ticker, exchange: exchange.code, name, currency };
    }
  }
}

function drawTradingParameters(
  random: SeededRandom,
  exchange: Exchange,
  currency: string,
): TradingParameters {
  const profile = getExchangeProfile(exchange);
  const { majorCurrency, unitsPerMajor } = getCurrencyUnit(currency);
  const unitsPerUsd = (UNITS_PER_USD[majorCurrency] ?? 1) * unitsPerMajor;
  const priceFactor = random.drawFactor(profile.priceSpread);
  const priceUsd = profile.priceUsd * priceFactor;
  const marketCapUsd =
    profile.marketCapUsd * priceFactor ** CAP_PRICE_EXPONENT * random.drawFactor(0.8);
  const baseShareCount = marketCapUsd / priceUsd;
  return {
    basePrice: priceUsd * unitsPerUsd,
    priceFloor: profile.priceFloorUsd * unitsPerUsd,
    baseVolume: baseShareCount * profile.turnover * random.drawFactor(0.6),
    baseShareCount,
    volatility: profile.volatility * random.drawFactor(0.2),
    tradeProbability: random.drawBoolean(profile.illiquidShare) ? random.drawNumber(0.03, 0.8) : 1,
  };
}

function drawCompany(index: number, isSymbolUsed: (symbol: string) => boolean): SampleCompany {
  const random = new SeededRandom(RANDOM_STREAMS.company, index);
  const exchange = selectExchange(random, index);
  const industry = random.drawItem(WEIGHTED_INDUSTRIES);
  const listing = drawListing(index, exchange, industry, isSymbolUsed);
  const parameters = drawTradingParameters(random, exchange, listing.currency);
  const isLiquid = parameters.tradeProbability === 1;
  const missingDataProbability = isOtcExchange(exchange.code) ? 0.12 : 0.01;
  const hasSplits =
    exchange.market === 'US' && isLiquid && random.drawBoolean(REVERSE_SPLIT_PROBABILITY);
  const isCyclical = !hasSplits && random.drawBoolean(CYCLICAL_PROBABILITY);
  return {
    index,
    listing,
    market: exchange.market,
    classification: random.drawBoolean(missingDataProbability) ? null : industry,
    hasShareCount: !random.drawBoolean(missingDataProbability),
    hasIntradayBars: isLiquid,
    splitSchedule: hasSplits ? drawSplitSchedule(random) : null,
    cycleOffset: isCyclical ? random.drawInteger(0, 999) : null,
    ...parameters,
  };
}

/** Returns companies by symbol. A larger `count` adds companies and changes none. */
export function generateCompanies(count: number): Map<string, SampleCompany> {
  const companies = new Map<string, SampleCompany>();
  for (let index = 0; index < count; index++) {
    const company = drawCompany(index, (symbol) => companies.has(symbol));
    companies.set(company.listing.symbol, company);
  }
  return companies;
}
