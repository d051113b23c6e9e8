import { formatNumberInput } from './numberInput';
import { validateNumberInput, type NumberRuleError } from './numberRule';
import {
  countActiveFilters,
  createFilter,
  FILTER_RANGES,
  mapNumberFilters,
  NUMBER_FILTER_RULES,
  type NumberFilterName,
  type ScreenerFilter,
} from './screenerFilter';

/** A filter whose numbers are still the text that the user typed. */
export type ScreenerForm = Omit<ScreenerFilter, NumberFilterName> &
  Record<NumberFilterName, string>;

export type FieldErrors = Partial<Record<keyof ScreenerForm, NumberRuleError | 'minAboveMax'>>;

export type FormValidation =
  | { status: 'valid'; filter: ScreenerFilter }
  | { status: 'invalid'; errors: FieldErrors }
  | { status: 'empty' };

export function createForm(fields: Partial<ScreenerFilter> = {}): ScreenerForm {
  const filter = createFilter(fields);
  return {
    ...filter,
    ...mapNumberFilters((name) => formatNumberInput(filter[name], NUMBER_FILTER_RULES[name].kind)),
  };
}

export function validateForm(form: ScreenerForm): FormValidation {
  const results = mapNumberFilters((name) =>
    validateNumberInput(form[name], NUMBER_FILTER_RULES[name]),
  );
  const filter = { ...form, ...mapNumberFilters((name) => results[name].value ?? null) };
  const errors: FieldErrors = mapNumberFilters((name) => results[name].error);

  for (const [minName, maxName] of Object.values(FILTER_RANGES)) {
    if ((filter[minName] ?? -Infinity) > (filter[maxName] ?? Infinity)) {
      errors[minName] = 'minAboveMax';
    }
  }
  if (Object.values(errors).some(Boolean)) {
    return { status: 'invalid', errors };
  }
  return countActiveFilters(filter) === 0 ? { status: 'empty' } : { status: 'valid', filter };
}

export function toggleListValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
