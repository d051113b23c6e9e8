import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNewsItemId, useNews } from '../../api/newsQueries';
import { AppText } from '../../components/AppText';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCurrentTime } from '../../components/useCurrentTime';
import { getTicker } from '../../domain/symbol';
import type { RootScreenProps } from '../../navigation/routes';
import { NewsEmptyState } from './NewsEmptyState';
import { NewsRow } from './NewsRow';

const SOURCE_FILTERS = ['all', 'news', 'reddit'] as const;

type SourceFilter = (typeof SOURCE_FILTERS)[number];

/** The main feed, or the news of one stock when the route has a symbol. */
export function NewsScreen({ route }: RootScreenProps<'News'>): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const symbol = route.params?.symbol;
  const [filter, setFilter] = useState<SourceFilter>('all');
  const news = useNews({ symbol, source: filter === 'all' ? undefined : filter }, now);
  const isRedditUnavailable = news.data?.isRedditAvailable === false;

  return (
    <Screen title={symbol ? t('news.stockTitle', { ticker: getTicker(symbol) }) : t('news.title')}>
      <View className="gap-2 border-b border-border px-4 pb-3 pt-1">
        <SegmentedControl
          label={t('news.sourceFilter')}
          options={SOURCE_FILTERS.map((value) => ({ value, label: t(`news.sources.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
        <AppText variant="caption" color="textTertiary">
          {t(
            filter === 'all' && isRedditUnavailable
              ? 'news.redditUnavailable.hint'
              : 'news.caution',
          )}
        </AppText>
      </View>
      <PagedList
        key={filter}
        resource={news}
        keyExtractor={getNewsItemId}
        renderItem={({ item }) => (
          <NewsRow
            item={item}
            now={now}
            listSymbol={symbol}
            className="border-b border-border px-4"
          />
        )}
        ListEmptyComponent={
          <NewsEmptyState
            isSourceUnavailable={filter === 'reddit' && isRedditUnavailable}
            onShowAll={filter === 'all' ? undefined : () => setFilter('all')}
          />
        }
      />
    </Screen>
  );
}
