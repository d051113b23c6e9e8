import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { WatchlistItem } from '../../domain/watchlist';
import { useOpenStock } from '../../navigation/useOpenStock';
import { removeStock } from './removeStock';
import { useSwipeToDismiss } from './useSwipeToDismiss';

export interface RowIdentity extends WatchlistItem {
  watchlistId: string;
}

interface RemovableRowProps extends RowIdentity {
  /** The row as one sentence for screen readers. */
  label: string;
  children: ReactNode;
}

/** A press opens the stock. A swipe or the accessibility action removes it from the watchlist. */
export function RemovableRow({
  watchlistId,
  label,
  children,
  ...item
}: RemovableRowProps): ReactNode {
  const { t } = useTranslation();
  const openStock = useOpenStock();

  function removeRow(): void {
    removeStock(watchlistId, item);
  }

  const { gesture, offset } = useSwipeToDismiss(item.symbol, removeRow);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function handlePress(): void {
    const isSliding = offset.get() !== 0;
    if (!isSliding) {
      openStock(item.symbol);
    }
  }

  return (
    <View className="overflow-hidden border-b border-border">
      <View
        aria-hidden
        className="absolute inset-px flex-row items-center justify-end gap-2 bg-danger px-4"
      >
        <Icon icon={Trash} size={18} color="surface" />
        <AppText variant="strong" color="surface">
          {t('watchlists.remove')}
        </AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>
          <Pressable
            role="button"
            aria-label={label}
            accessibilityActions={[{ name: 'remove', label: t('watchlists.remove') }]}
            onAccessibilityAction={removeRow}
            onPress={handlePress}
            className="min-h-20 justify-center gap-1 bg-surface px-4 py-2 active:bg-surfaceRaised"
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
