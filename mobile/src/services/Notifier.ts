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
