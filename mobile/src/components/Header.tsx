import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  titleVariant?: 'title' | 'heading' | 'monoLarge';
  subtitle?: string;
  /** True for the first screen of a tab, which has no back button. */
  isRoot?: boolean;
  /** A pill beside the title. It wraps below the title on a narrow screen. */
  status?: ReactNode;
  /** At most two `IconButton`s. */
  actions?: ReactNode;
}

export function Header({
  title,
  titleVariant,
  subtitle,
  isRoot = false,
  status,
  actions,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View
      className={`min-h-14 flex-row items-center gap-2 py-1 pr-3.5 ${isRoot ? 'pl-4' : 'pl-3.5'}`}
    >
      {!isRoot && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <AppText
            role="heading"
            variant={titleVariant ?? (isRoot ? 'title' : 'heading')}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textTertiary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {status}
      </View>
      <View className="flex-row items-center gap-1">{actions}</View>
    </View>
  );
}
