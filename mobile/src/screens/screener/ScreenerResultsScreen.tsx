import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenerResults } from '../../api/screenerQueries';
import type { Quote, ScreenerSort } from '../../api/types';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { DataAge } from '../../components/DataAge';
import { EmptyState } from '../../components/EmptyState';
import { QuoteList } from '../../components/QuoteList';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchButton';
import { formatCompactUsd, formatDecimal, formatMultiple } from '../../format/number';
import type { ScreenerScreenProps } from '../../navigation/routes';
import { useOpenStock } from '../../navigation/useOpenStock';
import { useLanguage } from '../../stores/settingsStore';
import { usePresetRun } from './usePresetRun';

const SORTS: ScreenerSort[] = ['changePct', 'relativeVolume', 'dollarVolume', 'price', 'marketCap'];

export function ScreenerResultsScreen({
  navigation,
  route,
}: ScreenerScreenProps<'ScreenerResults'>): ReactNode {
  const { filter, title, presetId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const openStock = useOpenStock();
  const [sort, setSort] = useState<ScreenerSort>('changePct');
  const results = useScreenerResults({ ...filter, sort });
  const previousSymbols = usePresetRun(presetId, filter);

  /** Returns the sort value when the row does not already show it. */
  function formatSortBadge(quote: Quote): string | null {
    if (sort === 'changePct' || sort === 'price' || quote[sort] === null) {
      return null;
    }
    return sort === 'relativeVolume'
      ? t('quote.relativeVolume', { multiple: formatMultiple(quote.relativeVolume) })
      : formatCompactUsd(quote[sort], language);
  }

  return (
    <Screen title={title ?? t('screener.results.title')} actions={<SearchButton />}>
      <ChipRow
        label={t('screener.results.sortBy')}
        options={SORTS.map((value) => ({ value, label: t(`screener.results.sorts.${value}`) }))}
        selectedValue={sort}
        onSelect={setSort}
      />
      <View className="min-h-9 flex-row items-center justify-between gap-2 border-b border-border px-4">
        {results.data && (
          <>
            <AppText variant="link" color="textSecondary">
              {t('screener.results.count', {
                count: results.data.totalCount,
                formattedCount: formatDecimal(results.data.totalCount, 0),
              })}
            </AppText>
            <DataAge quotes={results.data.items} className="shrink" />
          </>
        )}
      </View>
      <QuoteList
        key={sort}
        resource={results}
        onSelect={openStock}
        getBadge={formatSortBadge}
        previousSymbols={previousSymbols}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('screener.results.emptyTitle')}
            hint={t('screener.results.emptyHint')}
            action={{
              label: t('screener.results.editFilters'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}
