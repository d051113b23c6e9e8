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

/** FX rates and market caps use the major unit, while a price may use a minor one. */
export function getCurrencyUnit(currency: string): CurrencyUnit {
  return MINOR_UNITS.get(currency) ?? { majorCurrency: currency, unitsPerMajor: 1 };
}
