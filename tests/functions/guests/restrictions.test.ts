import type { CommandInput } from '@floorcall/domain/api';

import { createGuestRoom, type GuestRoom } from '../../support/guestRoom';

const IDENTITY = {
  firstName: 'Víctor',
  lastName: 'Marlowe',
  phone: '(415) 555-0190',
  birthDate: '1980-02-03',
};

function restrictGuest(room: GuestRoom, fields: Partial<CommandInput<'restrictGuest'>> = {}) {
  return room.owner.executeCommand('restrictGuest', {
    ...room.guestInput,
    type: 'barred',
    ...fields,
  });
}

async function createRestrictedRoom(endDate: string | null = null) {
  const room = await createGuestRoom(IDENTITY);
  await restrictGuest(room, { endDate });
  return { ...room, supervisor: await room.addStaff('supervisor') };
}

describe('restrictGuest', () => {
  it('checks the guest out and clears their seat and entries', async () => {
    const room = await createGuestRoom();
    const tableId = await room.seatGuest();
    await room.listGuest();

    await restrictGuest(room, { type: 'selfExcluded' });

    expect(await room.readSeat(tableId, 1)).toBeUndefined();
    expect(await room.readEntries()).toMatchObject([{ status: 'removed' }]);
    expect(await room.readAttendance()).toMatchObject([{ checkOutAt: room.backend.getTime() }]);
  });

  it('logs the restriction and the check-out', async () => {
    const room = await createGuestRoom();
    await room.checkIn();

    await restrictGuest(room);

    expect(await room.readActivity('guestRestricted')).toHaveLength(1);
    expect(await room.readActivity('guestCheckedOut')).toHaveLength(1);
  });

  it('rejects an end date in the past', async () => {
    const room = await createGuestRoom();

    await expect(restrictGuest(room, { endDate: '2027-01-09' })).rejects.toMatchObject({
      code: 'restrictionEndDateInPast',
    });
  });

  it.each(['2027-06-01', null])('rejects a supervisor who shortens an end of %s', async (end) => {
    const { supervisor, guestInput } = await createRestrictedRoom(end);

    await expect(
      supervisor.executeCommand('restrictGuest', {
        ...guestInput,
        type: 'barred',
        endDate: '2027-05-31',
      }),
    ).rejects.toMatchObject({ code: 'restrictionShortened' });
  });

  it('lets a supervisor extend a restriction', async () => {
    const room = await createRestrictedRoom('2027-06-01');

    await room.supervisor.executeCommand('restrictGuest', { ...room.guestInput, type: 'barred' });

    expect((await room.readGuest(room.guestId))?.restriction?.endDate).toBeNull();
  });

  it('lets an owner shorten a restriction', async () => {
    const room = await createRestrictedRoom();

    await restrictGuest(room, { endDate: '2027-02-01' });

    expect((await room.readGuest(room.guestId))?.restriction?.endDate).toBe('2027-02-01');
  });
});

describe('a restricted guest', () => {
  it.each([
    ['checked in', (room: GuestRoom) => room.checkIn()],
    ['seated', (room: GuestRoom) => room.seatGuest()],
    ['listed', (room: GuestRoom) => room.listGuest()],
    ['listed as a call-in', (room: GuestRoom) => room.listGuest({ isCallIn: true })],
  ])('cannot be %s', async (_title, admitGuest) => {
    const room = await createRestrictedRoom();

    await expect(admitGuest(room)).rejects.toMatchObject({ code: 'guestRestricted' });
  });

  it('is admitted after the end date', async () => {
    const room = await createRestrictedRoom('2027-01-11');
    room.backend.setTime('2027-01-12T00:00:00-05:00');

    await expect(room.checkIn()).resolves.toEqual({});
  });

  it('is admitted after a manager lifts the restriction', async () => {
    const room = await createRestrictedRoom();
    const manager = await room.addStaff('manager');

    await manager.executeCommand('liftGuestRestriction', room.guestInput);

    await expect(room.checkIn()).resolves.toEqual({});
  });

  it('keeps the restriction when a supervisor tries to lift it', async () => {
    const { supervisor, guestInput } = await createRestrictedRoom();

    await expect(
      supervisor.executeCommand('liftGuestRestriction', guestInput),
    ).rejects.toMatchObject({ code: 'noAccess' });
  });

  it('cannot be renamed by a supervisor', async () => {
    const { supervisor, guestInput } = await createRestrictedRoom();

    await expect(
      supervisor.executeCommand('updateGuest', { ...guestInput, lastName: 'Smith' }),
    ).rejects.toMatchObject({ code: 'restrictedGuestLocked' });
  });

  it('can be given a note by a supervisor', async () => {
    const { supervisor, guestInput } = await createRestrictedRoom();

    await expect(
      supervisor.executeCommand('updateGuest', { ...guestInput, privateNote: 'Came to the door' }),
    ).resolves.toEqual({});
  });
});

describe('a second record that matches a restricted guest', () => {
  const name = { firstName: 'victor', lastName: 'MARLOWE' };

  it.each([
    ['phone', { phone: '+1 415 555 0190' }],
    ['birth date', { birthDate: IDENTITY.birthDate }],
  ])('is refused to a supervisor when name and %s match', async (_title, fields) => {
    const { supervisor, venueId } = await createRestrictedRoom();

    await expect(
      supervisor.executeCommand('createGuest', { venueId, ...name, ...fields }),
    ).rejects.toMatchObject({ code: 'matchesRestrictedGuest' });
  });

  it('cannot be made by a supervisor’s edit', async () => {
    const { supervisor, venueId, createGuest } = await createRestrictedRoom();
    const guestId = await createGuest({ phone: IDENTITY.phone });

    await expect(
      supervisor.executeCommand('updateGuest', { venueId, guestId, ...name }),
    ).rejects.toMatchObject({ code: 'matchesRestrictedGuest' });
  });

  it('is allowed to a supervisor when only the name matches', async () => {
    const { supervisor, venueId } = await createRestrictedRoom();

    await expect(
      supervisor.executeCommand('createGuest', { venueId, ...name, birthDate: '1999-01-01' }),
    ).resolves.toBeDefined();
  });

  it('is allowed to a manager', async () => {
    const { addStaff, venueId } = await createRestrictedRoom();
    const manager = await addStaff('manager');

    await expect(
      manager.executeCommand('createGuest', { venueId, ...IDENTITY }),
    ).resolves.toBeDefined();
  });
});
