import { getVisitGuestIds } from '@floorcall/domain/insights/visits';

import { getJuneTime, readStoredDays } from '../../support/insights';

import { createVisits } from './storedVisits';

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
