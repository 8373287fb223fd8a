import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { BreakTableSheet } from './BreakTableSheet';
import { PickSeatScreen } from './PickSeatScreen';
import { PickTableSheet } from './PickTableSheet';
import { RetainedEntriesSheet } from './RetainedEntriesSheet';
import { SeatedGuestSheet } from './SeatedGuestSheet';
import { SeatGuestSheet } from './SeatGuestSheet';
import { SuggestionsSheet } from './SuggestionsSheet';
import { TransferRequestSheet } from './TransferRequestSheet';

export type SeatingRouteParams = {
  /** Picks a table and a seat for the guest: a move if they are seated. `tableId` shows first. */
  PickSeat: { guestId: string; tableId?: string };
  /** Finds a table for the PickSeat screen under it. */
  PickTable: { guestId: string };
  /** Picks a guest for an empty seat. */
  SeatGuest: { tableId: string; seatNo: number };
  SeatedGuest: { guestId: string };
  TransferRequest: { guestId: string };
  BreakTable: { tableId: string };
  Suggestions: undefined;
  RetainedEntries: undefined;
};

export function renderSeatingScreens({ canOperateFloor }: VenueAccess): ReactNode {
  return (
    canOperateFloor && (
      <>
        <Stack.Screen name="PickSeat" component={PickSeatScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="PickTable" component={PickTableSheet} />
          <Stack.Screen name="SeatGuest" component={SeatGuestSheet} />
          <Stack.Screen name="SeatedGuest" component={SeatedGuestSheet} />
          <Stack.Screen name="TransferRequest" component={TransferRequestSheet} />
          <Stack.Screen name="BreakTable" component={BreakTableSheet} />
          <Stack.Screen name="Suggestions" component={SuggestionsSheet} />
          <Stack.Screen name="RetainedEntries" component={RetainedEntriesSheet} />
        </Stack.Group>
      </>
    )
  );
}
