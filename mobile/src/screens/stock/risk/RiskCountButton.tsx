import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

interface RiskCountButtonProps {
  riskCount: number;
  onPress: () => void;
}

/** It overlaps the gaps around it to fit a full-size touch target. */
export function RiskCountButton({ riskCount, onPress }: RiskCountButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="-my-1.5 min-h-11 justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-2 rounded-control border border-border bg-surface px-3 py-1.5">
        <Icon icon={TriangleAlert} size={15} color="warning" />
        <AppText variant="control" color="warning" className="flex-1">
          {t('risk.count', { count: riskCount })}
        </AppText>
        <Icon icon={ChevronDown} size={16} color="textTertiary" />
      </View>
    </Pressable>
  );
}
