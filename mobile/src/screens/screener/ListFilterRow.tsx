import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/MenuRow';
import type { ListFilterName } from '../../domain/screenerFilter';
import { LIST_FILTER_TRANSLATORS } from './listFilterTranslators';
import { useScreenerForm } from './ScreenerFormProvider';

export function ListFilterRow({
  name,
  onPress,
}: {
  name: ListFilterName;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [firstValue, ...otherValues] = useScreenerForm().form[name];
  const firstLabel =
    firstValue === undefined ? t('screener.any') : LIST_FILTER_TRANSLATORS[name](firstValue, t);

  return (
    <MenuRow
      label={t(`screener.fields.${name}`)}
      value={otherValues.length > 0 ? `${firstLabel} +${otherValues.length}` : firstLabel}
      onPress={onPress}
    />
  );
}
