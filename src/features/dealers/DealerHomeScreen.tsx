import type { ReactNode } from 'react';

export function DealerHomeScreen(): ReactNode {
  return null;
}
