import { parseNumberInput, type NumberInputError, type NumberKind } from './numberInput';

/** The constraints of one numeric form field. By default it is optional and not negative. */
export interface NumberRule {
  kind: NumberKind;
  /** `positive` also makes the field required. */
  range?: 'signed' | 'positive' | 'percent';
  isInteger?: boolean;
}

export type NumberRuleError =
  NumberInputError | 'negative' | 'notPositive' | 'notPercent' | 'notInteger';

type NumberRuleResult =
  { value: number | null; error?: undefined } | { value?: undefined; error: NumberRuleError };

function findRuleError(
  value: number | null,
  { range, isInteger }: NumberRule,
): NumberRuleError | null {
  if (range === 'positive' && (value === null || value <= 0)) {
    return 'notPositive';
  }
  if (value === null) {
    return null;
  }
  if (range === 'percent' && (value < 0 || value > 100)) {
    return 'notPercent';
  }
  if (range !== 'signed' && value < 0) {
    return 'negative';
  }
  return isInteger && !Number.isInteger(value) ? 'notInteger' : null;
}

export function validateNumberInput(text: string, rule: NumberRule): NumberRuleResult {
  const result = parseNumberInput(text, rule.kind);
  if (result.error) {
    return result;
  }
  const error = findRuleError(result.value, rule);
  return error ? { error } : result;
}
