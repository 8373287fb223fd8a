import type { PushData } from '@floorcall/domain/notifications/types';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { IncomingPushMessage, PushGateway } from '../pushGateway';
import { applyTimeout } from '../timeout';

function convertNotification(
  notification: Notifications.Notification,
  isOpened: boolean,
): IncomingPushMessage {
  const { title, body, data } = notification.request.content;
  return { title: title ?? '', body: body ?? '', data: data as PushData | undefined, isOpened };
}

/**
 * Sets no notification handler, so the system shows nothing while the app is in front. The app
 * decides what to show, and nothing appears over the lobby board.
 */
export const phonePushGateway: PushGateway = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  async register() {
    try {
      // Android 13 shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Floor alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return null;
      // Without a network, iOS may never answer.
      return String((await applyTimeout(Notifications.getDevicePushTokenAsync(), 'timeout')).data);
    } catch {
      // A device without push support still shows requests in the app.
      return null;
    }
  },
  async unregister() {
    // Android needs a network to delete its token, and sign-out goes on without one.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
  async getPermission() {
    // Android reports the status `denied` before it has ever asked, so `canAskAgain` decides.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  onMessage(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(convertNotification(notification, true));
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(convertNotification(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
