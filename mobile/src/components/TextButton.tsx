import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <AppText variant="control" color="highlight">
        {label}
      </AppText>
    </Pressable>
  );
}
