import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      accessibilityState={{ checked: isOn, disabled: isDisabled }}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor="white"
      trackColor={{ false: colors.borderStrong, true: colors.highlight }}
    />
  );
}
