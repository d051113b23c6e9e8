import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function NewsScreen(): ReactNode {
  return <Screen title="NewsScreen">{null}</Screen>;
}
