import { fetchQuotes } from '../api/quoteQueries';
import type { Quote } from '../api/types';
import type { Alert } from '../domain/alert';
import { adjustAlertForSplits, shouldFireAlert } from '../domain/alertRules';
import { isInQuietHours } from '../domain/quietHours';
import { formatClockTime } from '../format/date';
import { i18n } from '../i18n/i18n';
import type { Notifier } from '../services/notifier';
import type { Services } from '../services/Services';
import { alertStore, listAlerts, updateAlert } from '../stores/alertStore';
import { flushWrites } from '../stores/persistence/writeQueue';
import { settingsStore } from '../stores/settingsStore';
import { createAlertNotification } from './alertText';

/** The limit of GET /quotes. */
const BATCH_SIZE = 100;

type AlertServices = Pick<Services, 'api' | 'notifier'>;

/** Marks the alert before its first await, so that an overlapping check finds it already fired. */
async function fireAlert(alert: Alert, quote: Quote, notifier: Notifier): Promise<void> {
  const { id, lastFiredAt, lastFiredSessionDate } = alert;
  updateAlert(id, {
    lastFiredAt: new Date().toISOString(),
    lastFiredSessionDate: quote.sessionDate,
  });
  try {
    await notifier.schedule(
      createAlertNotification(alert, quote, i18n.t, settingsStore.getState().language),
    );
  } catch (error) {
    updateAlert(id, { lastFiredAt, lastFiredSessionDate });
    throw error;
  }
}

async function checkBatch(symbols: string[], { api, notifier }: AlertServices): Promise<void> {
  const { items: quotes } = await fetchQuotes(api, symbols);
  const permission = await notifier.getPermission();

  // The alerts are read after the awaits and written synchronously, so no edit is overwritten.
  const now = new Date();
  const checks = quotes.flatMap((quote) =>
    listAlerts()
      .filter((alert) => alert.enabled && alert.symbol === quote.symbol)
      .map((alert) => ({ quote, alert: adjustAlertForSplits(alert, quote) })),
  );
  alertStore.put(...checks.map(({ alert }) => ({ ...alert, lastCheckedAt: now.toISOString() })));

  if (permission === 'granted' && !isInQuietHours(settingsStore.getState(), formatClockTime(now))) {
    const dueChecks = checks.filter(({ alert, quote }) => shouldFireAlert(alert, quote, now));
    await Promise.all(dueChecks.map(({ alert, quote }) => fireAlert(alert, quote, notifier)));
  }
}

/** Checks every enabled alert. Rejects if any batch fails, after the others have been saved. */
export async function checkAlerts(services: AlertServices): Promise<void> {
  const enabledAlerts = listAlerts().filter((alert) => alert.enabled);
  const symbols = [...new Set(enabledAlerts.map((alert) => alert.symbol))];
  const batches: Promise<void>[] = [];
  for (let index = 0; index < symbols.length; index += BATCH_SIZE) {
    batches.push(checkBatch(symbols.slice(index, index + BATCH_SIZE), services));
  }

  await Promise.allSettled(batches);
  // The system may suspend the app as soon as a background task settles.
  await flushWrites();
  await Promise.all(batches);
}
