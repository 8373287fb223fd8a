import type { ReactNode } from 'react';

export function NoVenueAccessScreen(): ReactNode {
  return null;
}
