import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '../theme/tokens';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isFilled?: boolean;
  /** `plain` has no round background, for use inside a row. */
  variant?: 'round' | 'plain';
}

export function IconButton({
  label,
  onPress,
  variant = 'round',
  ...iconProps
}: IconButtonProps): ReactNode {
  const backgroundClass = variant === 'round' ? 'bg-surfaceRaised' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${backgroundClass}`}>
        <Icon size={variant === 'round' ? 20 : 18} {...iconProps} />
      </View>
    </Pressable>
  );
}
