import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkGuestErasure } from '@floorcall/domain/privacy/rules';

import { dismissAndLogGuest } from '../attendance/attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { getReservationRef } from '../guests/memberNumbers';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { unlinkSeatRequests } from '../seatRequests/seatRequestWrites';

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
