/** A `decimal` is a price, ratio or percentage. A `quantity` is a volume or a large amount. */
export type NumberKind = 'decimal' | 'quantity';

export type NumberInputError = 'notANumber' | 'ambiguousSeparator' | 'tooLarge';

/** `value` is null for empty input. */
type NumberInputResult =
  { value: number | null; error?: undefined } | { value?: undefined; error: NumberInputError };

const MAX_MAGNITUDE = 1e15;

const EXPONENT_BY_SUFFIX: Record<string, number> = {
  k: 3,
  m: 6,
  b: 9,
  千: 3,
  万: 4,
  萬: 4,
  亿: 8,
  億: 8,
};

/** `£` is absent: London prices are typed in pence, so ignoring it would be wrong by 100 times. */
const UNIT_PATTERN = /[a-z]{0,2}\$|[€¥₩]|^usd|(usd|美元|ドル|[p%x×倍股株])$/g;
const NUMBER_PATTERN = /^([+-]?)([\d.,]+)([kmb千万萬亿億]?)$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const COMMA_GROUPS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPS_PATTERN = /^[1-9]\d{0,2}((\.\d{3}){2,}|(\.\d{3})+,\d*)$/;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–ー]/g, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .trim()
    .replace(UNIT_PATTERN, '')
    .replace(/(\d)[\s'](?=\d{3}(?!\d))/g, '$1')
    .replace(/(^|\D)\s+|\s+(?!\d)/g, '$1');
}

/**
 * `1,250` is either 1250 or 1.25. A whole quantity is the exception: there the comma is certainly
 * a group separator, and it is `1.250` that has two readings.
 */
function hasAmbiguousSeparator(digits: string, isWholeQuantity: boolean): boolean {
  return SINGLE_GROUP_PATTERN.exec(digits)?.[1] === (isWholeQuantity ? '.' : ',');
}

function removeGroupSeparators(digits: string): string {
  if (COMMA_GROUPS_PATTERN.test(digits)) {
    return digits.replace(/,/g, '');
  }
  return POINT_GROUPS_PATTERN.test(digits) ? digits.replace(/\./g, '') : digits;
}

/** Parses a number as people type it: `0,50`, `$0.50`, `０．５`, `1,000,000`, `500k`, `50万`. */
export function parseNumberInput(text: string, kind: NumberKind): NumberInputResult {
  if (text.trim() === '') {
    return { value: null };
  }
  const [, sign = '', digits = '', suffix = ''] = NUMBER_PATTERN.exec(normalizeText(text)) ?? [];
  if (hasAmbiguousSeparator(digits, kind === 'quantity' && suffix === '')) {
    return { error: 'ambiguousSeparator' };
  }
  const mantissa = removeGroupSeparators(digits).replace(',', '.');
  const value = Number(`${sign}${mantissa}e${EXPONENT_BY_SUFFIX[suffix] ?? 0}`);
  if (Number.isNaN(value)) {
    return { error: 'notANumber' };
  }
  return Math.abs(value) > MAX_MAGNITUDE ? { error: 'tooLarge' } : { value };
}

/** Returns text that `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value: number | null, kind: NumberKind): string {
  if (value === null) {
    return '';
  }
  return value.toLocaleString('en-US', {
    useGrouping: kind === 'quantity',
    maximumFractionDigits: 10,
  });
}
