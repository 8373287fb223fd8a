import { hasNewCheckIn } from '@floorcall/domain/attendance/rules';

import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { getCheckInActivity } from './attendanceActivity';
import { admitGuest } from './attendanceWrites';

export const checkInGuest: VenueCommand<'checkInGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    const admittedGuest = admitGuest(context, guest);
    if (!hasNewCheckIn(admittedGuest, guest)) return { activity: null };

    saveGuest(context, admittedGuest);
    return { activity: getCheckInActivity(guest) };
  },
};
