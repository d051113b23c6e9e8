import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createQueryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';

function updateFocus(appState: AppStateStatus): void {
  focusManager.setFocused(appState !== 'background');
}

/** Renders `children` once the stored responses are restored, so their first frame has data. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { subscribeToNetwork } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const persistence = startQueryPersistence(queryClient);
    void persistence.then(() => setIsRestored(true));
    return () => {
      void persistence.then((stopPersistence) => {
        stopPersistence();
        queryClient.clear();
      });
    };
  }, [queryClient]);

  useEffect(
    () => subscribeToNetwork((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToNetwork],
  );

  useEffect(() => {
    // Android can mount the app again in a process whose last event was `background`.
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  }, []);

  return isRestored && <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
