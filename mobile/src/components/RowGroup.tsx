import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of rows divided by hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card border border-border bg-surface px-4">
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-border' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}
