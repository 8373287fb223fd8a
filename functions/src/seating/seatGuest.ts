import { hasNewCheckIn } from '@floorcall/domain/attendance/rules';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import {
  checkGuestUnseated,
  checkSeatOffered,
  getRequiredSeat,
} from '@floorcall/domain/seating/rules';
import { findGuestEntry, getEntriesEndedBySeating } from '@floorcall/domain/waitlist/rules';

import { admitGuest } from '../attendance/attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';
import { markEntriesSeated } from '../waitlist/entryWrites';

import { createMoveActivity, createSeatActivity } from './seatActivity';
import { allocateSeat, releaseSeat } from './seatWrites';
import { loadSkipDetails } from './skippedEntries';

export const seatGuest: VenueCommand<'seatGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId, tableId }) => [
    refs.guests.doc(guestId),
    refs.tables.doc(tableId),
  ],
  async execute(context, { guestId, tableId, seatNo, retainedEntryIds = [] }) {
    const guest = await loadGuest(context, guestId);
    const table = await loadTable(context, tableId);
    const isListedForGame = findGuestEntry(guest, table) !== undefined;
    if (!isListedForGame || guest.seat?.tableId === tableId)
      throwIfRefused(checkGuestUnseated(guest));
    throwIfRefused(checkSeatOffered(table, seatNo, null));

    const endedEntries = getEntriesEndedBySeating(guest, table, retainedEntryIds);
    let seatedGuest = admitGuest(context, guest);
    seatedGuest = releaseSeat(context, seatedGuest);
    seatedGuest = allocateSeat(context, seatedGuest, table, seatNo);
    seatedGuest = markEntriesSeated(context, seatedGuest, endedEntries, table);
    saveGuest(context, seatedGuest);

    const seat = getRequiredSeat(seatedGuest);
    const hasCheckedIn = hasNewCheckIn(seatedGuest, guest);
    const skipDetails = await loadSkipDetails(context, guest, table);
    return {
      activity: guest.seat
        ? createMoveActivity(guestId, guest.seat, seat, skipDetails)
        : createSeatActivity('guestSeated', guestId, seat, { hasCheckedIn, ...skipDetails }),
    };
  },
};
