import { getListEntries } from '@floorcall/domain/waitlist/rules';

import { readDocuments } from '../../support/documents';
import { createTableRoom } from '../../support/tableRoom';
import { addWaitingGuest, HOLDEM, OMAHA } from '../../support/waitingGuests';
import { fillList } from '../../support/waitlistBackend';

/** Three players at T1, and a draw that moves the first to T2 seat 5 and lists the third, then the second. */
async function createRoomWithDraw() {
  const room = await createTableRoom();
  const { tableId, otherTableId } = room;
  const firstId = await room.seatNewGuest(tableId, 1);
  const secondId = await room.seatNewGuest(tableId, 2);
  const thirdId = await room.seatNewGuest(tableId, 3);
  const draw = {
    tableId,
    assignments: [{ guestId: firstId, tableId: otherTableId, seatNo: 5 }],
    waitlistedGuestIds: [thirdId, secondId],
  };
  async function readListedGuestIds() {
    return getListEntries(await readDocuments(room.refs.waitlist), HOLDEM).map(
      (entry) => entry.guestId,
    );
  }
  return { ...room, firstId, secondId, thirdId, draw, readListedGuestIds };
}

describe('redistributeGuests', () => {
  it('moves a drawn player to their seat', async () => {
    const room = await createRoomWithDraw();

    await room.execute('redistributeGuests', room.draw);

    expect((await room.readSeat(room.otherTableId, 5))?.guestId).toBe(room.firstId);
  });

  it('closes the table', async () => {
    const room = await createRoomWithDraw();

    await room.execute('redistributeGuests', room.draw);

    expect((await room.readTable(room.tableId))?.status).toBe('closed');
    expect(await room.readSummary()).toMatchObject({
      openTableCount: 1,
      seatedCount: 1,
      waitingCount: 2,
    });
  });

  it('puts the players left over at the head of the list, in draw order', async () => {
    const room = await createRoomWithDraw();
    const { guestId: waitingId } = await addWaitingGuest(room);

    await room.execute('redistributeGuests', room.draw);

    expect(await room.readListedGuestIds()).toEqual([room.thirdId, room.secondId, waitingId]);
  });

  it('lists the players left over even when the list is full', async () => {
    const room = await createRoomWithDraw();
    await fillList(room.backend, room.venueId, 300);

    await room.execute('redistributeGuests', room.draw);

    const guestIds = await room.readListedGuestIds();
    expect(guestIds.slice(0, 2)).toEqual([room.thirdId, room.secondId]);
    expect(guestIds).toHaveLength(302);
  });

  it('moves the entry of a player who is already on the list, instead of adding another', async () => {
    const room = await createRoomWithDraw();
    const { guestId: waitingId } = await addWaitingGuest(room);
    await room.execute('addWaitlistEntries', { guestId: room.secondId, waitlistKeys: [HOLDEM] });

    await room.execute('redistributeGuests', room.draw);

    expect(await room.readListedGuestIds()).toEqual([room.thirdId, room.secondId, waitingId]);
  });

  it('ends only a moved player’s entry for the destination’s game', async () => {
    const room = await createRoomWithDraw();
    await room.execute('addWaitlistEntries', {
      guestId: room.firstId,
      waitlistKeys: [HOLDEM, OMAHA],
    });

    await room.execute('redistributeGuests', room.draw);

    expect((await room.readGuest(room.firstId))?.activeEntries).toMatchObject([OMAHA]);
  });

  it('applies nothing when a drawn seat was just taken', async () => {
    const room = await createRoomWithDraw();
    await room.seatNewGuest(room.otherTableId, 5);

    await expect(room.execute('redistributeGuests', room.draw)).rejects.toMatchObject({
      code: 'seatOccupied',
    });

    expect((await room.readSeat(room.tableId, 1))?.guestId).toBe(room.firstId);
    expect(await room.readSummary()).toMatchObject({
      openTableCount: 2,
      seatedCount: 4,
      waitingCount: 0,
    });
  });

  it('rejects a draw from before another player sat down', async () => {
    const room = await createRoomWithDraw();
    await room.seatNewGuest(room.tableId, 4);

    await expect(room.execute('redistributeGuests', room.draw)).rejects.toMatchObject({
      code: 'drawOutdated',
    });
  });

  it('rejects a seat in another game', async () => {
    const room = await createRoomWithDraw();
    await room.execute('updateTable', { tableId: room.otherTableId, game: 'omaha' });

    await expect(room.execute('redistributeGuests', room.draw)).rejects.toMatchObject({
      code: 'tableGameMismatch',
    });
  });

  it('logs every player of the table', async () => {
    const room = await createRoomWithDraw();

    await room.execute('redistributeGuests', room.draw);

    expect(await room.readActivity('guestsRedistributed')).toMatchObject([
      { guestIds: [room.firstId, room.thirdId, room.secondId], details: { itemCount: 3 } },
    ]);
  });
});
