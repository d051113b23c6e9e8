import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../theme/tokens';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface Point {
  x: number;
  y: number;
}

interface Zoom {
  gesture: ComposedGesture;
  imageStyle: AnimatedStyle<ViewStyle>;
  measureViewport: (event: LayoutChangeEvent) => void;
  multiplyScale: (factor: number) => void;
}

/** Pinch, drag and double-tap zoom for an image that is centred and contained in its viewport. */
export function useZoom(imageAspectRatio: number): Zoom {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  /** In unscaled points, so the centre of the view stays on the same pixel as `scale` changes. */
  const offset = useSharedValue<Point>({ x: 0, y: 0 });

  /** Keeps the edges of the image from moving inside the viewport. */
  function clampOffset({ x, y }: Point): Point {
    'worklet';
    const { width, height } = viewport.get();
    const imageWidth = Math.min(width, height * imageAspectRatio);
    const maxX = Math.max(0, imageWidth - width / scale.get()) / 2;
    const maxY = Math.max(0, imageWidth / imageAspectRatio - height / scale.get()) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get());
      offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      if (scale.get() > 1) {
        scale.set(withTiming(1, TIMING));
        return;
      }
      offset.set({ x: viewport.get().width / 2 - x, y: viewport.get().height / 2 - y });
      scale.set(withTiming(DOUBLE_TAP_SCALE, TIMING));
    });

  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    imageStyle,
    measureViewport: ({ nativeEvent }) => viewport.set(nativeEvent.layout),
    multiplyScale: (factor) =>
      scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE), TIMING)),
  };
}
