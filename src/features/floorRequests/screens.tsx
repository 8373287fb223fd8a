import type { FloorRequestType } from '@floorcall/domain/floorRequests/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { OwnRequestsSheet } from './OwnRequestsSheet';
import { RequestFormSheet } from './RequestFormSheet';

export type FloorRequestRouteParams = {
  /** Raises a request, or with `sentRequest` changes the note of that unresolved one. */
  RequestForm: { type: FloorRequestType; sentRequest?: { note: string; seatNo: number | null } };
  OwnRequests: undefined;
};

export function renderFloorRequestScreens({ isDealer }: VenueAccess): ReactNode {
  return (
    isDealer && (
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="RequestForm" component={RequestFormSheet} />
        <Stack.Screen name="OwnRequests" component={OwnRequestsSheet} />
      </Stack.Group>
    )
  );
}
