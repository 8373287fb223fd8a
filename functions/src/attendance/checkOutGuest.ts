import type { Guest } from '@floorcall/domain/guests/types';

import type { Activity } from '../activity/activityWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { dismissGuest } from './attendanceWrites';

/** Takes the guest as they were before the check-out. */
export function getCheckOutActivity({ id, seat }: Guest): Activity {
  return {
    action: 'guestCheckedOut',
    targetId: id,
    guestIds: [id],
    tableIds: seat ? [seat.tableId] : [],
    details: seat ? { tableLabel: seat.tableLabel, seatNo: seat.seatNo } : {},
  };
}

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
