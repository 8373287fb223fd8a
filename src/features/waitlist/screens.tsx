import type { GameStakes } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';
import { LinkPlayerSheet } from '../seatRequests/LinkPlayerSheet';
import { SeatRequestsSheet } from '../seatRequests/SeatRequestsSheet';

import { AddToWaitlistSheet } from './AddToWaitlistSheet';
import { EntryActionsSheet } from './EntryActionsSheet';
import { StartGameSheet } from './StartGameSheet';

export type WaitlistRouteParams = {
  /** With `guestId` it asks only for the lists; without, it searches for a guest. */
  AddToWaitlist: { guestId?: string } | undefined;
  WaitlistEntry: { entryId: string };
  StartGame: GameStakes;
  SeatRequests: undefined;
  LinkPlayer: { requestId: string };
};

export function renderWaitlistScreens({ canOperateFloor }: VenueAccess): ReactNode {
  return (
    canOperateFloor && (
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="AddToWaitlist" component={AddToWaitlistSheet} />
        <Stack.Screen name="WaitlistEntry" component={EntryActionsSheet} />
        <Stack.Screen name="StartGame" component={StartGameSheet} />
        <Stack.Screen name="SeatRequests" component={SeatRequestsSheet} />
        <Stack.Screen name="LinkPlayer" component={LinkPlayerSheet} />
      </Stack.Group>
    )
  );
}
