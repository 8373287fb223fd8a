import type { PushData } from '@floorcall/domain/notifications/types';
import * as Notifications from 'expo-notifications';

import type { IncomingPushMessage, PushGateway } from '../pushGateway';

function convertNotification(
  notification: Notifications.Notification,
  isOpened: boolean,
): IncomingPushMessage {
  const { title, body, data } = notification.request.content;
  return { title: title ?? '', body: body ?? '', data: data as PushData | undefined, isOpened };
}

export const phonePushGateway: PushGateway = {
  async register() {
    try {
      // Android 13 shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Floor alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    } catch {
      // A device without push support still shows requests in the app.
      return null;
    }
  },
  async getPermission() {
    return (await Notifications.getPermissionsAsync()).status;
  },
  onMessage(handler) {
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(convertNotification(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        handler(convertNotification(notification, true)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
