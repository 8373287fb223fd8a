import type { VenueCommand } from '../pipeline/definitions';

import { loadVisits, saveAmendment } from './amendmentWrites';

export const voidAttendance: VenueCommand<'voidAttendance'> = {
  permission: 'manageVenue',
  getPrefetchRefs: (refs, { attendanceId }) => [refs.attendance.doc(attendanceId)],
  async execute(context, { attendanceId, reason }) {
    const { record, visits } = await loadVisits(context, attendanceId);
    if (record.isVoided) return { activity: null };

    const voidedRecord = {
      ...record,
      isVoided: true,
      checkOutAt: record.checkOutAt ?? context.now,
    };
    await saveAmendment(context, visits, voidedRecord, reason);
    return {
      activity: {
        action: 'attendanceVoided',
        targetId: attendanceId,
        guestIds: [record.guestId],
        details: { reason },
      },
    };
  },
};
