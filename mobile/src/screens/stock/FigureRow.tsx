import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';

interface FigureRowProps {
  label: string;
  /** A caption below the row, or false for none. */
  note?: string | false;
  children: ReactNode;
}

/** A label and its value in a card, which a screen reader speaks as one item. */
export function FigureRow({ label, note = false, children }: FigureRowProps): ReactNode {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <AppText color="textSecondary" className="shrink grow">
          {label}
        </AppText>
        <View className="shrink flex-row items-center gap-2">{children}</View>
      </View>
      {note !== false && (
        <AppText variant="caption" color="textTertiary" className="pb-1">
          {note}
        </AppText>
      )}
    </View>
  );
}
