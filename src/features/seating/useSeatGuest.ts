import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { isSameGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../components/toast';
import { useAction, type ActionOptions } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { useRetainedEntriesStore } from './retainedEntriesStore';

export interface Seating {
  guest: Pick<Guest, 'id' | 'firstName'>;
  table: Table;
  seatNo: number;
}

export interface SeatGuestAction {
  /** Resolves to true once the guest is in the seat. It never rejects. */
  execute: (seating: Seating) => Promise<boolean>;
  pendingInput: Seating | undefined;
  errorMessage: string | null;
  clearError: () => void;
  isDisabled: boolean;
  buttonProps: { isLoading: boolean; isDisabled: boolean };
}

/** Seats a guest, or moves one who is seated. It asks about entries for other games and shows the toast. */
export function useSeatGuest(options?: ActionOptions): SeatGuestAction {
  const navigation = useNavigation();
  const venue = useVenue();
  const seatGuest = useCommand('seatGuest', options);
  const moveGuest = useCommand('moveGuest', options);

  async function askRetainedEntryIds(guest: Guest, table: Table): Promise<string[] | null> {
    const entries = guest.activeEntries.filter((entry) => !isSameGame(entry, table));
    if (entries.length === 0) return [];
    return new Promise((resolve) => {
      useRetainedEntriesStore.setState({ question: { guest, entries, resolve } });
      navigation.navigate('RetainedEntries');
    });
  }

  async function sendCommand(
    { guest, table, seatNo }: Seating,
    floorGuest: Guest | undefined,
  ): Promise<object | null> {
    const input = { venueId: venue.id, guestId: guest.id, tableId: table.id, seatNo };
    if (floorGuest?.seat) return moveGuest.execute(input);
    const retainedEntryIds = floorGuest ? await askRetainedEntryIds(floorGuest, table) : [];
    return retainedEntryIds && seatGuest.execute({ ...input, retainedEntryIds });
  }

  function clearError(): void {
    seatGuest.clearError();
    moveGuest.clearError();
  }

  const action = useAction(async (seating: Seating) => {
    clearError();
    const { guest, table, seatNo } = seating;
    // A guest who is not in the floor store has no seat and no entries.
    const floorGuest = useFloorStore.getState().guests.get(guest.id);
    if (!(await sendCommand(seating, floorGuest))) return false;
    const seat = formatSeat({ tableLabel: table.label, seatNo });
    showToast({
      message: `${guest.firstName} ${floorGuest?.seat ? 'moved to' : 'seated at'} ${seat}`,
    });
    return true;
  });

  const { isDisabled } = seatGuest;
  return {
    execute: async (seating) => (await action.execute(seating)) === true,
    pendingInput: action.pendingInput,
    errorMessage: seatGuest.errorMessage ?? moveGuest.errorMessage,
    clearError,
    isDisabled,
    buttonProps: { isLoading: action.isPending, isDisabled },
  };
}
