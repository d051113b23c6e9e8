import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Chip } from './Chip';
import type { SingleSelectProps } from './Option';

/** Scrolling pills for more than four options. It spans the screen and has its own gutter. */
export function ChipRow<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SingleSelectProps<Value>): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutByValue = useRef(new Map<Value, LayoutRectangle>());

  function centerChip(value: Value, animated: boolean): void {
    const layout = layoutByValue.current.get(value);
    if (layout) {
      const x = Math.max(0, layout.x + (layout.width - windowWidth) / 2);
      scrollViewRef.current?.scrollTo({ x, animated });
    }
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === selectedValue}
            onLayout={({ nativeEvent }) => {
              layoutByValue.current.set(option.value, nativeEvent.layout);
              if (option.value === selectedValue) {
                centerChip(option.value, false);
              }
            }}
            onPress={() => {
              centerChip(option.value, true);
              onSelect(option.value);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}
