import { getRequiredSeat } from '@floorcall/domain/seating/rules';

import { createSeatActivity } from './seatActivity';
import { releaseSeat } from './seatWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

export const unseatGuest: VenueCommand<'unseatGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    const seat = getRequiredSeat(guest);

    saveGuest(context, { ...releaseSeat(context, guest), previousSeat: seat });
    return { activity: createSeatActivity('guestUnseated', guestId, seat) };
  },
};
