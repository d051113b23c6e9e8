import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function StockDetailScreen(): ReactNode {
  return <Screen title="StockDetailScreen">{null}</Screen>;
}
