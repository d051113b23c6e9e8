import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScrollContent } from './ScrollContent';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useSheetClose } from './useSheetClose';

const TOP_MARGIN = 48;

interface SheetProps {
  title: string;
  /** Actions pinned above the keyboard. */
  footer?: ReactNode;
  /** Makes closing ask for confirmation. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/**
 * The content of a form sheet. The platform sizes the sheet to this view and lifts it above the
 * keyboard, so nothing inside may use `flex-1` vertically.
 */
export function Sheet({ title, footer, hasUnsavedInput = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useSheetClose(hasUnsavedInput);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - useKeyboardHeight() - insets.top - TOP_MARGIN;

  return (
    <View className="rounded-t-3xl bg-surface" style={{ maxHeight, paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-2 pl-4 pr-3.5 pt-3.5">
        <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={closeSheet} />
      </View>
      {/* On iOS, a form sheet resizes a scroll view that is its direct native child. */}
      <View collapsable={false} className="shrink">
        <ScrollContent nestedScrollEnabled>{children}</ScrollContent>
      </View>
      {Boolean(footer) && <View className="gap-2 px-4 pb-4">{footer}</View>}
    </View>
  );
}
