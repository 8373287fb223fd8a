import type { ReactNode } from 'react';

export function NotificationSync(): ReactNode {
  return null;
}
