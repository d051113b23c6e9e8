import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';

export function AppVersion(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 py-2">
      <BrandMark size={40} />
      <AppText variant="monoCaption" color="textSecondary">
        PennyLoupe {version}
      </AppText>
      <AppText variant="caption" color="textTertiary" className="text-center">
        {t('settings.disclaimer')}
      </AppText>
    </View>
  );
}
