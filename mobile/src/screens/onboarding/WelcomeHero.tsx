import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';

/** The top and the height of each candle's body, in points. */
// prettier-ignore
const CANDLES = [
  [128, 12], [120, 16], [124, 10], [108, 22], [112, 12], [98, 20], [102, 10], [92, 16], [84, 18],
  [88, 10], [74, 20], [66, 16], [70, 10], [52, 24], [56, 12], [38, 24], [42, 10], [22, 26],
] as const;

const WICK_LENGTH = 7;

/** The brand mark over a decorative chart, and what the app is for. */
export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="grow justify-center gap-2 pb-2">
      <View className="h-44 items-center justify-center">
        <View className="absolute inset-0 flex-row justify-between">
          {CANDLES.map(([top, height]) => (
            <View key={top} className="w-2 items-center">
              <View
                className="w-px bg-borderStrong"
                style={{ top: top - WICK_LENGTH, height: height + 2 * WICK_LENGTH }}
              />
              <View className="absolute w-2 rounded-sm bg-borderStrong" style={{ top, height }} />
            </View>
          ))}
        </View>
        <BrandMark size={164} />
      </View>
      <AppText variant="title" className="text-center">
        {t('onboarding.tagline')}
      </AppText>
      <AppText color="textSecondary" className="px-4 text-center">
        {t('onboarding.introduction')}
      </AppText>
    </View>
  );
}
