import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StockSearch } from '../../components/StockSearch';
import { useOpenStock } from '../../navigation/useOpenStock';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const openStock = useOpenStock();

  return (
    <Screen title={t('search.title')}>
      <StockSearch onSelect={openStock} />
    </Screen>
  );
}
