import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type GuestRouteParams = {
  GuestProfile: { guestId: string };
};

export function renderGuestScreens(_access: VenueAccess): ReactNode {
  return null;
}
