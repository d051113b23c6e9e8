import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function MoreScreen(): ReactNode {
  return (
    <Screen isRoot title="MoreScreen">
      {null}
    </Screen>
  );
}
