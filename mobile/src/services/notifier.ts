import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { i18n } from '../i18n/i18n';

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface AlertNotification {
  symbol: string;
  title: string;
  body: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Displays the notification at once. */
  schedule(alert: AlertNotification): Promise<void>;
  openSettings(): Promise<void>;
  /** Removes every displayed and pending notification. */
  clearNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (symbol: string) => void): () => void;
}

const CHANNEL_ID = 'alerts';

/** Android 13 reports "denied" before its first prompt, so only `canAskAgain` shows a refusal. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creates the Android channel, or renames it in the current language. iOS ignores the call. */
async function saveChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows no prompt until a channel exists.
  await saveChannel();
  return convertPermission(await Notifications.requestPermissionsAsync());
}

async function scheduleNotification({ symbol, title, body }: AlertNotification): Promise<void> {
  await saveChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { symbol } },
    trigger: { channelId: CHANNEL_ID },
  });
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToPresses(listener: (symbol: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const symbol = response?.notification.request.content.data?.symbol;
    if (typeof symbol === 'string') {
      Notifications.clearLastNotificationResponse();
      listener(symbol);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createExpoNotifier(): Notifier {
  // Without a handler, the system hides notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    schedule: scheduleNotification,
    openSettings,
    clearNotifications,
    subscribeToPresses,
  };
}
