import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/tokens';
import { AppText } from './AppText';

interface StatTileProps {
  label: string;
  value: string;
  color?: ColorToken;
}

/** Shares a `flex-row gap-2` parent equally with its siblings. */
export function StatTile({ label, value, color }: StatTileProps): ReactNode {
  return (
    <View
      accessible
      className="flex-1 justify-between gap-0.5 rounded-control border border-border bg-surface p-2.5"
    >
      <AppText variant="badge" color="textTertiary">
        {label}
      </AppText>
      <AppText variant="monoLarge" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}
