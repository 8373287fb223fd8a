import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkRestrictionEndDate } from '@floorcall/domain/guests/restrictions';

import { logActivity } from '../activity/activityWrites';
import { dismissGuest } from '../attendance/attendanceWrites';
import { getCheckOutActivity } from '../attendance/checkOutGuest';
import type { VenueCommand } from '../pipeline/definitions';

import { loadGuest } from './guestReads';
import { saveGuest } from './guestWrites';

/** Sets or replaces the guest's restriction, and checks them out. */
export const restrictGuest: VenueCommand<'restrictGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId, type, endDate = null }) {
    const { membership, now, venue } = context;
    const guest = await loadGuest(context, guestId);
    throwIfRefused(checkRestrictionEndDate(guest, endDate, membership.role, venue.timeZone, now));

    const restriction = { type, endDate, createdAt: now };
    saveGuest(context, { ...dismissGuest(context, guest), restriction });
    if (guest.isOnFloor) logActivity(context, getCheckOutActivity(guest));
    return {
      activity: {
        action: 'guestRestricted',
        targetId: guestId,
        guestIds: [guestId],
        details: { restrictionType: type },
      },
    };
  },
};
