import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { ChartImage } from './ChartImage';
import { useZoom } from './useZoom';

const ZOOM_STEP = 2;

export function AnalysisImageScreen({ route }: RootScreenProps<'AnalysisImage'>): ReactNode {
  const { t } = useTranslation();
  const { imageStore } = useServices();
  const { imageUri, imageAspectRatio } = route.params;
  const { gesture, imageStyle, measureViewport, multiplyScale } = useZoom(imageAspectRatio);

  return (
    <Screen
      title={t('analysis.image.title')}
      actions={
        <>
          <IconButton
            icon={ZoomOut}
            label={t('analysis.image.zoomOut')}
            onPress={() => multiplyScale(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('analysis.image.zoomIn')}
            onPress={() => multiplyScale(ZOOM_STEP)}
          />
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden" onLayout={measureViewport}>
          <Animated.View
            accessible
            role="img"
            aria-label={t('analysis.image.title')}
            style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, imageStyle]}
          >
            <ChartImage uri={imageStore.getDisplayUri(imageUri)} allowDownscaling={false} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}
