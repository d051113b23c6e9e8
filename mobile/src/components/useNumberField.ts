import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumberInput, type NumberKind } from '../domain/numberInput';
import { validateNumberInput, type NumberRule } from '../domain/numberRule';

interface NumberField {
  /** For `NumberInput`. */
  inputProps: {
    kind: NumberKind;
    value: string;
    hasError: boolean;
    onChangeText: (text: string) => void;
  };
  /** For `Field`. It is set by `readValue` and cleared by the next edit. */
  error: string | undefined;
  isEdited: boolean;
  /** Returns the typed number, null when it is empty, or undefined after showing its error. */
  readValue: () => number | null | undefined;
}

/** Holds the text and the error of one numeric input. */
export function useNumberField(initialValue: number | null, rule: NumberRule): NumberField {
  const { t } = useTranslation();
  const initialText = formatNumberInput(initialValue, rule.kind);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  return {
    inputProps: {
      kind: rule.kind,
      value: text,
      hasError: error !== undefined,
      onChangeText: (newText) => {
        setText(newText);
        setError(undefined);
      },
    },
    error,
    isEdited: text !== initialText,
    readValue: () => {
      const result = validateNumberInput(text, rule);
      setError(result.error && t(`common.numberErrors.${result.error}`));
      return result.value;
    },
  };
}
