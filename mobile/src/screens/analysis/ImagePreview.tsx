import { useNavigation } from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import type { Analysis } from '../../domain/analysis';
import { useServices } from '../../services/ServicesContext';
import { ChartImage } from './ChartImage';

/** A portrait screenshot at full width would push the result off the screen. */
const MIN_ASPECT_RATIO = 1.6;
const MAX_ASPECT_RATIO = 3;

export function ImagePreview({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageStore } = useServices();
  const { imageUri, imageAspectRatio } = analysis;

  return (
    <Pressable
      role="button"
      aria-label={t('analysis.image.enlarge')}
      onPress={() => navigation.navigate('AnalysisImage', { imageUri, imageAspectRatio })}
      className="overflow-hidden rounded-card border border-border bg-surfaceRaised active:opacity-80"
    >
      <View style={{ aspectRatio: clamp(imageAspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}>
        <ChartImage uri={imageStore.getDisplayUri(imageUri)} />
      </View>
      <View className="absolute bottom-2 left-2 rounded-full border border-border bg-surface p-1.5">
        <Icon icon={ZoomIn} size={16} />
      </View>
    </Pressable>
  );
}
