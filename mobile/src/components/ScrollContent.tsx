import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The scrolling body of a screen or sheet, with the standard gutter and spacing. */
export function ScrollContent(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 px-4 pb-4 pt-2"
      {...props}
    />
  );
}
