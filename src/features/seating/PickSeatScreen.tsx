import { errorMessages } from '@floorcall/domain/errors/errorMessages';
import { getEmptySeatNumbers } from '@floorcall/domain/floor/selectors';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getDestinationTables } from '@floorcall/domain/seating/destinations';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { LoadingState } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { TableDiagram } from '../../components/table/TableDiagram';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { DestinationMap } from './DestinationMap';

function TableChip({
  table,
  isSelected,
  onPress,
}: {
  table: Table;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const emptyCount = useFloorStore((floor) => getEmptySeatNumbers(floor, table).length);
  return (
    <Chip
      label={`${table.label} · ${emptyCount === 0 ? 'full' : `${emptyCount} open`}`}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

function SeatPicker({
  guest,
  initialTableId,
}: {
  guest: Guest;
  initialTableId: string | undefined;
}): ReactNode {
  // The order is fixed on entry, so that a chip does not move from under the thumb.
  const [tableIds] = useState(() =>
    getDestinationTables(useFloorStore.getState(), guest)
      .map((table) => table.id)
      .sort(
        (first, second) => Number(second === initialTableId) - Number(first === initialTableId),
      ),
  );
  const [selectedTableId, setSelectedTableId] = useState(initialTableId);
  const tablesById = useFloorStore((floor) => floor.tables);
  const tables = tableIds
    .flatMap((tableId) => tablesById.get(tableId) ?? [])
    .filter(isTableRunning);
  const selectedTable = tables.find((table) => table.id === selectedTableId) ?? tables[0];
  if (!selectedTable) {
    return (
      <EmptyState
        picture={<TableDiagram maxSeats={9} width={210} isClosed />}
        title="No open seats"
        message={`Add ${guest.firstName} to a waitlist, or open another table.`}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {tables.map((table) => (
          <TableChip
            key={table.id}
            table={table}
            isSelected={table === selectedTable}
            onPress={() => setSelectedTableId(table.id)}
          />
        ))}
      </ChipRow>
      <DestinationMap key={selectedTable.id} guest={guest} table={selectedTable} />
    </>
  );
}

export function PickSeatScreen({ route }: RouteProps<'PickSeat'>): ReactNode {
  const { guestId, tableId } = route.params;
  const parentPath = `venues/${useVenue().id}`;
  const floorGuest = useFloorStore((floor) => floor.guests.get(guestId));
  // The floor store lacks a guest who is not in the room yet.
  const result = useLiveQuery({ collection: 'guests', parentPath, documentId: guestId });
  const guest = floorGuest ?? result.documents.get(guestId);
  return (
    <Screen
      header={
        <BackHeader
          title={guest ? `${guest.seat ? 'Move' : 'Seat'} ${getFullName(guest)}` : 'Pick a seat'}
          subtitle={guest?.seat ? `From ${formatSeat(guest.seat)}` : 'Pick a table and a seat'}
        />
      }
    >
      {guest && <SeatPicker guest={guest} initialTableId={tableId} />}
      {!guest && result.status === 'loading' && <LoadingState />}
      {!guest && result.status !== 'loading' && (
        <EmptyState
          picture="person-outline"
          tone="textSecondary"
          title="Guest not found"
          message={errorMessages.guestNotFound}
        />
      )}
    </Screen>
  );
}
