import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuotes } from '../../api/quoteQueries';
import { AppText } from '../../components/AppText';
import { DataAge } from '../../components/DataAge';
import { LastUpdatedBanner } from '../../components/LastUpdatedBanner';
import { List } from '../../components/List';
import { useRefreshControl } from '../../components/useRefreshControl';
import { findLatestQuote } from '../../domain/quoteAge';
import type { Watchlist } from '../../domain/watchlist';
import { listWatchlistEntries } from '../../domain/watchlistEntries';
import { MissingQuoteRow } from './MissingQuoteRow';
import { SummaryTiles } from './SummaryTiles';
import { getWatchlistRowFields, WatchlistQuoteRow } from './WatchlistQuoteRow';

/** Shows a row for every saved stock, whether or not its quote can be loaded. */
export function WatchlistStocks({ watchlist }: { watchlist: Watchlist }): ReactNode {
  const { t } = useTranslation();
  const lookup = useQuotes(watchlist.items.map((item) => item.symbol));
  const refreshControl = useRefreshControl(lookup.refresh);
  const entries = listWatchlistEntries(watchlist, lookup.data);
  const quotes = entries.flatMap((entry) => entry.quote ?? []);
  const latestSessionDate = findLatestQuote(quotes)?.sessionDate;
  const pendingReason = lookup.failure === null ? 'loading' : 'notLoaded';

  return (
    <>
      <SummaryTiles stockCount={entries.length} quotes={quotes} />
      <LastUpdatedBanner resource={lookup} />
      <List
        data={entries}
        keyExtractor={(entry) => entry.symbol}
        refreshControl={refreshControl}
        renderItem={({ item: { quote, isUnknown, ...item } }) =>
          quote ? (
            <WatchlistQuoteRow
              watchlistId={watchlist.id}
              addedAt={item.addedAt}
              {...getWatchlistRowFields(quote, latestSessionDate)}
            />
          ) : (
            <MissingQuoteRow
              watchlistId={watchlist.id}
              reason={isUnknown ? 'unavailable' : pendingReason}
              {...item}
            />
          )
        }
        ListFooterComponent={
          <View className="items-center gap-1 p-4">
            <DataAge quotes={quotes} />
            <AppText variant="caption" color="textTertiary">
              {t('watchlists.swipeHint')}
            </AppText>
          </View>
        }
      />
    </>
  );
}
