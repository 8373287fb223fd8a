import { getGivenName } from '@floorcall/domain/dealers/rules';
import { formatSeat, getSeatId } from '@floorcall/domain/seating/rules';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { Sheet, useClose } from '../../components/Sheet';
import { useConfirm } from '../../hooks/useConfirm';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { GuestSearchResults } from '../guests/GuestSearchResults';
import { RegisterGuestSheet } from '../guests/RegisterGuestSheet';
import { useRunningTableSubject } from '../tables/useTable';

import { SeatCandidates } from './SeatCandidates';
import { useSeatGuest, type Seating } from './useSeatGuest';

function GuestPicker({ table, seatNo }: { table: Table; seatNo: number }): ReactNode {
  const navigation = useNavigation();
  const closeSheet = useClose();
  const confirm = useConfirm();
  const seatGuest = useSeatGuest({ errorDisplay: 'inline' });
  const [query, setQuery] = useState('');
  const [isRegistering, setIsRegistering] = useState(false);
  const [refusedGuestId, setRefusedGuestId] = useState<string | null>(null);
  const isSeatTaken = useFloorStore((floor) =>
    floor.seats.has(getSeatId({ tableId: table.id, seatNo })),
  );
  const needsAnotherSeat = isSeatTaken && refusedGuestId !== null;
  const title = `Seat ${seatNo} at ${table.label}`;
  const rowProps = {
    pendingGuestId: seatGuest.pendingInput?.guest.id,
    isDisabled: seatGuest.isDisabled,
  };

  async function selectGuest(guest: Seating['guest']): Promise<void> {
    setRefusedGuestId(null);
    if (await seatGuest.execute({ guest, table, seatNo })) closeSheet();
    else setRefusedGuestId(guest.id);
  }

  function pickAnotherSeat(): void {
    navigation.dispatch(
      StackActions.replace('PickSeat', { guestId: refusedGuestId, tableId: table.id }),
    );
  }

  /** A search can find a player by mistake, so taking one from their seat needs a second look. */
  async function selectFoundGuest(guest: Seating['guest']): Promise<void> {
    const currentSeat = useFloorStore.getState().guests.get(guest.id)?.seat;
    const isConfirmed =
      !currentSeat ||
      (await confirm({
        title: `Move ${guest.firstName}?`,
        message: `${guest.firstName} is at ${formatSeat(currentSeat)}, which becomes open.`,
        confirmLabel: `Move to ${formatSeat({ tableLabel: table.label, seatNo })}`,
      }));
    if (isConfirmed) await selectGuest(guest);
  }

  const anotherSeatButton = <Button label="Pick another seat" onPress={pickAnotherSeat} />;

  if (isRegistering) {
    return (
      <RegisterGuestSheet
        subtitle={`${title} · ${formatGame(table)}`}
        initialQuery={query}
        submitLabel="Register and seat"
        isSubmitting={seatGuest.buttonProps.isLoading}
        errorMessage={seatGuest.errorMessage}
        onCreated={(id, fullName) => selectFoundGuest({ id, firstName: getGivenName(fullName) })}
        onBack={() => setIsRegistering(false)}
      >
        {needsAnotherSeat && anotherSeatButton}
      </RegisterGuestSheet>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={`${formatGame(table)} · tap a guest to seat them`}
      isTall
      header={
        <>
          <SearchField label="Name or member number" value={query} onChange={setQuery} />
          <Notice message={seatGuest.errorMessage} />
        </>
      }
      footer={
        needsAnotherSeat ? (
          anotherSeatButton
        ) : (
          <Button
            label="Register a new guest"
            icon="person-add-outline"
            variant="secondary"
            isDisabled={seatGuest.isDisabled}
            onPress={() => setIsRegistering(true)}
          />
        )
      }
    >
      {query.trim() === '' ? (
        <SeatCandidates table={table} onSelect={selectGuest} {...rowProps} />
      ) : (
        <GuestSearchResults query={query} onSelect={selectFoundGuest} {...rowProps} />
      )}
    </Sheet>
  );
}

export function SeatGuestSheet({ route }: RouteProps<'SeatGuest'>): ReactNode {
  const table = useRunningTableSubject(route.params.tableId);
  return table && <GuestPicker table={table} seatNo={route.params.seatNo} />;
}
