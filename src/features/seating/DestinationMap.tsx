import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat } from '@floorcall/domain/seating/rules';
import type { GuestSeat, Seat } from '@floorcall/domain/seating/types';
import type { Table } from '@floorcall/domain/tables/types';
import { type ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import type { SeatMarkerProps } from '../../components/table/SeatMarker';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { TableSeatMap } from '../tables/TableSeatMap';

import { useSeatGuest } from './useSeatGuest';

export function DestinationMap({ guest, table }: { guest: Guest; table: Table }): ReactNode {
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
