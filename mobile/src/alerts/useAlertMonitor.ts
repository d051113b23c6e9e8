import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { QUOTE_POLL_INTERVAL_MS } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';
import { alertStore } from '../stores/alertStore';
import { checkAlerts } from './checkAlerts';

/**
 * Checks the alerts whenever the app opens and while it stays open, keeps the background task
 * registered while any alert is enabled, and opens the stock of a pressed notification.
 */
export function useAlertMonitor(): void {
  const { api, notifier, backgroundRefresh } = useServices();
  const navigation = useNavigation();
  const hasEnabledAlert = useStore(alertStore, (alerts) =>
    Object.values(alerts).some((alert) => alert.enabled),
  );

  useQuery({
    queryKey: ['alertCheck'],
    // A query must resolve to a value.
    queryFn: () => checkAlerts({ api, notifier }).then(() => null),
    enabled: hasEnabledAlert,
    staleTime: 0,
    refetchInterval: QUOTE_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
    meta: { persistence: 'none' },
  });

  useEffect(() => {
    backgroundRefresh.setEnabled(hasEnabledAlert).catch((error: unknown) => {
      console.warn(`backgroundRefresh.setEnabled(${String(hasEnabledAlert)}) failed`, error);
    });
  }, [backgroundRefresh, hasEnabledAlert]);

  useEffect(
    () =>
      notifier.subscribeToPresses((symbol) => {
        // A screen that is pushed over an open sheet would appear inside that sheet.
        navigation.dispatch(StackActions.popTo('Tabs'));
        navigation.navigate('StockDetail', { symbol });
      }),
    [notifier, navigation],
  );
}
