import type { BreakStepLocation } from '@floorcall/domain/dealers/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { AdvanceRotationSheet } from './AdvanceRotationSheet';
import { AssignBreakSheet } from './AssignBreakSheet';
import { AssignDealerSheet } from './AssignDealerSheet';
import { AssignTableSheet } from './AssignTableSheet';
import { DealerActionsSheet } from './DealerActionsSheet';
import { RotationEditorScreen } from './RotationEditorScreen';

export type DealerRouteParams = {
  /** Picks a dealer for the table. */
  AssignDealer: { tableId: string };
  /** Picks a table for the dealer. */
  AssignTable: { dealerUserId: string };
  /** Picks a dealer for a rotation's empty break. */
  AssignBreak: BreakStepLocation;
  DealerActions: { dealerUserId: string };
  AdvanceRotation: { rotationId: string };
  /** Creates a rotation, or with `rotationId` edits that one. */
  RotationEditor: { rotationId: string } | undefined;
};

export function renderDealerScreens({ canOperateFloor }: VenueAccess): ReactNode {
  return (
    canOperateFloor && (
      <>
        <Stack.Screen name="RotationEditor" component={RotationEditorScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="AssignDealer" component={AssignDealerSheet} />
          <Stack.Screen name="AssignTable" component={AssignTableSheet} />
          <Stack.Screen name="AssignBreak" component={AssignBreakSheet} />
          <Stack.Screen name="DealerActions" component={DealerActionsSheet} />
          <Stack.Screen name="AdvanceRotation" component={AdvanceRotationSheet} />
        </Stack.Group>
      </>
    )
  );
}
