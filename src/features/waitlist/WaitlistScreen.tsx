import type { ReactNode } from 'react';

export function WaitlistScreen(): ReactNode {
  return null;
}
