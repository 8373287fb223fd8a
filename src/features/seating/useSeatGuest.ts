import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { isSameGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { useNavigation } from '@react-navigation/native';

import { useRetainedEntriesStore } from './retainedEntriesStore';
import { showToast } from '../../components/toast';
import { useAction, type ActionOptions } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';

export interface Seating {
  guest: Guest;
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

  async function askRetainedEntryIds({ guest, table }: Seating): Promise<string[] | null> {
    const entries = guest.activeEntries.filter((entry) => !isSameGame(entry, table));
    if (entries.length === 0) return [];
    return new Promise((resolve) => {
      useRetainedEntriesStore.setState({ question: { guest, entries, resolve } });
      navigation.navigate('RetainedEntries');
    });
  }

  async function sendCommand(seating: Seating): Promise<object | null> {
    const { guest, table, seatNo } = seating;
    const input = { venueId: venue.id, guestId: guest.id, tableId: table.id, seatNo };
    if (guest.seat) return moveGuest.execute(input);
    const retainedEntryIds = await askRetainedEntryIds(seating);
    return retainedEntryIds && seatGuest.execute({ ...input, retainedEntryIds });
  }

  function clearError(): void {
    seatGuest.clearError();
    moveGuest.clearError();
  }

  const action = useAction(async (seating: Seating) => {
    clearError();
    if (!(await sendCommand(seating))) return false;
    const { guest, table, seatNo } = seating;
    const seat = formatSeat({ tableLabel: table.label, seatNo });
    showToast({ message: `${guest.firstName} ${guest.seat ? 'moved to' : 'seated at'} ${seat}` });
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
