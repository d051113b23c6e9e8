import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import type { DoneAnalysis } from '../../domain/analysis';
import { formatPrice } from '../../format/price';

interface LevelRowProps {
  kind: 'support' | 'resistance';
  price: number;
  isConfirmed: boolean;
}

function LevelRow({ kind, price, isConfirmed }: LevelRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2 py-2.5">
      <AppText color="textSecondary" className="min-w-20">
        {t(`analysis.levels.${kind}`)}
      </AppText>
      <AppText variant="mono" className="grow">
        {formatPrice(price)}
      </AppText>
      <View className="flex-row items-center gap-1">
        {isConfirmed && <Icon icon={Check} size={14} color="highlight" />}
        <AppText variant="caption" color={isConfirmed ? 'highlight' : 'textTertiary'}>
          {t(isConfirmed ? 'analysis.levels.confirmed' : 'analysis.levels.unconfirmed')}
        </AppText>
      </View>
    </View>
  );
}

/** Lists the levels from the highest down, as they appear on a chart. */
export function LevelList({ analysis }: { analysis: DoneAnalysis }): ReactNode {
  const { t } = useTranslation();
  const { supports, resistances, marketCheck, levelStatus, droppedLevelCount } = analysis;
  if (levelStatus !== 'checked') {
    return null;
  }

  const prices = [...resistances, ...supports].sort((first, second) => second - first);
  const confirmedLevels = marketCheck?.confirmedLevels ?? [];
  const notes = [
    prices.length === 0 && t('analysis.levels.none'),
    confirmedLevels.length > 0 && t('analysis.levels.confirmedHint'),
    droppedLevelCount > 0 && t('analysis.levels.dropped', { count: droppedLevelCount }),
  ].filter((note) => note !== false);

  return (
    <View className="gap-1.5">
      {prices.length > 0 && (
        <RowGroup>
          {prices.map((price) => (
            <LevelRow
              key={price}
              kind={supports.includes(price) ? 'support' : 'resistance'}
              price={price}
              isConfirmed={confirmedLevels.includes(price)}
            />
          ))}
        </RowGroup>
      )}
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="textTertiary">
          {note}
        </AppText>
      ))}
    </View>
  );
}
