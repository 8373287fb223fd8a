import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type EventRouteParams = Record<never, never>;

export function renderEventScreens(_access: VenueAccess): ReactNode {
  return null;
}
