import { findInvariantViolations } from '../../support/invariants';
import { createTableRoom } from '../../support/tableRoom';
import { OMAHA } from '../../support/waitingGuests';

/** Two players at T1, of whom the first also waits for Omaha. */
async function createRoomWithGame() {
  const room = await createTableRoom();
  const firstId = await room.seatNewGuest(room.tableId, 1);
  const secondId = await room.seatNewGuest(room.tableId, 2);
  await room.execute('addWaitlistEntries', { guestId: firstId, waitlistKeys: [OMAHA] });
  const input = { tableId: room.tableId, guestIds: [firstId, secondId] };
  return { ...room, firstId, secondId, input };
}

describe('endGame', () => {
  it('empties and closes the table', async () => {
    const room = await createRoomWithGame();

    await room.execute('endGame', room.input);

    expect(await room.readSummary()).toMatchObject({ openTableCount: 1, seatedCount: 0 });
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it('leaves the players checked in and on their lists', async () => {
    const room = await createRoomWithGame();

    await room.execute('endGame', room.input);

    expect(await room.readGuest(room.firstId)).toMatchObject({
      openAttendance: { checkInAt: room.backend.getTime() },
      activeEntries: [OMAHA],
    });
  });

  it('checks the players out with shouldCheckOut', async () => {
    const room = await createRoomWithGame();

    await room.execute('endGame', { ...room.input, shouldCheckOut: true });

    expect(await room.readGuest(room.firstId)).toMatchObject({ isOnFloor: false });
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it.each([
    ['guestUnseated', false],
    ['guestCheckedOut', true],
  ])('logs %s for each player', async (action, shouldCheckOut) => {
    const room = await createRoomWithGame();

    await room.execute('endGame', { ...room.input, shouldCheckOut });

    const targetIds = (await room.readActivity(action)).map((entry) => entry.targetId);
    expect(targetIds.sort()).toEqual([room.firstId, room.secondId].sort());
  });

  it('ignores a confirmed player who has moved to another table', async () => {
    const room = await createRoomWithGame();
    const { firstId: guestId, otherTableId: tableId } = room;
    await room.execute('moveGuest', { guestId, tableId, seatNo: 1 });

    await room.execute('endGame', { ...room.input, shouldCheckOut: true });

    expect(await room.readSeat(tableId, 1)).toMatchObject({ guestId });
  });

  it('changes nothing when a player sat down after the confirmation', async () => {
    const room = await createRoomWithGame();
    await room.seatNewGuest(room.tableId, 3);

    await expect(room.execute('endGame', room.input)).rejects.toMatchObject({
      code: 'tablePlayersChanged',
    });

    expect(await room.readSummary()).toMatchObject({ openTableCount: 2, seatedCount: 3 });
  });

  it('rejects a table that is already closed', async () => {
    const room = await createRoomWithGame();
    await room.execute('endGame', room.input);

    await expect(room.execute('endGame', room.input)).rejects.toMatchObject({
      code: 'tableClosed',
    });
  });
});
