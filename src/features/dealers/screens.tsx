import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type DealerRouteParams = {
  /** Picks a dealer for the table. */
  AssignDealer: { tableId: string };
  /** Picks a table for the dealer. */
  AssignTable: { dealerUserId: string };
};

export function renderDealerScreens(_access: VenueAccess): ReactNode {
  return null;
}
