import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatChangePct } from '../format/number';
import { getDirectionColor } from '../theme/tokens';
import { AppText } from './AppText';

export function ChangePill({ changePct }: { changePct: number | null }): ReactNode {
  return (
    <View className="min-h-8 min-w-[76px] items-center justify-center rounded-lg bg-surfaceRaised px-1.5">
      <AppText variant="monoSmall" color={getDirectionColor(changePct)}>
        {formatChangePct(changePct)}
      </AppText>
    </View>
  );
}
