import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNews } from '../../api/newsQueries';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { RetryNotice } from '../../components/RetryNotice';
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
  const hasFailed = !data && failure !== null;

  return (
    <Card className="gap-2">
      <CardHeading title={t('news.title')}>
        {items.length > 0 && (
          <TextButton
            label={t('news.seeAll')}
            onPress={() => navigation.navigate('News', { symbol })}
          />
        )}
      </CardHeading>
      {hasFailed && <RetryNotice message={t('news.failure')} failure={failure} onRetry={refresh} />}
      {!hasFailed && items.length === 0 && (
        <AppText color="textSecondary">{t(data ? 'news.noStockNews' : 'common.loading')}</AppText>
      )}
      {items.length > 0 && (
        <View className="-mb-3">
          {items.map((item) => (
            <NewsRow
              key={item.id}
              item={item}
              now={now}
              listSymbol={symbol}
              className="border-t border-border"
            />
          ))}
        </View>
      )}
    </Card>
  );
}
