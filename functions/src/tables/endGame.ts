import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { Guest } from '@floorcall/domain/guests/types';
import { getRequiredSeat } from '@floorcall/domain/seating/rules';
import { checkGameEnding } from '@floorcall/domain/tables/rules';

import { logActivity } from '../activity/activityWrites';
import { dismissAndLogGuest } from '../attendance/attendanceWrites';
import { loadGuests } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { createSeatActivity } from '../seating/seatActivity';
import { releaseSeat } from '../seating/seatWrites';

import { createTableActivity } from './tableActivity';
import { loadSeats, loadTable } from './tableReads';
import { stopTable } from './tableWrites';

function unseatAndLogGuest(context: VenueWriteContext, guest: Guest): Guest {
  logActivity(context, createSeatActivity('guestUnseated', guest.id, getRequiredSeat(guest)));
  return releaseSeat(context, guest);
}

/**
 * Unseats or checks out the table's players and closes it, all or nothing. `guestIds` are the
 * players that staff confirmed; one who has left the table since is ignored.
 */
export const endGame: VenueCommand<'endGame'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  async execute(context, { tableId, guestIds, shouldCheckOut }) {
    const table = await loadTable(context, tableId);
    const seatedGuestIds = (await loadSeats(context, table)).map((seat) => seat.guestId);
    throwIfRefused(checkGameEnding(table, seatedGuestIds, guestIds));

    const removeGuest = shouldCheckOut ? dismissAndLogGuest : unseatAndLogGuest;
    for (const guest of await loadGuests(context, seatedGuestIds)) {
      saveGuest(context, removeGuest(context, guest));
    }
    await stopTable(context, table);
    return { activity: createTableActivity('tableClosed', table) };
  },
};
