import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-8 py-12">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-surfaceRaised">
        <Icon icon={icon} size={24} />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="text-center">
        {hint}
      </AppText>
      {action && <Button {...action} className="mt-4 min-w-40" />}
    </View>
  );
}
