import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface ChartImageProps {
  uri: string;
  contentFit?: ImageContentFit;
  /** False keeps every pixel, for an image that can be zoomed. */
  allowDownscaling?: boolean;
}

/** Fills its parent, which carries the label. It has no disk cache, so deletion leaves no copy. */
export function ChartImage({
  uri,
  contentFit = 'contain',
  allowDownscaling = true,
}: ChartImageProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={contentFit}
      allowDownscaling={allowDownscaling}
      accessibilityIgnoresInvertColors
      alt=""
      style={StyleSheet.absoluteFill}
    />
  );
}
