import type { ReactNode } from 'react';

export function WaitlistDisplayScreen(): ReactNode {
  return null;
}
