import { throwIfRefused } from '@floorcall/domain/errors/DomainError';

import { checkIdentityEditable } from '../guests/checkIdentityEditable';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { unlinkSeatRequests } from './seatRequestWrites';

/** Corrects a link to the wrong guest. The guest keeps their waitlist entries. */
export const unlinkPlayer: VenueCommand<'unlinkPlayer'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    if (!guest.playerAppUserId) return { activity: null };
    throwIfRefused(checkIdentityEditable(context, guest));

    await unlinkSeatRequests(context, guest);
    saveGuest(context, { ...guest, playerAppUserId: null });
    return { activity: { action: 'playerUnlinked', targetId: guestId, guestIds: [guestId] } };
  },
};
