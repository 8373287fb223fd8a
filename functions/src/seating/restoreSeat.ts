import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import {
  checkGuestUnseated,
  checkSeatOffered,
  getRequiredSeat,
} from '@floorcall/domain/seating/rules';

import { admitAndLogGuest } from '../attendance/attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createSeatActivity } from './seatActivity';
import { allocateSeat } from './seatWrites';

/** Undoes `unseatGuest`. Unlike `seatGuest`, it keeps the guest's entries and their `seatedAt`. */
export const restoreSeat: VenueCommand<'restoreSeat'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    throwIfRefused(checkGuestUnseated(guest));
    if (!guest.previousSeat)
      throw new DomainError('seatNotRestorable', `guestId ${guestId} has no previousSeat`);
    const { tableId, seatNo, seatedAt } = guest.previousSeat;
    const table = await loadTable(context, tableId);
    throwIfRefused(checkSeatOffered(table, seatNo, tableId));

    const admittedGuest = admitAndLogGuest(context, guest);
    const seatedGuest = allocateSeat(context, admittedGuest, table, seatNo, seatedAt);
    saveGuest(context, seatedGuest);
    return { activity: createSeatActivity('seatRestored', guestId, getRequiredSeat(seatedGuest)) };
  },
};
