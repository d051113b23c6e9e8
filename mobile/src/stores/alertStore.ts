import { randomUUID } from 'expo-crypto';

import type { Quote } from '../api/types';
import { alertSchema, type Alert, type AlertType } from '../domain/alert';
import { createRecordStore } from './persistence/createRecordStore';

/** Holds at most one alert per symbol and type. */
export const alertStore = createRecordStore(
  { name: 'alerts', version: 1, schema: alertSchema },
  (alert) => alert.id,
);

export function listAlerts(): Alert[] {
  return Object.values(alertStore.getState());
}

export function findAlert(symbol: string, type: AlertType): Alert | undefined {
  return listAlerts().find((alert) => alert.symbol === symbol && alert.type === type);
}

/** Changes only the given fields, and does nothing when the alert has been deleted. */
export function updateAlert(alertId: string, changes: Partial<Alert>): void {
  const alert = alertStore.getState()[alertId];
  if (alert) {
    alertStore.put({ ...alert, ...changes });
  }
}

/** Creates or enables an alert. An existing one keeps its record of when it last fired. */
export function saveAlert(
  { symbol, currency, sessionDate }: Quote,
  type: AlertType,
  threshold: number | null,
): void {
  const history = findAlert(symbol, type) ?? {
    id: randomUUID(),
    lastFiredAt: null,
    lastFiredSessionDate: null,
    lastCheckedAt: null,
  };
  alertStore.put({
    ...history,
    symbol,
    type,
    threshold,
    currency,
    thresholdDate: sessionDate,
    enabled: true,
  });
}

/** An alert that the user has already set on `newSymbol` takes precedence. */
export function renameAlertSymbol(oldSymbol: string, newSymbol: string): void {
  for (const alert of listAlerts().filter(({ symbol }) => symbol === oldSymbol)) {
    if (findAlert(newSymbol, alert.type)) {
      alertStore.remove(alert.id);
    } else {
      updateAlert(alert.id, { symbol: newSymbol });
    }
  }
}
