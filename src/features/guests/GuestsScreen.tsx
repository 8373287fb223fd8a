import type { ReactNode } from 'react';

export function GuestsScreen(): ReactNode {
  return null;
}
