import * as Notifications from 'expo-notifications';

import { createExpoNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

describe('createExpoNotifier', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reports the system status %j as %s', async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await createExpoNotifier().getPermission()).toBe(expectedPermission);
  });

  it('schedules a notification on the channel that it created', async () => {
    await createExpoNotifier().schedule({ symbol: 'VRDQ.US', title: 'Title', body: 'Body' });

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Title', body: 'Body', sound: true, data: { symbol: 'VRDQ.US' } },
      trigger: { channelId },
    });
  });

  it('displays notifications in the foreground', async () => {
    createExpoNotifier();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports the press that launched the app', () => {
    const content = { data: { symbol: 'VRDQ.US' } };
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content } },
    });
    const listener = jest.fn();

    createExpoNotifier().subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledWith('VRDQ.US');
  });
});
