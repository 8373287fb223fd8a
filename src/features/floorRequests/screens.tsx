import type { FloorRequestType } from '@floorcall/domain/floorRequests/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { RequestFormSheet } from './RequestFormSheet';

export type FloorRequestRouteParams = {
  /** Raises a request, or with `sentRequest` changes the note of that unresolved one. */
  RequestForm: { type: FloorRequestType; sentRequest?: { note: string; seatNo: number | null } };
};

export function renderFloorRequestScreens({ isDealer }: VenueAccess): ReactNode {
  return (
    isDealer && (
      <Stack.Screen name="RequestForm" component={RequestFormSheet} options={SHEET_OPTIONS} />
    )
  );
}
