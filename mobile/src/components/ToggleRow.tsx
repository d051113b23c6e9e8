import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowLabel } from './RowLabel';
import { Toggle, type ToggleProps } from './Toggle';

interface ToggleRowProps extends ToggleProps {
  description?: string;
  /** Further controls, placed before the toggle. */
  children?: ReactNode;
}

export function ToggleRow({ description, children, ...toggleProps }: ToggleRowProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <RowLabel label={toggleProps.label} description={description} />
      {children}
      <View>
        <Toggle {...toggleProps} />
      </View>
    </View>
  );
}
