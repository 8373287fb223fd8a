import { getVisitGuestIds } from '@floorcall/domain/insights/visits';
import { FieldValue } from 'firebase-admin/firestore';

import { readDocument } from '../../support/documents';
import { createJuneRoom, getJuneTime, parseCsv, readStoredDays } from '../../support/insights';

/** Ana visits on the 6th and the 8th from 20:00 to 22:00. It is noon on the 9th, and those days are stored. */
async function createVisits() {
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

describe('correctAttendance', () => {
  it('saves the times with the reason and the manager', async () => {
    const room = await createVisits();

    await room.correctVisit(room.firstId, '06', '19:00', '23:00');

    expect(await room.readRecord(room.firstId)).toMatchObject({
      checkInAt: getJuneTime('06', '19:00'),
      checkOutAt: getJuneTime('06', '23:00'),
      amendment: { reason: 'Entered late', amendedBy: room.owner.userId },
    });
  });

  it('is logged with its reason', async () => {
    const room = await createVisits();

    await room.correctVisit(room.firstId, '06', '19:00', '23:00');

    expect(await room.readActivity('attendanceCorrected')).toMatchObject([
      { guestIds: [room.guestId], details: { reason: 'Entered late' } },
    ]);
  });

  it('recomputes both days when a check-in moves to another', async () => {
    const room = await createVisits();

    await room.correctVisit(room.secondId, '07', '20:00', '22:00');

    expect((await readStoredDays(room)).map(getVisitGuestIds)).toEqual([
      [],
      [room.guestId],
      [room.guestId],
      [],
    ]);
  });

  it('makes a visit the first when it moves before the others', async () => {
    const room = await createVisits();

    await room.correctVisit(room.secondId, '05', '20:00', '22:00');

    expect(await room.readDayField('newGuestCount')).toEqual([1, 0, 0, 0]);
  });

  it('updates the guest’s last visit', async () => {
    const room = await createVisits();

    await room.correctVisit(room.secondId, '05', '20:00', '22:00');

    expect(await room.readGuest(room.guestId)).toMatchObject({
      visitCount: 2,
      lastVisitAt: getJuneTime('06', '20:00'),
    });
  });

  it('keeps an open check-in open at its new time', async () => {
    const room = await createVisits();
    const openId = await room.recordVisit(room.guestId, '09', '13:00');

    await room.correctVisit(openId, '09', '12:15', null);

    expect((await room.readGuest(room.guestId)).openAttendance).toEqual({
      id: openId,
      checkInAt: getJuneTime('09', '12:15'),
    });
  });

  it('takes the guest off the floor when it closes their check-in', async () => {
    const room = await createVisits();
    const openId = await room.recordVisit(room.guestId, '09', '13:00');

    await room.correctVisit(openId, '09', '12:15', '12:45');

    expect(await room.readGuest(room.guestId)).toMatchObject({
      openAttendance: null,
      isOnFloor: false,
    });
  });

  it('outlasts a cutoff that the job had not applied yet', async () => {
    const room = await createVisits();
    const openId = await room.recordVisit(room.guestId, '09', '20:00');
    room.setClock('10', '09:00');

    await room.correctVisit(openId, '09', '20:00', '23:00');
    await room.backend.runJobs();

    expect((await room.readRecord(openId)).checkOutAt).toBe(getJuneTime('09', '23:00'));
  });

  it.each([
    { times: ['06', '22:00', '20:00'], code: 'checkOutBeforeCheckIn' },
    { times: ['09', '11:00', '13:00'], code: 'visitInFuture' },
    { times: ['06', '20:00', null], code: 'checkOutRequired' },
    { times: ['08', '21:00', '23:00'], code: 'visitsOverlap' },
    { times: ['04', '20:00', '22:00'], code: 'visitBeforeVenue' },
  ])('refuses $times with $code', async ({ times, code }) => {
    const room = await createVisits();

    await expect(room.correctVisit(room.firstId, ...times)).rejects.toMatchObject({ code });
  });

  it('refuses a voided record', async () => {
    const room = await createVisits();
    await room.voidVisit(room.firstId);

    await expect(room.correctVisit(room.firstId, '06', '19:00', '23:00')).rejects.toMatchObject({
      code: 'attendanceVoided',
    });
  });
});

describe('voidAttendance', () => {
  it('takes the check-in out of its stored day', async () => {
    const room = await createVisits();

    await room.voidVisit(room.secondId);

    expect(await room.readDayField('checkInCount')).toEqual([0, 1, 0, 0]);
  });

  it('takes the guest out of a day that is stored with visitCountsByGuestId', async () => {
    const room = await createVisits();
    await room.refs.dailyStats.doc('2026-06-08').update({
      visitGuestIds: FieldValue.delete(),
      visitCountsByGuestId: { [room.guestId]: 1 },
    });

    await room.voidVisit(room.secondId);

    expect((await room.getInsights('08')).totals.guestCount).toBe(0);
  });

  it('makes the next visit the first', async () => {
    const room = await createVisits();

    await room.voidVisit(room.firstId);

    expect(await room.readDayField('newGuestCount')).toEqual([0, 0, 0, 1]);
  });

  it('takes the visit off the guest', async () => {
    const room = await createVisits();

    await room.voidVisit(room.secondId);

    expect(await room.readGuest(room.guestId)).toMatchObject({
      visitCount: 1,
      lastVisitAt: getJuneTime('06', '20:00'),
    });
  });

  it('ends an open check-in', async () => {
    const room = await createVisits();
    const openId = await room.recordVisit(room.guestId, '09', '13:00');

    await room.voidVisit(openId);

    expect(await room.readGuest(room.guestId)).toMatchObject({
      openAttendance: null,
      isOnFloor: false,
    });
  });

  it('refuses the open check-in of a seated guest', async () => {
    const room = await createVisits();
    const guestId = await room.seatNewGuest(await room.openTable(), 1);
    const { openAttendance } = await room.readGuest(guestId);

    await expect(room.voidVisit(openAttendance.id)).rejects.toMatchObject({ code: 'checkInInUse' });
  });

  it('is logged once when it is repeated', async () => {
    const room = await createVisits();
    await room.voidVisit(room.firstId);

    await room.voidVisit(room.firstId);

    expect(await room.readActivity('attendanceVoided')).toHaveLength(1);
  });

  it('refuses a blank reason', async () => {
    const { owner, venueId, firstId } = await createVisits();

    await expect(
      owner.executeCommand('voidAttendance', { venueId, attendanceId: firstId, reason: '  ' }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('refuses a supervisor', async () => {
    const { addStaff, venueId, firstId } = await createVisits();
    const supervisor = await addStaff('supervisor');

    await expect(
      supervisor.executeCommand('voidAttendance', {
        venueId,
        attendanceId: firstId,
        reason: 'Wrong guest',
      }),
    ).rejects.toMatchObject({ code: 'noAccess' });
  });

  it('counts nowhere when it races with the job that stores its day', async () => {
    const room = await createVisits();
    const attendanceId = await room.recordVisit(room.guestId, '09', '20:00', '22:00');
    room.setClock('10', '06:05');

    await Promise.all([room.voidVisit(attendanceId), room.backend.runJobs()]);

    expect((await room.getInsights('09')).totals.checkInCount).toBe(0);
  });
});

describe('the attendance register', () => {
  it('lists a day’s records with their names', async () => {
    const { owner, venueId, firstId, voidVisit } = await createVisits();
    await voidVisit(firstId);

    const { records } = await owner.executeQuery('getAttendanceRegister', {
      venueId,
      businessDate: '2026-06-06',
    });

    expect(records).toMatchObject([
      {
        guestName: 'Ana Ruiz',
        memberNo: '0042',
        recordedByName: 'Alex Moreau',
        amendedByName: 'Alex Moreau',
        isVoided: true,
      },
    ]);
  });

  it('flags an overdue check-in before the cutoff job has run', async () => {
    const room = await createVisits();
    await room.recordVisit(room.guestId, '09', '20:00');
    room.setClock('10', '07:00');

    const { records } = await room.owner.executeQuery('getAttendanceRegister', {
      venueId: room.venueId,
      businessDate: '2026-06-09',
    });

    expect(records).toMatchObject([{ isFlagged: true, checkOutAt: getJuneTime('10', '06:00') }]);
  });

  it('exports a range on the venue’s clock', async () => {
    const { owner, venueId } = await createVisits();

    const file = await owner.executeQuery('exportReport', {
      venueId,
      report: 'attendance',
      startDate: '2026-06-07',
      endDate: '2026-06-08',
    });

    expect(file.name).toBe('north-room-attendance-2026-06-07-to-2026-06-08.csv');
    expect(parseCsv(file.content)).toMatchObject([
      {
        Guest: 'Ana Ruiz',
        'Member number': '="0042"',
        'Check-in': '2026-06-08 20:00:00',
        Status: 'Checked out',
      },
    ]);
  });
});
