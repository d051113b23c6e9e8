import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import type { Watchlist } from '../../domain/watchlist';
import { playImpactHaptic } from '../../services/haptics';
import { moveWatchlist } from '../../stores/watchlistStore';
import { WatchlistCard } from './WatchlistCard';

export function SortableWatchlists({ watchlists }: { watchlists: Watchlist[] }): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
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
          data={watchlists}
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
