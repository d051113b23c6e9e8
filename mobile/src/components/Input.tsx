import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTROL_SCALE } from './AppText';

export interface InputProps extends TextInputProps {
  /** Names the input for screen readers. */
  label: string;
  hasError?: boolean;
  isMonospaced?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  label,
  hasError = false,
  isMonospaced = false,
  leading,
  trailing,
  className = '',
  ...inputProps
}: InputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-highlight' : 'border-borderStrong';
  const borderClass = hasError ? 'border-danger' : validBorderClass;

  return (
    <View
      className={`flex-row items-center rounded-control border bg-surfaceRaised ${borderClass} ${className}`}
    >
      {leading}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
        placeholderTextColor={colors.textTertiary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-h-11 min-w-0 flex-1 px-3 py-2 text-[15px] text-textPrimary outline-none ${isMonospaced ? 'font-mono' : 'font-inter'}`}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
