import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { OptionRow } from '../../../components/OptionRow';
import { RowGroup } from '../../../components/RowGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import {
  CHART_TYPES,
  findLayoutName,
  PRESET_INDICATORS,
  PRESET_LAYOUT_NAMES,
  type ChartLayout,
} from '../../../domain/chartLayout';
import { playSuccessHaptic } from '../../../services/haptics';
import { chartLayoutStore } from '../../../stores/chartLayoutStore';

export function ChartLayoutSheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { layout, savedLayout } = useStore(chartLayoutStore);
  const selectedName = findLayoutName(layout, savedLayout);
  const options = [
    ...PRESET_LAYOUT_NAMES.map((name) => ({
      name,
      layout: { ...layout, indicators: PRESET_INDICATORS[name] },
    })),
    ...(savedLayout ? [{ name: 'saved', layout: savedLayout } as const] : []),
  ];

  function describeLayout({ chartType, indicators }: ChartLayout): string {
    const indicatorNames = indicators.map((indicator) => t(`chart.indicatorNames.${indicator}`));
    return [t(`chart.types.${chartType}`), ...indicatorNames].join(' · ');
  }

  function saveLayout(): void {
    chartLayoutStore.update({ savedLayout: layout });
    playSuccessHaptic();
  }

  return (
    <Sheet
      title={t('chart.layout')}
      footer={
        <Button
          variant="secondary"
          label={t(savedLayout ? 'chart.replaceLayout' : 'chart.saveLayout')}
          isDisabled={selectedName === 'saved'}
          onPress={saveLayout}
        />
      }
    >
      <SegmentedControl
        label={t('chart.type')}
        options={CHART_TYPES.map((value) => ({ value, label: t(`chart.types.${value}`) }))}
        selectedValue={layout.chartType}
        onSelect={(chartType) => chartLayoutStore.update({ layout: { ...layout, chartType } })}
      />
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.name}
            role="radio"
            label={t(`chart.layouts.${option.name}`)}
            description={describeLayout(option.layout)}
            isSelected={option.name === selectedName}
            onPress={() => {
              chartLayoutStore.update({ layout: option.layout });
              navigation.goBack();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
