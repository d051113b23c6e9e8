import { getMarket } from './exchanges.js';

interface CurrencyUnit {
  majorCurrency: string;
  /** 100 for a minor unit such as pence, otherwise 1. */
  unitsPerMajor: number;
}

const MINOR_UNITS = new Map<string, CurrencyUnit>([
  ['GBX', { majorCurrency: 'GBP', unitsPerMajor: 100 }],
  ['ZAC', { majorCurrency: 'ZAR', unitsPerMajor: 100 }],
  ['ILA', { majorCurrency: 'ILS', unitsPerMajor: 100 }],
]);
const MINOR_UNITS_BY_MARKET = new Map([
  ['LSE', 'GBX'],
  ['JSE', 'ZAC'],
]);

/** FX rates and market caps use the major unit, while a price may use a minor one. */
export function getCurrencyUnit(currency: string): CurrencyUnit {
  return MINOR_UNITS.get(currency) ?? { majorCurrency: currency, unitsPerMajor: 1 };
}

/** Returns the unit in which most of the market's stocks are priced. */
export function getUsualPriceCurrency(market: string): string {
  return MINOR_UNITS_BY_MARKET.get(market) ?? getMarket(market).currency;
}
