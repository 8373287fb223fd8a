import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkSeatOffered, getRequiredSeat } from '@floorcall/domain/seating/rules';

import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createMoveActivity } from './seatActivity';
import { reallocateSeat } from './seatWrites';
import { loadSkipDetails } from './skippedEntries';

export const moveGuest: VenueCommand<'moveGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId, tableId }) => [
    refs.guests.doc(guestId),
    refs.tables.doc(tableId),
  ],
  async execute(context, { guestId, tableId, seatNo }) {
    const guest = await loadGuest(context, guestId);
    const table = await loadTable(context, tableId);
    const fromSeat = getRequiredSeat(guest);
    if (fromSeat.tableId === tableId && fromSeat.seatNo === seatNo) return { activity: null };
    throwIfRefused(checkSeatOffered(table, seatNo, fromSeat.tableId));

    const skipDetails = await loadSkipDetails(context, guest, table);
    const movedGuest = reallocateSeat(context, { guest, table, seatNo });
    saveGuest(context, movedGuest);
    return {
      activity: createMoveActivity(guestId, fromSeat, getRequiredSeat(movedGuest), skipDetails),
    };
  },
};
