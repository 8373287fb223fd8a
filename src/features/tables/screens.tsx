import type { ReactNode } from 'react';

import { TableDetailScreen } from './TableDetailScreen';
import { TableFormSheet } from './TableFormSheet';
import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

export type TableRouteParams = {
  TableDetail: { tableId: string };
  /** Opens a new table, or with `tableId` edits or reopens that one. */
  TableForm: { tableId?: string } | undefined;
};

export function renderTableScreens({ canOperateFloor }: VenueAccess): ReactNode {
  return (
    canOperateFloor && (
      <>
        <Stack.Screen name="TableDetail" component={TableDetailScreen} />
        <Stack.Screen name="TableForm" component={TableFormSheet} options={SHEET_OPTIONS} />
      </>
    )
  );
}
