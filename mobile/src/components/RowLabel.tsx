import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/tokens';
import { AppText } from './AppText';

export interface RowLabelProps {
  label: string;
  description?: string;
  color?: ColorToken;
}

export function RowLabel({ label, description, color }: RowLabelProps): ReactNode {
  return (
    <View className="shrink grow py-3">
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" color="textTertiary">
          {description}
        </AppText>
      )}
    </View>
  );
}
