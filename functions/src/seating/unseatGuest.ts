import { getRequiredSeat } from '@floorcall/domain/seating/rules';

import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { createSeatActivity } from './seatActivity';
import { releaseSeat } from './seatWrites';

export const unseatGuest: VenueCommand<'unseatGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [
    refs.guests.doc(guestId),
    refs.transferRequests.doc(guestId),
  ],
  async execute(context, { guestId }) {
    const { reader, refs } = context;
    const guest = await loadGuest(context, guestId);
    const seat = getRequiredSeat(guest);
    const transferRequest = await reader.get(refs.transferRequests.doc(guestId));
    const tableSeat = await reader.get(refs.getSeatRef(seat));
    const previousSeat = {
      ...seat,
      ...(transferRequest && { transferRequest }),
      ...(tableSeat?.state === 'onBreak' && { breakStartedAt: tableSeat.since }),
    };
    saveGuest(context, { ...releaseSeat(context, guest), previousSeat });
    return { activity: createSeatActivity('guestUnseated', guestId, seat) };
  },
};
