import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { FILTER_RANGES } from '../../domain/screenerFilter';
import { ChoiceFilterField } from './ChoiceFilterField';
import { FilterGroup } from './FilterGroup';
import { NumberFilterField, RangeFilterField } from './NumberFilterFields';
import { useScreenerForm } from './ScreenerFormProvider';

export function AdvancedFilters(): ReactNode {
  const { t } = useTranslation();
  const { form, updateForm } = useScreenerForm();

  return (
    <RowGroup>
      <FilterGroup
        title={t('screener.groups.momentum')}
        fieldNames={[
          ...FILTER_RANGES.changePct,
          'minRelativeVolume',
          ...FILTER_RANGES.gapPct,
          ...FILTER_RANGES.rsi,
          'sma50Position',
          'maxPctBelowHigh52',
        ]}
      >
        <RangeFilterField range="changePct" />
        <NumberFilterField name="minRelativeVolume" hint={t('screener.hints.minRelativeVolume')} />
        <RangeFilterField range="gapPct" hint={t('screener.hints.gapPct')} />
        <RangeFilterField range="rsi" hint={t('screener.hints.rsi')} />
        <ChoiceFilterField name="sma50Position" />
        <NumberFilterField name="maxPctBelowHigh52" hint={t('screener.hints.maxPctBelowHigh52')} />
      </FilterGroup>
      <FilterGroup
        title={t('screener.groups.liquidity')}
        fieldNames={['minDollarVolume', 'minLiquidity', 'excludeRecentReverseSplits']}
      >
        <NumberFilterField name="minDollarVolume" hint={t('screener.hints.minDollarVolume')} />
        <ChoiceFilterField name="minLiquidity" hint={t('screener.hints.minLiquidity')} />
        <ToggleRow
          label={t('screener.fields.excludeRecentReverseSplits')}
          description={t('screener.hints.excludeRecentReverseSplits')}
          isOn={form.excludeRecentReverseSplits}
          onChange={(excludeRecentReverseSplits) => updateForm({ excludeRecentReverseSplits })}
        />
      </FilterGroup>
    </RowGroup>
  );
}
