import { checkGuestAdmission } from '@floorcall/domain/guests/rules';

import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { admitGuest, dismissGuest } from './attendanceWrites';

/** Ignores a guest who is no longer under review, since a colleague may have answered first. */
export const resolveCutoffReview: VenueCommand<'resolveCutoffReview'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestIds }) => guestIds.map((guestId) => refs.guests.doc(guestId)),
  async execute(context, { guestIds, resolution }) {
    const { now, reader, refs, venue } = context;
    const isPresent = resolution === 'present';
    const guests = await reader.getAll([...new Set(guestIds)].map((id) => refs.guests.doc(id)));
    const flaggedGuests = guests.filter((guest) => guest.needsCutoffReview);
    const resolvedGuests = flaggedGuests.filter(
      (guest) => !isPresent || checkGuestAdmission(guest, venue, now) === null,
    );
    for (const guest of resolvedGuests) {
      saveGuest(context, isPresent ? admitGuest(context, guest) : dismissGuest(context, guest));
    }

    const resolvedCount = resolvedGuests.length;
    const result = { resolvedCount, refusedCount: flaggedGuests.length - resolvedCount };
    const [firstGuest] = resolvedGuests;
    if (!firstGuest) return { result, activity: null };
    return {
      result,
      activity: {
        action: isPresent ? 'cutoffReviewConfirmed' : 'cutoffReviewCleared',
        targetId: resolvedCount === 1 ? firstGuest.id : venue.id,
        guestIds: resolvedGuests.map((guest) => guest.id),
        tableIds: resolvedGuests.flatMap((guest) => guest.seat?.tableId ?? []),
        details: { itemCount: resolvedCount },
      },
    };
  },
};
