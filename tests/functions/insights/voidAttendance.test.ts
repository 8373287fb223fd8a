import { FieldValue } from 'firebase-admin/firestore';

import { getJuneTime } from '../../support/insights';

import { createVisits } from './storedVisits';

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
