import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

const APPEARANCES = {
  primary: { classes: 'border-textPrimary bg-textPrimary', color: 'background' },
  secondary: { classes: 'border-borderStrong', color: 'textPrimary' },
  danger: { classes: 'border-danger', color: 'danger' },
  disabled: { classes: 'border-border bg-surfaceRaised', color: 'textTertiary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { classes, color } = APPEARANCES[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 active:opacity-70 ${classes} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
