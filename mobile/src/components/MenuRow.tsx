import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface MenuRowProps extends RowLabelProps {
  onPress: () => void;
  icon?: LucideIcon;
  value?: string;
  /** Null for a row that acts without opening anything. */
  trailingIcon?: LucideIcon | null;
  isExpanded?: boolean;
}

export function MenuRow({
  onPress,
  icon,
  value,
  trailingIcon = ChevronRight,
  isExpanded,
  ...labelProps
}: MenuRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      {icon && <Icon icon={icon} color={labelProps.color} />}
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <AppText color="textTertiary" numberOfLines={2} className="max-w-[40%] text-right">
          {value}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="textTertiary" />}
    </Pressable>
  );
}
