import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function WatchlistsScreen(): ReactNode {
  return (
    <Screen isRoot title="WatchlistsScreen">
      {null}
    </Screen>
  );
}
