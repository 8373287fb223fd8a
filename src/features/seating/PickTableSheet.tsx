import { getDestinationTables } from '@floorcall/domain/seating/destinations';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '../../components/EmptyState';
import { PickerSheet } from '../../components/PickerSheet';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { TableOptionRow } from '../tables/TableOptionRow';

/** The floor store lacks a guest who is not in the room, and such a guest has no seat or entry. */
const ABSENT_GUEST = { seat: null, activeEntries: [] };

/** Finds the table for PickSeatScreen in a room with too many for a row of chips. */
export function PickTableSheet({ route, navigation }: RouteProps<'PickTable'>): ReactNode {
  const { guestId } = route.params;
  const tables = useFloorStore(
    useShallow((floor) => getDestinationTables(floor, floor.guests.get(guestId) ?? ABSENT_GUEST)),
  );
  return (
    <PickerSheet
      title="Find a table"
      options={tables}
      searchLabel="Table label"
      getSearchNames={(table) => [table.label]}
      renderOption={(table) => (
        <TableOptionRow
          key={table.id}
          table={table}
          showsGame
          onPress={() => navigation.popTo('PickSeat', { guestId, tableId: table.id })}
        />
      )}
      emptyState={
        <EmptyState
          picture="grid-outline"
          tone="textSecondary"
          title="No open seats"
          message="A table appears here as soon as it has one."
        />
      }
    />
  );
}
