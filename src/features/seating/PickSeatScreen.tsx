import { errorMessages } from '@floorcall/domain/errors/errorMessages';
import { getEmptySeatNumbers } from '@floorcall/domain/floor/selectors';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getDestinationTables } from '@floorcall/domain/seating/destinations';
import { formatSeat } from '@floorcall/domain/seating/rules';
import type { GuestSeat, Seat } from '@floorcall/domain/seating/types';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { useState, type ReactNode } from 'react';

import { useSeatGuest } from './useSeatGuest';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { LoadingState } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import type { SeatMarkerProps } from '../../components/table/SeatMarker';
import { TableDiagram } from '../../components/table/TableDiagram';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';
import { TableSeatMap } from '../tables/TableSeatMap';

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

function DestinationMap({ guest, table }: { guest: Guest; table: Table }): ReactNode {
  const closeScreen = useClose();
  const confirm = useConfirm();
  const seatGuest = useSeatGuest({ errorDisplay: 'inline' });
  const swapGuests = useCommand('swapGuests', { errorDisplay: 'inline' });
  const { isDisabled } = seatGuest;

  async function takeSeat(seatNo: number): Promise<void> {
    swapGuests.clearError();
    if (await seatGuest.execute({ guest, table, seatNo })) closeScreen();
  }

  async function confirmSwap(ownSeat: GuestSeat, otherSeat: Seat): Promise<void> {
    seatGuest.clearError();
    const names = `${guest.firstName} and ${otherSeat.firstName}`;
    const isConfirmed = await confirm({
      title: `Swap ${names}?`,
      message: `${guest.firstName} moves to ${formatSeat({ tableLabel: table.label, seatNo: otherSeat.seatNo })}, and ${otherSeat.firstName} to ${formatSeat(ownSeat)}.`,
      confirmLabel: 'Swap seats',
    });
    const input = { venueId: guest.venueId, guestId: guest.id, otherGuestId: otherSeat.guestId };
    if (!isConfirmed || !(await swapGuests.execute(input))) return;
    closeScreen();
    showToast({ message: `${names} swapped seats` });
  }

  function getSeatProps(seatNo: number, seat: Seat | undefined): Partial<SeatMarkerProps> {
    if (!seat)
      return {
        isDisabled,
        isPending: seatGuest.pendingInput?.seatNo === seatNo,
        onPress: () => takeSeat(seatNo),
      };
    const ownSeat = guest.seat;
    if (!ownSeat || seat.guestId === guest.id) return { isSelected: seat.guestId === guest.id };
    return {
      isDisabled,
      isPending: swapGuests.pendingInput?.otherGuestId === seat.guestId,
      onPress: () => confirmSwap(ownSeat, seat),
    };
  }

  return (
    <>
      <Notice message={seatGuest.errorMessage ?? swapGuests.errorMessage} />
      <ScreenScrollView>
        <TableSeatMap table={table} getSeatProps={getSeatProps} />
        <Text variant="caption" color="textSecondary" isCentered>
          {guest.seat ? 'Tap an open seat to move, or a player to swap.' : 'Tap an open seat.'}
        </Text>
      </ScreenScrollView>
    </>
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
    getDestinationTables(useFloorStore.getState(), guest).map((table) => table.id),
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
