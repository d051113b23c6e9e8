import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMovers } from '../../api/marketQueries';
import type { MoverKind } from '../../api/types';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { QuoteList } from '../../components/QuoteList';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchButton';
import { useOpenStock } from '../../navigation/useOpenStock';
import { useLanguage } from '../../stores/settingsStore';
import { MarketStatusPill } from './MarketStatusPill';
import { formatMoverBadge } from './moverBadge';
import { MoversEmptyState } from './MoversEmptyState';
import { MoversToolbar } from './MoversToolbar';
import { useMoversFilter } from './useMoversFilter';

const MOVER_KINDS: MoverKind[] = [
  'gainers',
  'losers',
  'volatile',
  'volumeSurge',
  'mostActive',
  'newHighs',
  'newLows',
  'overbought',
  'redditTrending',
];

export function MoversScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openStock = useOpenStock();
  const [kind, setKind] = useState<MoverKind>('gainers');
  const filter = useMoversFilter();
  const movers = useMovers({ ...filter, kind, country: filter.country ?? undefined });

  return (
    <Screen
      isRoot
      title={t('tabs.movers')}
      status={filter.country !== null && <MarketStatusPill country={filter.country} />}
      actions={
        <>
          <IconButton
            icon={Newspaper}
            label={t('movers.openNews')}
            onPress={() => navigation.navigate('News')}
          />
          <SearchButton />
        </>
      }
    >
      <ChipRow
        label={t('movers.listSelector')}
        options={MOVER_KINDS.map((value) => ({ value, label: t(`movers.kinds.${value}`) }))}
        selectedValue={kind}
        onSelect={setKind}
      />
      <MoversToolbar kind={kind} filter={filter} movers={movers.data} />
      <QuoteList
        key={kind}
        resource={movers}
        onSelect={openStock}
        getBadge={(mover) => formatMoverBadge(kind, mover, t, language)}
        emptyState={<MoversEmptyState isAvailable={movers.data?.isAvailable ?? true} />}
      />
    </Screen>
  );
}
