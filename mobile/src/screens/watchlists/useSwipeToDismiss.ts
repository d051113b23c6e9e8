import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '../../theme/tokens';

const ACTIVATION_DISTANCE = 12;
const DISMISS_WIDTH_RATIO = 0.4;

/** A flick also counts the distance that its velocity covers in this time. */
const PROJECTION_SECONDS = 0.1;

const TIMING = { duration: TRANSITION_DURATION_MS };

interface SwipeToDismiss {
  gesture: PanGesture;
  /** The horizontal translation of the row, 0 or negative. */
  offset: SharedValue<number>;
}

/** Tracks a swipe to the left, leaving other directions to scrolling and the back gesture. */
export function useSwipeToDismiss(itemKey: string, onDismiss: () => void): SwipeToDismiss {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  // The list recycles a dismissed row for another item.
  useLayoutEffect(() => offset.set(0), [offset, itemKey]);

  const gesture = Gesture.Pan()
    .withTestId(itemKey)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const projectedDistance = -(translationX + velocityX * PROJECTION_SECONDS);
      const isDismissed = isReleased && projectedDistance >= width * DISMISS_WIDTH_RATIO;
      offset.set(
        withTiming(isDismissed ? -width : 0, TIMING, (isFinished) => {
          if (isDismissed && isFinished) {
            scheduleOnRN(onDismiss);
          }
        }),
      );
    });

  return { gesture, offset };
}
