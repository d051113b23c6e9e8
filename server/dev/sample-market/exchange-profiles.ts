import { EXCHANGES, type Exchange } from '../../src/exchanges/exchanges.js';
import { OTC_EXCHANGE_CODES } from '../../src/exchanges/market-table.js';
import type { SeededRandom } from './random.js';

/** The typical stock of an exchange. */
interface ExchangeProfile {
  priceUsd: number;
  /** Deviation of the log price between stocks. */
  priceSpread: number;
  /** Added to every price, because an exchange would delist a stock that fell further. */
  priceFloorUsd: number;
  marketCapUsd: number;
  /** Share of the outstanding shares that trades in a session. */
  turnover: number;
  /** Deviation of the daily log return. */
  volatility: number;
  /** Share of the stocks that have sessions without a trade. */
  illiquidShare: number;
}

const LISTED_PROFILE: ExchangeProfile = {
  priceUsd: 1.8,
  priceSpread: 0.8,
  priceFloorUsd: 0.15,
  marketCapUsd: 90e6,
  turnover: 0.01,
  volatility: 0.04,
  illiquidShare: 0,
};

const OTC_PROFILE: ExchangeProfile = {
  priceUsd: 0.012,
  priceSpread: 2.2,
  priceFloorUsd: 0,
  marketCapUsd: 4e6,
  turnover: 0.003,
  volatility: 0.065,
  illiquidShare: 0.3,
};

const INTERNATIONAL_PROFILE: ExchangeProfile = {
  priceUsd: 1.5,
  priceSpread: 1.1,
  priceFloorUsd: 0.005,
  marketCapUsd: 150e6,
  turnover: 0.002,
  volatility: 0.024,
  illiquidShare: 0.05,
};

const VENTURE_PROFILE: ExchangeProfile = {
  ...INTERNATIONAL_PROFILE,
  priceUsd: 0.2,
  marketCapUsd: 22e6,
  volatility: 0.045,
};

const PROFILES_BY_EXCHANGE: Record<string, ExchangeProfile> = {
  NASDAQ: LISTED_PROFILE,
  NYSE: {
    ...LISTED_PROFILE,
    priceUsd: 8,
    priceFloorUsd: 0.8,
    marketCapUsd: 800e6,
    volatility: 0.025,
  },
  AMEX: { ...LISTED_PROFILE, priceUsd: 1.4, marketCapUsd: 70e6 },
  OTCQX: { ...VENTURE_PROFILE, priceUsd: 1.2, marketCapUsd: 90e6, volatility: 0.033 },
  OTCQB: VENTURE_PROFILE,
  PINK: OTC_PROFILE,
  GREY: { ...OTC_PROFILE, turnover: 0.0002, illiquidShare: 1 },
  OTC: { ...OTC_PROFILE, priceUsd: 0.002, illiquidShare: 0.7 },
  LSE: { ...INTERNATIONAL_PROFILE, priceUsd: 0.45, marketCapUsd: 70e6, volatility: 0.03 },
  V: VENTURE_PROFILE,
  AU: VENTURE_PROFILE,
  HK: { ...VENTURE_PROFILE, marketCapUsd: 120e6, volatility: 0.033 },
};

/** Relative numbers of stocks among the US exchanges, and among the others. The default is 1. */
const WEIGHTS_BY_EXCHANGE: Record<string, number> = {
  NASDAQ: 50,
  NYSE: 9,
  AMEX: 7,
  OTCQX: 4,
  OTCQB: 10,
  PINK: 18,
  LSE: 16,
  V: 12,
  AU: 12,
  TO: 8,
  HK: 8,
};

/** One company in this many is listed outside the US. */
const INTERNATIONAL_INTERVAL = 4;

function getWeight({ code }: Exchange): number {
  return WEIGHTS_BY_EXCHANGE[code] ?? 1;
}

/** Returns a selector that gives each exchange one company, and draws the rest by weight. */
function createSelector(exchanges: Exchange[]): (random: SeededRandom, index: number) => Exchange {
  const sorted = exchanges.toSorted((first, second) => getWeight(second) - getWeight(first));
  const weighted = sorted.flatMap((exchange) =>
    new Array<Exchange>(getWeight(exchange)).fill(exchange),
  );
  return (random, index) => sorted[index] ?? random.drawItem(weighted);
}

const selectUsExchange = createSelector(EXCHANGES.filter(({ market }) => market === 'US'));
const selectOtherExchange = createSelector(EXCHANGES.filter(({ market }) => market !== 'US'));

export function selectExchange(random: SeededRandom, companyIndex: number): Exchange {
  const internationalCount = Math.floor(companyIndex / INTERNATIONAL_INTERVAL);
  return (companyIndex + 1) % INTERNATIONAL_INTERVAL === 0
    ? selectOtherExchange(random, internationalCount)
    : selectUsExchange(random, companyIndex - internationalCount);
}

export function getExchangeProfile({ code }: Exchange): ExchangeProfile {
  return PROFILES_BY_EXCHANGE[code] ?? INTERNATIONAL_PROFILE;
}

export function isOtcExchange(code: string): boolean {
  return OTC_EXCHANGE_CODES.includes(code);
}
