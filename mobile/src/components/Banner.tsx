import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  color?: 'warning' | 'danger';
  action?: TextButtonProps;
}

/** A notice across the full width of the screen. */
export function Banner({
  icon,
  title,
  message,
  color = 'warning',
  action,
}: BannerProps): ReactNode {
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-3 border-y border-border bg-surface px-4"
    >
      <Icon icon={icon} size={18} color={color} />
      <View className="flex-1 py-2">
        <AppText variant="control" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}
