import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { OnboardingScreenProps } from '../../navigation/routes';
import { SettingField } from './SettingField';
import { StepProgress } from './StepProgress';

export function TraderProfileScreen({ navigation }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('onboarding.profileTitle')}
      titleVariant="title"
      actions={<StepProgress stepNumber={2} />}
      footer={
        <Button label={t('onboarding.next')} onPress={() => navigation.navigate('RiskConsent')} />
      }
    >
      <ScrollContent>
        <AppText color="textSecondary">{t('onboarding.profileHint')}</AppText>
        <SettingField name="style" />
        <SettingField name="experience" />
      </ScrollContent>
    </Screen>
  );
}
