import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { admitGuest } from './attendanceWrites';

export const checkInGuest: VenueCommand<'checkInGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    const admittedGuest = admitGuest(context, guest);
    if (admittedGuest.openAttendance?.id === guest.openAttendance?.id) return { activity: null };

    saveGuest(context, admittedGuest);
    return { activity: { action: 'guestCheckedIn', targetId: guestId, guestIds: [guestId] } };
  },
};
