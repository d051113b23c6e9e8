import type { AlertNotification, NotificationPermission, Notifier } from '../src/services/notifier';

/** Records notifications instead of sending them to the system. */
export class FakeNotifier implements Notifier {
  notifications: AlertNotification[] = [];
  permission: NotificationPermission = 'undetermined';
  /** What the user answers to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  private readonly pressListeners = new Set<(symbol: string) => void>();

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.getPermission();
  }

  schedule(alert: AlertNotification): Promise<void> {
    this.notifications.push(alert);
    return Promise.resolve();
  }

  /** Acts as a user who allows notifications in the system settings. */
  openSettings(): Promise<void> {
    this.permission = 'granted';
    return Promise.resolve();
  }

  clearNotifications(): Promise<void> {
    this.notifications = [];
    return Promise.resolve();
  }

  subscribeToPresses(listener: (symbol: string) => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressNotification({ symbol }: AlertNotification): void {
    this.pressListeners.forEach((listener) => listener(symbol));
  }
}
