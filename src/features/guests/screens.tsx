import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { GuestEditorScreen } from './GuestEditorScreen';
import { GuestProfileScreen } from './GuestProfileScreen';
import { RestrictionSheet } from './RestrictionSheet';
import { VisitHistoryScreen } from './VisitHistory';

export type GuestRouteParams = {
  GuestProfile: { guestId: string };
  /** Edits the guest, or without `guestId` registers one, prefilled from `initialQuery`. */
  GuestEditor: { guestId?: string; initialQuery?: string } | undefined;
  GuestRestriction: { guestId: string };
  VisitHistory: { guestId: string };
};

export function renderGuestScreens({ canOperateFloor }: VenueAccess): ReactNode {
  return (
    canOperateFloor && (
      <>
        <Stack.Screen name="GuestProfile" component={GuestProfileScreen} />
        <Stack.Screen name="GuestEditor" component={GuestEditorScreen} />
        <Stack.Screen name="VisitHistory" component={VisitHistoryScreen} />
        <Stack.Screen
          name="GuestRestriction"
          component={RestrictionSheet}
          options={SHEET_OPTIONS}
        />
      </>
    )
  );
}
