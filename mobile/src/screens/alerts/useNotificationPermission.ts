import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermission } from '../../services/notifier';
import { useServices } from '../../services/ServicesContext';

export interface NotificationAccess {
  isDenied: boolean;
  /** Prompts if necessary, and calls `action` only when notifications are allowed. */
  runWithPermission: (action: () => void) => void;
}

/** Checks the permission again each time the user returns to the app. */
export function useNotificationPermission(): NotificationAccess {
  const { notifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');
  // Android allows a second prompt after one refusal, so its status alone does not show the first.
  const [wasPrompted, setWasPrompted] = useState(false);

  useEffect(() => {
    function readPermission(): void {
      void notifier.getPermission().then(setPermission);
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifier]);

  return {
    isDenied: permission === 'denied' || (wasPrompted && permission !== 'granted'),
    runWithPermission: (action) => {
      void notifier.requestPermission().then((result) => {
        setPermission(result);
        setWasPrompted(true);
        if (result === 'granted') {
          action();
        }
      });
    },
  };
}
