import type { ReactNode } from 'react';

export function FloorRequestAlerts(): ReactNode {
  return null;
}
