import type { ReactNode } from 'react';

export type NotificationRouteParams = {
  NotificationSettings: undefined;
};

export function renderNotificationScreens(): ReactNode {
  return null;
}
