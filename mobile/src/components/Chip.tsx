import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { AppText } from './AppText';
import { getSelectionClasses } from './selectionClasses';

interface ChipProps extends Pick<PressableProps, 'aria-label' | 'onLayout'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected = false,
  role = 'button',
  ...pressableProps
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
      {...pressableProps}
    >
      <View
        className={`items-center rounded-full border px-3.5 py-[7px] ${getSelectionClasses(isSelected)}`}
      >
        <AppText
          variant="control"
          color={isSelected ? 'highlight' : 'textSecondary'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
