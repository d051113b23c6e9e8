import type { ReactNode } from 'react';
import { View } from 'react-native';

interface RangeTrackProps {
  /** From 0 to 1. Null leaves the track without a dot. */
  position: number | null;
  /** Sets the width. */
  className: string;
}

export function RangeTrack({ position, className }: RangeTrackProps): ReactNode {
  return (
    <View className={`h-1 flex-row items-center rounded-full bg-borderStrong ${className}`}>
      {position !== null && (
        <>
          <View style={{ flexGrow: position }} />
          <View className="h-2 w-2 rounded-full bg-highlight" />
          <View style={{ flexGrow: 1 - position }} />
        </>
      )}
    </View>
  );
}
