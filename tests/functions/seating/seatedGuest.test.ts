import { MINUTE_MS } from '@floorcall/domain/time/types';

import { createTableRoom } from '../../support/tableRoom';
import { OMAHA } from '../../support/waitingGuests';

async function createRoomWithPlayer() {
  const room = await createTableRoom();
  return {
    ...room,
    guestId: await room.seatNewGuest(room.tableId, 4),
    seatedAt: room.backend.getTime(),
  };
}

describe('unseatGuest and restoreSeat', () => {
  it('frees the seat and leaves the guest checked in', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();

    await room.execute('unseatGuest', { guestId });

    expect(await room.readSeat(tableId, 4)).toBeUndefined();
    expect((await room.readGuest(guestId))?.openAttendance).not.toBeNull();
  });

  it('restores the seat and the time at which the guest sat down', async () => {
    const { guestId, tableId, seatedAt, ...room } = await createRoomWithPlayer();
    room.backend.advanceTime(MINUTE_MS);
    await room.execute('unseatGuest', { guestId });

    await room.execute('restoreSeat', { guestId });

    expect((await room.readGuest(guestId))?.seat).toMatchObject({ tableId, seatNo: 4, seatedAt });
  });

  it('restores the transfer request with its turn', async () => {
    const { guestId, otherTableId, ...room } = await createRoomWithPlayer();
    await room.execute('createTransferRequest', { guestId, toTableId: otherTableId });
    const request = await room.readTransferRequest(guestId);
    room.backend.advanceTime(MINUTE_MS);
    await room.execute('unseatGuest', { guestId });

    await room.execute('restoreSeat', { guestId });

    expect(await room.readTransferRequest(guestId)).toEqual(request);
  });

  it('restores no transfer request for a table that has closed since', async () => {
    const { guestId, otherTableId, ...room } = await createRoomWithPlayer();
    await room.execute('createTransferRequest', { guestId, toTableId: otherTableId });
    await room.execute('unseatGuest', { guestId });
    await room.execute('closeTable', { tableId: otherTableId });

    await room.execute('restoreSeat', { guestId });

    expect(await room.readTransferRequest(guestId)).toBeUndefined();
  });

  it('logs the new check-in of a guest who is restored after the cutoff', async () => {
    const { guestId, ...room } = await createRoomWithPlayer();
    room.backend.setTime('2027-01-11T06:10:00-05:00');
    await room.execute('unseatGuest', { guestId });

    await room.execute('restoreSeat', { guestId });

    expect(await room.readActivity('guestCheckedIn')).toMatchObject([{ guestIds: [guestId] }]);
  });

  it('rejects restoring the seat of a guest who has checked out since', async () => {
    const { guestId, ...room } = await createRoomWithPlayer();
    await room.execute('unseatGuest', { guestId });
    await room.execute('checkOutGuest', { guestId });

    await expect(room.execute('restoreSeat', { guestId })).rejects.toMatchObject({
      code: 'seatNotRestorable',
    });
  });

  it('rejects restoring a seat that another guest has taken', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    await room.execute('unseatGuest', { guestId });
    await room.seatNewGuest(tableId, 4);

    await expect(room.execute('restoreSeat', { guestId })).rejects.toMatchObject({
      code: 'seatOccupied',
    });
  });

  it('restores a break with its timer', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    const since = room.backend.getTime();
    await room.execute('startGuestBreak', { guestId });
    room.backend.advanceTime(MINUTE_MS);
    await room.execute('unseatGuest', { guestId });

    await room.execute('restoreSeat', { guestId });

    expect(await room.readSeat(tableId, 4)).toMatchObject({ state: 'onBreak', since });
  });

  it('restores no break that had ended', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    await room.execute('startGuestBreak', { guestId });
    await room.execute('endGuestBreak', { guestId });
    await room.execute('unseatGuest', { guestId });

    await room.execute('restoreSeat', { guestId });

    expect(await room.readSeat(tableId, 4)).toMatchObject({ state: 'occupied' });
  });
});

describe('guest breaks', () => {
  it('keeps its timer when it is started again', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    room.backend.advanceTime(MINUTE_MS);
    const since = room.backend.getTime();
    await room.execute('startGuestBreak', { guestId });
    room.backend.advanceTime(MINUTE_MS);

    await room.execute('startGuestBreak', { guestId });

    expect(await room.readSeat(tableId, 4)).toMatchObject({ state: 'onBreak', since });
  });

  it('ends when the player returns', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    await room.execute('startGuestBreak', { guestId });

    await room.execute('endGuestBreak', { guestId });

    expect((await room.readSeat(tableId, 4))?.state).toBe('occupied');
  });

  it('never unseats a player, however long it lasts', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    await room.execute('startGuestBreak', { guestId });
    room.backend.advanceTime(180 * MINUTE_MS);

    await room.backend.runJobs();

    expect((await room.readSeat(tableId, 4))?.state).toBe('onBreak');
  });
});

describe('transfer requests', () => {
  it('keeps its turn when it is repeated', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    const createdAt = room.backend.getTime();
    await room.execute('createTransferRequest', { guestId });
    room.backend.advanceTime(MINUTE_MS);

    await room.execute('createTransferRequest', { guestId });

    expect(await room.readTransferRequest(guestId)).toMatchObject({
      fromTableId: tableId,
      toTableId: null,
      createdAt,
    });
  });

  it('rejects a table of another game', async () => {
    const { guestId, ...room } = await createRoomWithPlayer();
    const toTableId = await room.openTable(OMAHA);

    await expect(
      room.execute('createTransferRequest', { guestId, toTableId }),
    ).rejects.toMatchObject({ code: 'tableGameMismatch' });
  });

  it('rejects the player’s own table', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();

    await expect(
      room.execute('createTransferRequest', { guestId, toTableId: tableId }),
    ).rejects.toMatchObject({ code: 'transferToOwnTable' });
  });

  it.each(['cancelTransferRequest', 'unseatGuest'] as const)(
    'ends with %s',
    async (commandName) => {
      const { guestId, ...room } = await createRoomWithPlayer();
      await room.execute('createTransferRequest', { guestId });

      await room.execute(commandName, { guestId });

      expect(await room.readTransferRequest(guestId)).toBeUndefined();
    },
  );

  it('ends when the player joins another table', async () => {
    const { guestId, otherTableId, ...room } = await createRoomWithPlayer();
    await room.execute('createTransferRequest', { guestId });

    await room.execute('moveGuest', { guestId, tableId: otherTableId, seatNo: 1 });

    expect(await room.readTransferRequest(guestId)).toBeUndefined();
  });

  it('outlasts a move within the table', async () => {
    const { guestId, tableId, ...room } = await createRoomWithPlayer();
    await room.execute('createTransferRequest', { guestId });

    await room.execute('moveGuest', { guestId, tableId, seatNo: 1 });

    expect(await room.readTransferRequest(guestId)).toBeDefined();
  });
});
