import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { Guest } from '@floorcall/domain/guests/types';
import { checkSeatOffered, getRequiredSeat } from '@floorcall/domain/seating/rules';

import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createMoveActivity } from './seatActivity';
import { reallocateSeats, type SeatMove } from './seatWrites';

async function loadMove(context: VenueContext, guest: Guest, otherGuest: Guest): Promise<SeatMove> {
  const { tableId, seatNo } = getRequiredSeat(otherGuest);
  const table = await loadTable(context, tableId);
  throwIfRefused(checkSeatOffered(table, seatNo, getRequiredSeat(guest).tableId));
  return { guest, table, seatNo };
}

export const swapGuests: VenueCommand<'swapGuests'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId, otherGuestId }) => [
    refs.guests.doc(guestId),
    refs.guests.doc(otherGuestId),
  ],
  async execute(context, { guestId, otherGuestId }) {
    if (guestId === otherGuestId)
      throw new DomainError('swapWithSelf', `otherGuestId equals guestId ${guestId}`);
    const guest = await loadGuest(context, guestId);
    const otherGuest = await loadGuest(context, otherGuestId);
    const moves = [
      await loadMove(context, guest, otherGuest),
      await loadMove(context, otherGuest, guest),
    ];

    for (const movedGuest of reallocateSeats(context, moves)) saveGuest(context, movedGuest);
    return {
      activity: {
        ...createMoveActivity(guestId, getRequiredSeat(guest), getRequiredSeat(otherGuest)),
        action: 'guestsSwapped',
        guestIds: [guestId, otherGuestId],
      },
    };
  },
};
