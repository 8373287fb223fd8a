import type { ReactNode } from 'react';

import { useDeviceRegistration } from './useDeviceRegistration';
import { usePushMessages } from './usePushMessages';

/** Connects the signed-in user to push notifications for as long as it is mounted. */
export function NotificationSync(): ReactNode {
  useDeviceRegistration();
  usePushMessages();
  return null;
}
