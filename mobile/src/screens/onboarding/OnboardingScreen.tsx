import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function OnboardingScreen(): ReactNode {
  return (
    <Screen isRoot title="OnboardingScreen">
      {null}
    </Screen>
  );
}
