import type { Language } from '../domain/language';

export const MISSING_VALUE = '—';

type CompactUnit = [size: number, suffix: string];

// prettier-ignore
const COMPACT_UNITS: Record<Language, CompactUnit[]> = {
  en: [[1e12, 'T'], [1e9, 'B'], [1e6, 'M'], [1e3, 'K']],
  'zh-Hans': [[1e12, '万亿'], [1e8, '亿'], [1e4, '万']],
  'zh-Hant': [[1e12, '兆'], [1e8, '億'], [1e4, '萬']],
  ja: [[1e12, '兆'], [1e8, '億'], [1e4, '万']],
};

/** All four languages group with commas and use a decimal point. */
export function formatDecimal(value: number | null, decimalCount: number): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  return value
    .toFixed(decimalCount)
    .replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Formats `6200000000` as `6.2B` or `62億`. Hermes on iOS has no compact notation. */
export function formatCompactNumber(value: number | null, language: Language): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  // The unit is chosen after rounding, so that 999,999 is 1M and not 1000K.
  const roundedValue = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS[language].find(([size]) => Math.abs(roundedValue) >= size);
  if (!unit) {
    return formatDecimal(value, 0);
  }
  const [size, suffix] = unit;
  const scaledValue = value / size;
  return `${Number(scaledValue.toFixed(Math.abs(scaledValue) >= 100 ? 0 : 1))}${suffix}`;
}

export function formatCompactUsd(value: number | null, language: Language): string {
  return value === null ? MISSING_VALUE : `$${formatCompactNumber(value, language)}`;
}

/** A value that rounds to 0 has no sign. */
export function formatSignedDecimal(value: number, decimalCount: number): string {
  const roundedValue = Number(value.toFixed(decimalCount));
  return `${roundedValue > 0 ? '+' : ''}${formatDecimal(roundedValue, decimalCount)}`;
}

/** Drops the decimals from 1,000% up, so that the text fits a row's change pill. */
export function formatChangePct(changePct: number | null): string {
  if (changePct === null) {
    return MISSING_VALUE;
  }
  return `${formatSignedDecimal(changePct, Math.abs(changePct) >= 1000 ? 0 : 2)}%`;
}

export function formatMultiple(ratio: number | null): string {
  if (ratio === null) {
    return MISSING_VALUE;
  }
  const decimalCount = ratio < 0.1 ? 2 : 1;
  return `${formatDecimal(ratio, ratio >= 100 ? 0 : decimalCount)}×`;
}
