import { findInvariantViolations } from '../../support/invariants';
import { createTestRoom } from '../../support/testBackend';
import { readEntry, readListNames } from '../../support/waitlistBackend';
import {
  HOLDEM,
  listGuest,
  listNewGuest,
  listNewGuests,
  OMAHA,
  runEntryCommand,
} from '../../support/waitlistCommands';

function startGame(room, entries, fields = {}) {
  const entryIds = entries.map((entry) => entry.entryId);
  return room.owner.executeCommand('startGame', {
    venueId: room.venueId,
    ...HOLDEM,
    label: 'T9',
    maxSeats: 9,
    entryIds,
    ...fields,
  });
}

describe('startGame', () => {
  it('opens a table and seats the confirmed names from seat 1', async () => {
    const room = await createTestRoom();
    const [ana, , cleo] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);

    const { tableId } = await startGame(room, [ana, cleo]);

    expect(await room.readTable(tableId)).toMatchObject({ ...HOLDEM, label: 'T9', status: 'open' });
    expect([await room.readSeat(tableId, 1), await room.readSeat(tableId, 2)]).toMatchObject([
      { firstName: 'Ana' },
      { firstName: 'Cleo' },
    ]);
  });

  it('leaves the other names on the list', async () => {
    const room = await createTestRoom();
    const [ana, , cleo] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);

    await startGame(room, [ana, cleo]);

    expect(await readListNames(room)).toEqual(['Ben']);
  });

  it('logs the check-in of a call-in whom it seats', async () => {
    const room = await createTestRoom();
    const ana = await listNewGuest(room, 'Ana');
    const ben = await listNewGuest(room, 'Ben', { isCallIn: true });

    await startGame(room, [ana, ben]);

    expect(await room.readActivity('guestCheckedIn')).toMatchObject([{ guestIds: [ben.guestId] }]);
  });

  it('moves a guest who plays at another table', async () => {
    const room = await createTestRoom();
    const omahaTableId = await room.openTable(OMAHA);
    const ana = await listGuest(room, await room.seatNewGuest(omahaTableId, 3));

    const { tableId } = await startGame(room, [ana]);

    expect((await room.readGuest(ana.guestId)).seat).toMatchObject({ tableId, seatNo: 1 });
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it('keeps only the entries for other games that are named as retained', async () => {
    const room = await createTestRoom();
    const [ana, ben] = await listNewGuests(room, ['Ana', 'Ben'], { waitlistKeys: [HOLDEM, OMAHA] });

    await startGame(room, [ana, ben], { retainedEntryIds: [ana.entryIds[1]] });

    expect((await readEntry(room, { entryId: ana.entryIds[1] })).status).toBe('waiting');
    expect((await readEntry(room, { entryId: ben.entryIds[1] })).status).toBe('seated');
  });

  it('opens nothing when one of the names has left the list', async () => {
    const room = await createTestRoom();
    const [ana, ben] = await listNewGuests(room, ['Ana', 'Ben']);
    await runEntryCommand(room, 'removeWaitlistEntry', ben);

    await expect(startGame(room, [ana, ben])).rejects.toMatchObject({ code: 'entryNotActive' });

    expect(await room.readSummary()).toMatchObject({ tableCount: 0, seatedCount: 0 });
  });

  it('rejects a name from another list', async () => {
    const room = await createTestRoom();
    const ana = await listNewGuest(room, 'Ana', { waitlistKeys: [OMAHA] });

    await expect(startGame(room, [ana])).rejects.toMatchObject({ code: 'entryNotActive' });
  });

  it('rejects more players than seats', async () => {
    const room = await createTestRoom();
    const entries = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);

    await expect(startGame(room, entries, { maxSeats: 2 })).rejects.toMatchObject({
      code: 'tooManyPlayers',
    });
  });

  it('opens one table when two devices start the same game', async () => {
    const room = await createTestRoom();
    const entries = await listNewGuests(room, ['Ana', 'Ben']);

    await Promise.allSettled([
      startGame(room, entries),
      startGame(room, entries, { label: 'T10' }),
    ]);

    expect(await room.readSummary()).toMatchObject({ tableCount: 1, seatedCount: 2 });
  });
});
