import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkCorrection, checkVisitOverlap } from '@floorcall/domain/insights/amendments';

import type { VenueCommand } from '../pipeline/definitions';

import { loadVisits, saveAmendment } from './amendmentWrites';

export const correctAttendance: VenueCommand<'correctAttendance'> = {
  permission: 'manageVenue',
  getPrefetchRefs: (refs, { attendanceId }) => [refs.attendance.doc(attendanceId)],
  async execute(context, { attendanceId, checkInAt, checkOutAt, reason }) {
    const { timeZone } = context.venue;
    const { record, visits } = await loadVisits(context, attendanceId);
    const correctedRecord = { ...record, checkInAt, checkOutAt };
    throwIfRefused(checkCorrection(record, correctedRecord, timeZone, context.now));
    throwIfRefused(checkVisitOverlap(correctedRecord, visits, timeZone));

    await saveAmendment(context, visits, correctedRecord, reason);
    return {
      activity: {
        action: 'attendanceCorrected',
        targetId: attendanceId,
        guestIds: [record.guestId],
        details: { reason },
      },
    };
  },
};
