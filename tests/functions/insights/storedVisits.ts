import { readDocument } from '../../support/documents';
import { createJuneRoom, getJuneTime, readStoredDays } from '../../support/insights';

/** Ana visits on the 6th and the 8th from 20:00 to 22:00. It is noon on the 9th, and those days are stored. */
export async function createVisits() {
  const room = await createJuneRoom();
  const { owner, venueId } = room;
  const guestId = await room.createGuest({ memberNo: '0042' });
  const firstId = await room.recordVisit(guestId, '06', '20:00', '22:00');
  const secondId = await room.recordVisit(guestId, '08', '20:00', '22:00');
  room.setClock('09', '12:00');
  await room.backend.runJobs();
  return {
    ...room,
    guestId,
    firstId,
    secondId,
    correctVisit: (
      attendanceId: string,
      day: string,
      checkInTime: string,
      checkOutTime: string | null,
    ) =>
      owner.executeCommand('correctAttendance', {
        venueId,
        attendanceId,
        checkInAt: getJuneTime(day, checkInTime),
        checkOutAt: checkOutTime === null ? null : getJuneTime(day, checkOutTime),
        reason: 'Entered late',
      }),
    voidVisit: (attendanceId: string) =>
      owner.executeCommand('voidAttendance', { venueId, attendanceId, reason: 'Wrong guest' }),
    readRecord: (attendanceId: string) => readDocument(room.refs.attendance.doc(attendanceId)),
    /** A field of the stored days, from the 5th to the 8th. */
    readDayField: async (field: string) => (await readStoredDays(room)).map((day) => day[field]),
  };
}
