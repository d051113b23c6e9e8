import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getTicker } from '../../domain/symbol';
import type { Watchlist } from '../../domain/watchlist';
import type { WatchlistsScreenProps } from '../../navigation/routes';
import { moveWatchlist } from '../../stores/watchlistStore';
import { WatchlistOptionsButton } from './WatchlistOptionsButton';

/** More than one line holds on the widest phone. */
const PREVIEW_TICKER_COUNT = 12;

interface WatchlistCardProps {
  watchlist: Watchlist;
  index: number;
  watchlistCount: number;
}

export function WatchlistCard({ watchlist, index, watchlistCount }: WatchlistCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<WatchlistsScreenProps<'Watchlists'>['navigation']>();
  const { id, name, items } = watchlist;
  const stockCountText = t('watchlists.stockCount', { count: items.length });
  const tickers = items.slice(0, PREVIEW_TICKER_COUNT).map((item) => getTicker(item.symbol));
  const moveActions = [
    index > 0 && { name: 'moveUp', label: t('watchlists.moveUp') },
    index < watchlistCount - 1 && { name: 'moveDown', label: t('watchlists.moveDown') },
  ].filter((action) => action !== false);

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    moveWatchlist(index, toIndex);
    AccessibilityInfo.announceForAccessibility(t('watchlists.moved', { position: toIndex + 1 }));
  }

  return (
    <View className="flex-row items-center rounded-card border border-border bg-surface pr-1">
      <Sortable.Handle>
        <View testID="dragHandle" className="h-16 w-11 items-center justify-center">
          <Icon icon={GripVertical} size={18} color="textTertiary" />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        aria-label={`${name}, ${stockCountText}`}
        accessibilityActions={moveActions}
        onAccessibilityAction={handleMoveAction}
        onPress={() => navigation.navigate('Watchlist', { watchlistId: id })}
        className="min-h-16 flex-1 justify-center gap-0.5 py-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {stockCountText}
          </AppText>
        </View>
        {tickers.length > 0 && (
          <AppText variant="monoCaption" color="textSecondary" numberOfLines={1}>
            {tickers.join(' · ')}
          </AppText>
        )}
      </Pressable>
      <WatchlistOptionsButton watchlist={watchlist} variant="plain" />
    </View>
  );
}
