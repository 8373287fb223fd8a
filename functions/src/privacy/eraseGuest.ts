import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { Guest } from '@floorcall/domain/guests/types';
import { checkGuestErasure } from '@floorcall/domain/privacy/rules';

import { dismissAndLogGuest } from '../attendance/attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { getReservationRef } from '../guests/memberNumbers';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

/** A manager's reason for an amendment is free text, which may name the guest. */
async function clearAmendmentReasons(
  { reader, refs, writes }: VenueWriteContext,
  guestId: string,
): Promise<void> {
  const amendments = await reader.query(
    refs.activityLog
      .where('guestIds', 'array-contains', guestId)
      .where('action', 'in', ['attendanceCorrected', 'attendanceVoided']),
  );
  for (const { id, details } of amendments) {
    writes.update(refs.activityLog.doc(id), { details: { ...details, reason: '' } });
  }
  const attendanceIds = [...new Set(amendments.map((entry) => entry.targetId))];
  const records = await reader.getAll(attendanceIds.map((id) => refs.attendance.doc(id)));
  for (const { id, amendment } of records) {
    if (amendment)
      writes.update(refs.attendance.doc(id), { amendment: { ...amendment, reason: '' } });
  }
}

/** A request's `entryId` leads from the player's account to the guest's id, and so to their history. */
async function unlinkSeatRequests(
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

/** History keeps the guest's id, which then identifies nobody, so totals do not change. */
export const eraseGuest: VenueCommand<'eraseGuest'> = {
  permission: 'manageVenue',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const { now, refs, venue, writes } = context;
    const guest = await loadGuest(context, guestId);
    throwIfRefused(checkGuestErasure(guest, venue, now));

    dismissAndLogGuest(context, guest);
    await clearAmendmentReasons(context, guestId);
    await unlinkSeatRequests(context, guest);
    writes.delete(refs.guests.doc(guestId));
    writes.delete(refs.guestNotes.doc(guestId));
    writes.delete(getReservationRef(context, guest.memberNo));
    return { activity: { action: 'guestErased', targetId: guestId, guestIds: [guestId] } };
  },
};
