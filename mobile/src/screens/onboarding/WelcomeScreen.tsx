import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { OnboardingScreenProps } from '../../navigation/routes';
import { SettingField } from './SettingField';
import { StepProgress } from './StepProgress';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen({ navigation }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      isRoot
      title="PennyLoupe"
      actions={<StepProgress stepNumber={1} />}
      footer={
        <Button label={t('onboarding.next')} onPress={() => navigation.navigate('TraderProfile')} />
      }
    >
      <ScrollContent contentContainerClassName="grow gap-4 px-4 pb-4">
        <WelcomeHero />
        <SettingField name="language" />
        <SettingField name="theme" />
      </ScrollContent>
    </Screen>
  );
}
