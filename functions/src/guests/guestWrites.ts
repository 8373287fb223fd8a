import type { Guest } from '@floorcall/domain/guests/types';

import type { VenueWriteContext } from '../pipeline/context';

/** Writes the guest once, after the seat, attendance and waitlist functions have updated it. */
export function saveGuest({ refs, writes }: VenueWriteContext, guest: Guest): void {
  const isSeatedOrListed = guest.seat !== null || guest.activeEntries.length > 0;
  writes.set(refs.guests.doc(guest.id), {
    ...guest,
    isOnFloor: isSeatedOrListed || guest.openAttendance !== null,
    needsCutoffReview: guest.needsCutoffReview && isSeatedOrListed,
  });
}
