import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type FloorRequestRouteParams = Record<never, never>;

export function renderFloorRequestScreens(_access: VenueAccess): ReactNode {
  return null;
}
