import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function AnalysisScreen(): ReactNode {
  return (
    <Screen isRoot title="AnalysisScreen">
      {null}
    </Screen>
  );
}
