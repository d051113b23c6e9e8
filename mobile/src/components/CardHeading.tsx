import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './SectionLabel';

interface CardHeadingProps {
  title: string;
  infoButton?: ReactNode;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** The first row of a `Card`. It overlaps the card's padding to fit a full-size touch target. */
export function CardHeading({ title, infoButton, children }: CardHeadingProps): ReactNode {
  return (
    <View className="-mb-2 -mt-3 min-h-11 flex-row items-center">
      <SectionLabel>{title}</SectionLabel>
      {infoButton}
      <View className="flex-1 items-end">{children}</View>
    </View>
  );
}
