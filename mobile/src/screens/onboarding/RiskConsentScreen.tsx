import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { getSelectionClasses } from '../../components/selectionClasses';
import { settingsStore } from '../../stores/settingsStore';
import { RiskNotice } from '../more/RiskNotice';
import { StepProgress } from './StepProgress';

export function RiskConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useState(false);

  return (
    <Screen
      title={t('settings.riskNotice.title')}
      titleVariant="title"
      actions={<StepProgress stepNumber={3} />}
      footer={
        <>
          <View className={`rounded-control border px-4 ${getSelectionClasses(isChecked)}`}>
            <OptionRow
              role="checkbox"
              label={t('onboarding.acceptRisk')}
              isSelected={isChecked}
              onPress={() => setIsChecked(!isChecked)}
            />
          </View>
          <Button
            label={t('onboarding.continue')}
            isDisabled={!isChecked}
            onPress={() => settingsStore.update({ riskAccepted: true })}
          />
        </>
      }
    >
      <RiskNotice />
    </Screen>
  );
}
