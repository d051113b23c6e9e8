import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowLabel } from './RowLabel';
import { Toggle, type ToggleProps } from './Toggle';

export function ToggleRow({
  description,
  ...toggleProps
}: ToggleProps & { description?: string }): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <RowLabel label={toggleProps.label} description={description} />
      <View>
        <Toggle {...toggleProps} />
      </View>
    </View>
  );
}
