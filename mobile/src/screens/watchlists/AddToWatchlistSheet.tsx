import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';

export function AddToWatchlistSheet(): ReactNode {
  return <Sheet title="AddToWatchlistSheet">{null}</Sheet>;
}
