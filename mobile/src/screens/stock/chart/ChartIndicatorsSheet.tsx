import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { OptionRow } from '../../../components/OptionRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { useExplanation } from '../../../components/useExplanation';
import { INDICATORS, toggleIndicator } from '../../../domain/chartLayout';
import { chartLayoutStore } from '../../../stores/chartLayoutStore';

export function ChartIndicatorsSheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const explanation = useExplanation();
  const { layout } = useStore(chartLayoutStore);

  return (
    <Sheet
      title={t('chart.indicators')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <View className="-my-2 flex-row items-center">
        <AppText variant="caption" color="textTertiary" className="flex-1">
          {t('chart.indicatorsHint')}
        </AppText>
        {explanation.infoButton}
      </View>
      <RowGroup>
        {INDICATORS.map((indicator) => (
          <OptionRow
            key={indicator}
            role="checkbox"
            label={t(`chart.indicatorNames.${indicator}`)}
            description={explanation.isVisible ? t(`chart.explanations.${indicator}`) : undefined}
            isSelected={layout.indicators.includes(indicator)}
            onPress={() => chartLayoutStore.update({ layout: toggleIndicator(layout, indicator) })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
