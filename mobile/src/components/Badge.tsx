import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/tokens';
import { AppText } from './AppText';

export function Badge({
  label,
  color = 'textSecondary',
}: {
  label: string;
  color?: ColorToken;
}): ReactNode {
  return (
    <View className="shrink rounded-full border border-borderStrong px-1.5 py-px">
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
