import { formatDecimal, MISSING_VALUE } from './number';

const MAX_DECIMAL_COUNT = 12;

const PREFIX_BY_CURRENCY: Record<string, string> = {
  USD: '$',
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'C$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  TWD: 'NT$',
};

/** Returns 2 from 1 up and 4 below, or more where two significant digits need them. */
export function getPriceDecimalCount(price: number): number {
  const magnitude = Math.abs(price);
  if (magnitude === 0 || Number(magnitude.toFixed(4)) >= 1) {
    return 2;
  }
  const roundedText = Number(magnitude.toPrecision(2)).toFixed(MAX_DECIMAL_COUNT);
  const significantDecimals = roundedText.slice('0.'.length).replace(/0+$/, '');
  return Math.max(4, significantDecimals.length);
}

/** Formats a price without its currency. */
export function formatPrice(price: number | null): string {
  return price === null ? MISSING_VALUE : formatDecimal(price, getPriceDecimalCount(price));
}

/** Formats a price in its listing currency: `$0.0351`, `250.00p`, `12.40 SEK`. */
export function formatCurrencyPrice(price: number | null, currency: string): string {
  if (price === null) {
    return MISSING_VALUE;
  }
  const amount = formatPrice(price);
  if (currency === 'GBX') {
    return `${amount}p`;
  }
  const prefix = PREFIX_BY_CURRENCY[currency];
  return prefix ? `${prefix}${amount}` : `${amount} ${currency}`;
}
