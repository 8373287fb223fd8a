import type { ReactNode } from 'react';

import { Stack } from '../../navigation/stack';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationRouteParams = {
  NotificationSettings: undefined;
};

export function renderNotificationScreens(): ReactNode {
  return <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />;
}
