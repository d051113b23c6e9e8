import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { hasSymbol, type Watchlist } from '../../domain/watchlist';
import { removeFromWatchlist } from '../../stores/watchlistStore';
import { addStock, type AdditionFeedback } from './addStock';

interface AddToWatchlistRowProps {
  watchlist: Watchlist;
  symbol: string;
}

export function AddToWatchlistRow({ watchlist, symbol }: AddToWatchlistRowProps): ReactNode {
  const { t } = useTranslation();
  const [feedback, setFeedback] = useState<AdditionFeedback>();
  const isInList = hasSymbol(watchlist, symbol);
  const feedbackColor = feedback?.isAdded ? 'highlight' : 'warning';
  useAnnouncement(feedback?.message);

  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-selected={isInList}
        onPress={() => setFeedback(addStock(watchlist, symbol))}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <Icon icon={Star} color={isInList ? 'highlight' : 'textTertiary'} isFilled={isInList} />
        <View className="flex-1">
          <AppText variant="strong">{watchlist.name}</AppText>
          <AppText variant="caption" color={feedback ? feedbackColor : 'textTertiary'}>
            {feedback?.message ?? t('watchlists.stockCount', { count: watchlist.items.length })}
          </AppText>
        </View>
      </Pressable>
      {isInList && (
        <View className="-mr-3">
          <IconButton
            variant="plain"
            icon={CircleMinus}
            label={t('watchlists.removeFrom', { name: watchlist.name })}
            onPress={() => {
              removeFromWatchlist(watchlist.id, symbol);
              setFeedback(undefined);
            }}
          />
        </View>
      )}
    </View>
  );
}
