import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

interface WarningCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

export function WarningCard({ icon, title, message, children }: WarningCardProps): ReactNode {
  return (
    <View className="gap-3 rounded-card border border-border bg-surface px-4 py-3">
      <View accessible className="flex-row items-center gap-3">
        <Icon icon={icon} size={18} color="warning" />
        <View className="flex-1">
          <AppText variant="strong" color="warning">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
