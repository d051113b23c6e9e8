import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionRowProps extends RowLabelProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role, isSelected, onPress, ...labelProps }: OptionRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <RowLabel {...labelProps} />
      <Icon
        icon={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        size={22}
        color={isSelected ? 'highlight' : 'textTertiary'}
      />
    </Pressable>
  );
}
