import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { CloseTableSheet } from './CloseTableSheet';
import { MainTableSheet } from './MainTableSheet';
import { TableActionsSheet } from './TableActionsSheet';
import { TableDetailScreen } from './TableDetailScreen';
import { TableFormSheet } from './TableFormSheet';

export type TableRouteParams = {
  TableDetail: { tableId: string };
  /** Opens a new table, or with `tableId` edits or reopens that one. */
  TableForm: { tableId?: string } | undefined;
  TableActions: { tableId: string };
  /** For a table that still has players. */
  CloseTable: { tableId: string };
  /** Picks the table that this one is must-move to. */
  MainTable: { tableId: string };
};

export function renderTableScreens({ canOperateFloor }: VenueAccess): ReactNode {
  return (
    canOperateFloor && (
      <>
        <Stack.Screen name="TableDetail" component={TableDetailScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="TableForm" component={TableFormSheet} />
          <Stack.Screen name="TableActions" component={TableActionsSheet} />
          <Stack.Screen name="CloseTable" component={CloseTableSheet} />
          <Stack.Screen name="MainTable" component={MainTableSheet} />
        </Stack.Group>
      </>
    )
  );
}
