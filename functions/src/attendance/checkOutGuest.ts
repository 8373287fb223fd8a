import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { getCheckOutActivity } from './attendanceActivity';
import { dismissGuest } from './attendanceWrites';

export const checkOutGuest: VenueCommand<'checkOutGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    if (!guest.isOnFloor) return { activity: null };

    saveGuest(context, dismissGuest(context, guest));
    return { activity: getCheckOutActivity(guest) };
  },
};
