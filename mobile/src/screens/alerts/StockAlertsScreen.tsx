import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function StockAlertsScreen(): ReactNode {
  return <Screen title="StockAlertsScreen">{null}</Screen>;
}
