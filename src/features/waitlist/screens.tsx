import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type WaitlistRouteParams = {
  AddToWaitlist: { guestId?: string } | undefined;
};

export function renderWaitlistScreens(_access: VenueAccess): ReactNode {
  return null;
}
