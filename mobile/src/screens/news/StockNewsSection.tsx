import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNews } from '../../api/newsQueries';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { useCurrentTime } from '../../components/useCurrentTime';
import { NewsRow } from './NewsRow';

const PREVIEW_ITEM_COUNT = 3;

/** A card with the latest items about one stock, and a link to its full list. */
export function StockNewsSection({ symbol }: { symbol: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { data, failure, refresh } = useNews({ symbol }, now);
  const items = data?.items.slice(0, PREVIEW_ITEM_COUNT) ?? [];
  const statusText = failure
    ? t(`common.failures.${failure}.title`)
    : t(data ? 'news.noStockNews' : 'common.loading');

  return (
    <RowGroup>
      <View className="min-h-11 flex-row items-center justify-between">
        <SectionLabel>{t('news.title')}</SectionLabel>
        {items.length > 0 && (
          <TextButton
            label={t('news.seeAll')}
            onPress={() => navigation.navigate('News', { symbol })}
          />
        )}
      </View>
      {items.map((item) => (
        <NewsRow key={item.id} item={item} now={now} listSymbol={symbol} />
      ))}
      {items.length === 0 && (
        <View className="min-h-14 flex-row items-center gap-3">
          <AppText color="textSecondary" className="flex-1">
            {statusText}
          </AppText>
          {failure && failure !== 'offline' && (
            <TextButton label={t('common.retry')} onPress={() => void refresh()} />
          )}
        </View>
      )}
    </RowGroup>
  );
}
