import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
}
