import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function SkeletonRows({ rowCount = 10 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="shrink overflow-hidden"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 border-b border-border px-4">
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-20 rounded bg-border" />
            <View className="h-2.5 w-32 rounded bg-border" />
          </View>
          <View className="h-3.5 w-14 rounded bg-border" />
          <View className="h-8 w-[76px] rounded-lg bg-border" />
        </View>
      ))}
    </View>
  );
}
