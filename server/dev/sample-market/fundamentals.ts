import { getCurrencyUnit } from '../../src/exchanges/currencies.js';
import type { AnalystConsensus, Fundamentals } from '../../src/providers/market-data-provider.js';
import type { SampleCompany } from './companies.js';
import { isOtcExchange } from './exchange-profiles.js';
import { createBarReader, roundPrice } from './price-history.js';
import { RANDOM_STREAMS, SeededRandom } from './random.js';
import { getDilutionFactor } from './split-schedule.js';

type Rating = AnalystConsensus['rating'];

/** Repeated by frequency: analysts who cover a small cap mostly recommend it. */
const WEIGHTED_RATINGS: Rating[] = [
  'strongBuy',
  'strongBuy',
  'buy',
  'buy',
  'buy',
  'buy',
  'hold',
  'hold',
  'sell',
  'strongSell',
];

const TARGET_PRICE_FACTORS: Record<Rating, number> = {
  strongBuy: 2.2,
  buy: 1.6,
  hold: 1.1,
  sell: 0.8,
  strongSell: 0.55,
};

function getShareCount(company: SampleCompany, sessionIndex: number): number {
  return company.baseShareCount * getDilutionFactor(company.splitSchedule, sessionIndex);
}

/** Returns the cap at the session's close, in the major unit of the listing currency. */
export function getMarketCap(company: SampleCompany, sessionIndex: number): number | null {
  if (!company.hasShareCount) {
    return null;
  }
  const { close } = createBarReader(company)(sessionIndex);
  const { unitsPerMajor } = getCurrencyUnit(company.listing.currency);
  return Math.round((getShareCount(company, sessionIndex) * close) / unitsPerMajor);
}

function drawConsensus(random: SeededRandom, price: number): AnalystConsensus {
  const rating = random.drawItem(WEIGHTED_RATINGS);
  const targetPrice = price * TARGET_PRICE_FACTORS[rating] * random.drawNumber(0.9, 1.1);
  return {
    rating,
    analystCount: random.drawInteger(1, 9),
    targetPrice: roundPrice(Number(targetPrice.toPrecision(2))),
  };
}

export function getFundamentals(company: SampleCompany, sessionIndex: number): Fundamentals {
  const random = new SeededRandom(RANDOM_STREAMS.fundamentals, company.index);
  const floatShares = getShareCount(company, sessionIndex) * random.drawNumber(0.25, 0.95);
  const hasCoverage = random.drawBoolean(isOtcExchange(company.listing.exchange) ? 0.03 : 0.45);
  const { close } = createBarReader(company)(sessionIndex);
  return {
    consensus: hasCoverage ? drawConsensus(random, close) : null,
    floatShares: company.hasShareCount ? Math.round(floatShares) : null,
  };
}
