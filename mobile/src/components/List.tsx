import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** A recycling list with the app's defaults. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise the list follows its first row when new data changes the order.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
