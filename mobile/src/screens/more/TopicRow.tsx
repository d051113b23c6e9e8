import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { ColorToken } from '../../theme/tokens';

interface TopicRowProps {
  title: string;
  body: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
}

/** A titled paragraph in a `RowGroup`. */
export function TopicRow({ title, body, icon, iconColor }: TopicRowProps): ReactNode {
  return (
    <View className="flex-row gap-3 py-3">
      {icon && <Icon icon={icon} color={iconColor} />}
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText color="textSecondary">{body}</AppText>
      </View>
    </View>
  );
}
