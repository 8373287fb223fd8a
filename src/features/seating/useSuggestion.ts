import { getFullName } from '@floorcall/domain/guests/rules';
import { formatSeat } from '@floorcall/domain/seating/rules';
import type { SeatingSuggestion } from '@floorcall/domain/seating/suggestions';
import { formatGame } from '@floorcall/domain/tables/games';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

import type { ButtonProps } from '../../components/Button';
import type { ActionOptions } from '../../hooks/useAction';
import { useFloorStore } from '../../stores/floorStore';
import { useTable } from '../tables/useTable';

import { useSeatGuest } from './useSeatGuest';

interface SuggestionDetails {
  guestName: string;
  /** `T4 seat 6` */
  seatText: string;
  gameText: string;
  /** Undefined for a table change and a must-move. */
  entry: WaitlistEntry | undefined;
  /** `Table change from T1`; null for a guest from the waitlist. */
  moveText: string | null;
  seatButtonProps: ButtonProps;
  errorMessage: string | null;
}

const MOVE_LABELS = { transferRequest: 'Table change', mustMove: 'Must-move' };

/** What a suggestion shows, and the button that accepts it. */
export function useSuggestion(
  suggestion: SeatingSuggestion,
  options?: ActionOptions,
): SuggestionDetails | null {
  const { guestId, tableId, seatNo, entryId, source } = suggestion;
  const guest = useFloorStore((floor) => floor.guests.get(guestId));
  const entry = useFloorStore((floor) => (entryId ? floor.entries.get(entryId) : undefined));
  const table = useTable(tableId);
  const seatGuest = useSeatGuest(options);
  if (!guest || !table) return null;

  const guestName = getFullName(guest);
  const seatText = formatSeat({ tableLabel: table.label, seatNo });
  const label = guest.seat ? 'Move' : 'Seat';
  return {
    guestName,
    seatText,
    gameText: formatGame(table),
    entry,
    moveText:
      source !== 'waitlist' && guest.seat
        ? `${MOVE_LABELS[source]} from ${guest.seat.tableLabel}`
        : null,
    errorMessage: seatGuest.errorMessage,
    seatButtonProps: {
      label,
      accessibilityLabel: `${label} ${guestName} ${guest.seat ? 'to' : 'at'} ${seatText}`,
      isCompact: true,
      onPress: () => seatGuest.execute({ guest, table, seatNo }),
      ...seatGuest.buttonProps,
    },
  };
}
