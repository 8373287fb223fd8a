import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { dismissGuest } from './attendanceWrites';

/** Empties a room that has closed. It ignores a guest who has left or sat down since staff confirmed. */
export const checkOutGuests: VenueCommand<'checkOutGuests'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestIds }) => guestIds.map((guestId) => refs.guests.doc(guestId)),
  async execute(context, { venueId, guestIds }) {
    const { reader, refs } = context;
    const guests = await reader.getAll([...new Set(guestIds)].map((id) => refs.guests.doc(id)));
    const leavingGuests = guests.filter((guest) => guest.isOnFloor && !guest.seat);
    for (const guest of leavingGuests) saveGuest(context, dismissGuest(context, guest));

    const result = { checkedOutCount: leavingGuests.length };
    if (leavingGuests.length === 0) return { result, activity: null };
    return {
      result,
      activity: {
        action: 'guestCheckedOut',
        targetId: venueId,
        guestIds: leavingGuests.map((guest) => guest.id),
      },
    };
  },
};
