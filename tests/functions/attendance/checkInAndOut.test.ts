import { HOUR_MS } from '@floorcall/domain/time/types';

import { createGuestRoom } from '../../support/guestRoom';

describe('checkInGuest', () => {
  it('opens an attendance record in the name of the caller', async () => {
    const room = await createGuestRoom();

    await room.checkIn();

    expect(await room.readAttendance()).toMatchObject([
      {
        guestId: room.guestId,
        checkInAt: room.backend.getTime(),
        checkOutAt: null,
        recordedBy: room.owner.userId,
        isFirstVisit: true,
      },
    ]);
  });

  it('changes nothing while a check-in is open', async () => {
    const room = await createGuestRoom();
    await room.checkIn();

    await room.checkIn();

    expect(await room.readAttendance()).toHaveLength(1);
    expect(await room.readActivity('guestCheckedIn')).toHaveLength(1);
  });

  it('opens one record for two simultaneous check-ins', async () => {
    const room = await createGuestRoom();

    await Promise.all([room.checkIn(), room.checkIn()]);

    expect(await room.readAttendance()).toHaveLength(1);
  });

  it('makes the entry of a call-in ordinary', async () => {
    const room = await createGuestRoom();
    await room.listGuest({ isCallIn: true });

    await room.checkIn();

    expect(await room.readEntries()).toMatchObject([{ arrivalDeadlineAt: null }]);
  });

  it('rejects a guest under a minimum age that was raised later', async () => {
    const room = await createGuestRoom({ birthDate: '2007-06-01' });
    await room.setMinimumAge(21);

    await expect(room.checkIn()).rejects.toMatchObject({ code: 'guestUnderage' });
  });

  it('closes yesterday’s check-in at 06:00 if the job has not yet', async () => {
    const room = await createGuestRoom();
    await room.checkIn();
    room.backend.setTime('2027-01-11T06:00:30-05:00');

    await room.checkIn();

    expect(await room.readAttendance()).toMatchObject([
      { checkOutAt: Date.parse('2027-01-11T06:00:00-05:00'), isFlagged: true },
      { checkOutAt: null, isFirstVisit: false },
    ]);
  });
});

describe('checkOutGuest', () => {
  it('closes the attendance record', async () => {
    const room = await createGuestRoom();
    await room.checkIn();
    room.backend.advanceTime(HOUR_MS);

    await room.owner.executeCommand('checkOutGuest', room.guestInput);

    expect(await room.readAttendance()).toMatchObject([
      { checkOutAt: room.backend.getTime(), isFlagged: false },
    ]);
  });

  it('clears the seat and the waitlist entries', async () => {
    const room = await createGuestRoom();
    const tableId = await room.seatGuest();
    await room.listGuest();

    await room.owner.executeCommand('checkOutGuest', room.guestInput);

    expect(await room.readSeat(tableId, 1)).toBeUndefined();
    expect(await room.readEntries()).toMatchObject([{ removalReason: 'checkedOut' }]);
    expect(await room.readSummary()).toMatchObject({ seatedCount: 0, waitingCount: 0 });
  });

  it('changes nothing for a guest who is not in the room', async () => {
    const room = await createGuestRoom();

    await room.owner.executeCommand('checkOutGuest', room.guestInput);

    expect(await room.readActivity('guestCheckedOut')).toEqual([]);
  });
});
