import { getTicker } from '../../src/domain/symbol';
import type { AlertNotification, NotificationPermission } from '../../src/services/notifier';
import { showToast } from '../../src/stores/toastStore';
import { FakeNotifier } from '../FakeNotifier';

/** Shows each recorded notification as a toast. */
export class BrowserNotifier extends FakeNotifier {
  override permission: NotificationPermission = 'granted';

  override schedule(alert: AlertNotification): Promise<void> {
    showToast({
      message: `${alert.title}\n${alert.body}`,
      action: { label: getTicker(alert.symbol), onPress: () => this.pressNotification(alert) },
    });
    return super.schedule(alert);
  }
}
