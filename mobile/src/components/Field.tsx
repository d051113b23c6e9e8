import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-2">
      <SectionLabel>{label}</SectionLabel>
      {children}
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" color="textTertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
