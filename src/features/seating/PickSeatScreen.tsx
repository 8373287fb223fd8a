import { getEmptySeatNumbers } from '@floorcall/domain/floor/selectors';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getDestinationTables } from '@floorcall/domain/seating/destinations';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { TableDiagram } from '../../components/table/TableDiagram';
import { useIsWritable } from '../../hooks/useIsWritable';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useLiveGuest } from '../guests/useLiveGuest';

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

function NoSeatsState({ guest }: { guest: Guest }): ReactNode {
  const navigation = useNavigation();
  const isListed = guest.activeEntries.length > 0;
  const action = isListed
    ? { label: 'Open a table', onPress: () => navigation.navigate('TableForm') }
    : {
        label: 'Add to waitlist',
        onPress: () =>
          navigation.dispatch(StackActions.replace('AddToWaitlist', { guestId: guest.id })),
      };

  return (
    <EmptyState
      picture={<TableDiagram maxSeats={9} width={210} isClosed />}
      title="No open seats"
      message={
        isListed
          ? `${guest.firstName} stays on the list. A seat appears here as soon as one opens.`
          : `${guest.firstName} can wait on a list until one opens.`
      }
      action={{ ...action, icon: 'add', isDisabled: !useIsWritable() }}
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
  const currentTableIds = useFloorStore(
    useShallow((floor) => getDestinationTables(floor, guest).map((table) => table.id)),
  );
  // Tables that gain a seat later go last, so that a chip does not move from under the thumb.
  const [initialTableIds] = useState(() =>
    [...currentTableIds].sort(
      (first, second) => Number(second === initialTableId) - Number(first === initialTableId),
    ),
  );
  const [selectedTableId, setSelectedTableId] = useState(initialTableId);
  const tablesById = useFloorStore((floor) => floor.tables);
  const tables = [...new Set([...initialTableIds, ...currentTableIds])]
    .flatMap((tableId) => tablesById.get(tableId) ?? [])
    .filter(isTableRunning);
  const selectedTable = tables.find((table) => table.id === selectedTableId) ?? tables[0];
  if (!selectedTable) return <NoSeatsState guest={guest} />;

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
  const floorGuest = useFloorStore((floor) => floor.guests.get(guestId));
  // The floor store lacks a guest who is not in the room yet.
  const { guest: liveGuest, fallback } = useLiveGuest(guestId);
  const guest = floorGuest ?? liveGuest;

  return (
    <Screen
      header={
        <BackHeader
          title={guest ? `${guest.seat ? 'Move' : 'Seat'} ${getFullName(guest)}` : 'Pick a seat'}
          subtitle={guest?.seat ? `From ${formatSeat(guest.seat)}` : 'Pick a table and a seat'}
        />
      }
    >
      {guest ? <SeatPicker guest={guest} initialTableId={tableId} /> : fallback}
    </Screen>
  );
}
