import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type SeatingRouteParams = {
  /** Picks a table and a seat for the guest: a move if they are seated. */
  PickSeat: { guestId: string };
};

export function renderSeatingScreens(_access: VenueAccess): ReactNode {
  return null;
}
