import type { ReactNode } from 'react';

import { RetainedEntriesSheet } from './RetainedEntriesSheet';
import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

export type SeatingRouteParams = {
  /** Picks a table and a seat for the guest: a move if they are seated. */
  PickSeat: { guestId: string };
  RetainedEntries: undefined;
};

export function renderSeatingScreens({ canOperateFloor }: VenueAccess): ReactNode {
  return (
    canOperateFloor && (
      <Stack.Screen
        name="RetainedEntries"
        component={RetainedEntriesSheet}
        options={SHEET_OPTIONS}
      />
    )
  );
}
