import type { ReactNode } from 'react';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { Stack } from '../../navigation/stack';

export type NotificationRouteParams = {
  NotificationSettings: undefined;
};

export function renderNotificationScreens(): ReactNode {
  return <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />;
}
