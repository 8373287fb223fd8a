import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkRestrictionEndDate } from '@floorcall/domain/guests/restrictions';

import { dismissAndLogGuest } from '../attendance/attendanceWrites';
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
    saveGuest(context, { ...dismissAndLogGuest(context, guest), restriction });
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
