import type { TFunction } from 'i18next';

import type { Exchange } from '../api/types';
import { getMarketCode } from '../domain/symbol';
import { LABEL_BY_EXCHANGE_CODE } from './exchangeLabels';

/** Returns the short name of an exchange, which is the same in every language. */
export function getExchangeLabel(exchangeCode: string): string {
  return LABEL_BY_EXCHANGE_CODE[exchangeCode] ?? exchangeCode;
}

/** Returns `TSXV` for `ABC.V`, and `US` for every US venue. */
export function getMarketLabel(symbol: string): string {
  return getExchangeLabel(getMarketCode(symbol));
}

/** The provider can add names at any time, so one without a translation is shown as it came. */
function translateName(key: string, defaultValue: string, t: TFunction): string {
  return t(`market.${key}`, { defaultValue });
}

/** Providers differ in punctuation: `Banks - Regional` and `Banks—Regional` share one key. */
function convertToKey(name: string): string {
  return name.replace(/\W/g, '');
}

export function getExchangeName(exchange: Exchange, t: TFunction): string {
  return translateName(`exchanges.${exchange.code}`, exchange.name, t);
}

export function getCountryName(countryCode: string, t: TFunction): string {
  return translateName(`countries.${countryCode}`, countryCode, t);
}

export function getSectorName(sector: string, t: TFunction): string {
  return translateName(`sectors.${convertToKey(sector)}`, sector, t);
}

export function getIndustryName(industry: string, t: TFunction): string {
  return translateName(`industries.${convertToKey(industry)}`, industry, t);
}
