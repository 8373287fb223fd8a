import type { VenueCommand } from '../pipeline/definitions';

import { loadGuest } from './guestReads';
import { saveGuest } from './guestWrites';

export const liftGuestRestriction: VenueCommand<'liftGuestRestriction'> = {
  permission: 'manageVenue',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    if (!guest.restriction) return { activity: null };

    saveGuest(context, { ...guest, restriction: null });
    return {
      activity: {
        action: 'guestRestrictionLifted',
        targetId: guestId,
        guestIds: [guestId],
        details: { restrictionType: guest.restriction.type },
      },
    };
  },
};
