import { useCallback, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import type { Watchlist } from '../../domain/watchlist';
import { playImpactHaptic } from '../../services/haptics';
import { moveWatchlist } from '../../stores/watchlistStore';
import { WatchlistCard } from './WatchlistCard';

const FIRST_FRAME_CARD_COUNT = 12;

export function SortableWatchlists({ watchlists }: { watchlists: Watchlist[] }): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // The grid does not recycle, so the cards below the screen mount in a background render.
  const maxCardCount = useDeferredValue(Infinity, FIRST_FRAME_CARD_COUNT);
  const watchlistCount = watchlists.length;
  const renderCard = useCallback<SortableGridRenderItem<Watchlist>>(
    ({ item, index }) => (
      <WatchlistCard watchlist={item} index={index} watchlistCount={watchlistCount} />
    ),
    [watchlistCount],
  );

  return (
    <Animated.ScrollView ref={scrollViewRef}>
      <View className="px-4 pb-4 pt-2">
        <Sortable.Grid
          customHandle
          data={watchlists.slice(0, maxCardCount)}
          renderItem={renderCard}
          rowGap={8}
          scrollableRef={scrollViewRef}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          onDragStart={playImpactHaptic}
          onDragEnd={({ fromIndex, toIndex }) => moveWatchlist(fromIndex, toIndex)}
        />
      </View>
    </Animated.ScrollView>
  );
}
