import type { Guest } from '@floorcall/domain/guests/types';

import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

/** A request's `entryId` leads from the player's account to the guest's id, and so to their history. */
export async function unlinkSeatRequests(
  { reader, refs, writes }: VenueWriteContext,
  { playerAppUserId }: Guest,
): Promise<void> {
  if (!playerAppUserId) return;
  const requests = await reader.query(
    refs.seatRequests
      .where('playerAppUserId', '==', playerAppUserId)
      .where('status', '==', 'accepted'),
  );
  for (const { id } of requests) writes.update(refs.seatRequests.doc(id), { entryId: null });
}

/** Corrects a link to the wrong guest. The guest keeps their waitlist entries. */
export const unlinkPlayer: VenueCommand<'unlinkPlayer'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    if (!guest.playerAppUserId) return { activity: null };

    await unlinkSeatRequests(context, guest);
    saveGuest(context, { ...guest, playerAppUserId: null });
    return { activity: { action: 'playerUnlinked', targetId: guestId, guestIds: [guestId] } };
  },
};
