import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { SingleSelectProps } from './Option';

/** A filled track for up to four options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SingleSelectProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-surfaceRaised"
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const classes = isSelected
          ? 'border-highlight bg-highlightSurface'
          : 'border-surfaceRaised';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-control border px-1 py-1 active:opacity-70 ${classes}`}
          >
            <AppText
              variant="control"
              color={isSelected ? 'highlight' : 'textSecondary'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
