import type { ReactNode } from 'react';

import type { NumberKind } from '../domain/numberInput';
import { Input, type InputProps } from './Input';

const MAX_LENGTH = 24;

interface NumberInputProps extends InputProps {
  kind: NumberKind;
  isSigned?: boolean;
}

/** Holds text for `parseNumberInput`. The decimal pad has no minus sign and no `k` or `m`. */
export function NumberInput({
  kind,
  isSigned = false,
  ...inputProps
}: NumberInputProps): ReactNode {
  return (
    <Input
      isMonospaced
      autoCapitalize="none"
      keyboardType={kind === 'decimal' && !isSigned ? 'decimal-pad' : 'numbers-and-punctuation'}
      maxLength={MAX_LENGTH}
      returnKeyType="done"
      {...inputProps}
    />
  );
}
