import { useEffect, useState } from 'react';

import { loadStores } from './persistedStores';

interface StoreLoad {
  status: 'loading' | 'loaded' | 'failed';
  retryLoad: () => void;
}

export function useStoreLoad(initialLoad: Promise<void>): StoreLoad {
  const [load, setLoad] = useState(initialLoad);
  const [status, setStatus] = useState<StoreLoad['status']>('loading');

  useEffect(() => {
    load.then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [load]);

  return { status, retryLoad: () => setLoad(loadStores()) };
}
