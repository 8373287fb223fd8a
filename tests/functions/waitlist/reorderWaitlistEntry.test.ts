import { findInvariantViolations } from '../../support/invariants';
import { createTestRoom } from '../../support/testBackend';
import { fillList, readListNames } from '../../support/waitlistBackend';
import {
  listNewGuest,
  listNewGuests,
  OMAHA,
  runEntryCommand,
} from '../../support/waitlistCommands';

/** The clock is stopped, which leaves the narrowest gaps between positions. */
async function createRoomWithList() {
  const room = await createTestRoom({ time: '2027-03-02T01:00:00Z' });
  const [ana, ben, cleo, dev] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo', 'Dev']);
  return { room, ana, ben, cleo, dev };
}

function moveBehind(room, entry, previousEntry) {
  return runEntryCommand(room, 'reorderWaitlistEntry', entry, {
    previousEntryId: previousEntry?.entryId ?? null,
  });
}

describe('reorderWaitlistEntry', () => {
  it('moves an entry behind the named one', async () => {
    const { room, ana, dev } = await createRoomWithList();

    await moveBehind(room, dev, ana);

    expect(await readListNames(room)).toEqual(['Ana', 'Dev', 'Ben', 'Cleo']);
  });

  it('moves an entry to the head', async () => {
    const { room, cleo } = await createRoomWithList();

    await moveBehind(room, cleo, null);

    expect(await readListNames(room)).toEqual(['Cleo', 'Ana', 'Ben', 'Dev']);
  });

  it('keeps an entry that moved to the end ahead of the next guest', async () => {
    const { room, ana, dev } = await createRoomWithList();

    await moveBehind(room, ana, dev);
    await listNewGuest(room, 'Eli');

    expect(await readListNames(room)).toEqual(['Ben', 'Cleo', 'Dev', 'Ana', 'Eli']);
  });

  it('logs the direction of the move', async () => {
    const { room, ana, ben } = await createRoomWithList();

    await moveBehind(room, ana, ben);

    expect(await room.readActivity('entryReordered')).toMatchObject([
      { guestIds: [ana.guestId], details: { direction: 'down' } },
    ]);
  });

  it('logs nothing for an entry that is already there', async () => {
    const { room, ana, ben } = await createRoomWithList();

    await moveBehind(room, ben, ana);

    expect(await room.readActivity('entryReordered')).toEqual([]);
  });

  it('stays in order through more moves into one gap than it has positions', async () => {
    const { room, ana, ben, cleo } = await createRoomWithList();

    for (let roundIndex = 0; roundIndex < 18; roundIndex += 1) {
      await moveBehind(room, cleo, ana);
      expect(await readListNames(room)).toEqual(['Ana', 'Cleo', 'Ben', 'Dev']);
      await moveBehind(room, ben, ana);
      expect(await readListNames(room)).toEqual(['Ana', 'Ben', 'Cleo', 'Dev']);
    }
  });

  it('moves an entry between two that share a position', async () => {
    const { room, ana, ben, dev } = await createRoomWithList();
    for (const { entryId } of [ana, ben])
      await room.refs.waitlist.doc(entryId).update({ position: 1 });
    const [firstName, secondName] = await readListNames(room);

    await moveBehind(room, dev, firstName === 'Ana' ? ana : ben);

    expect(await readListNames(room)).toEqual([firstName, 'Dev', secondName, 'Cleo']);
  });

  it('keeps the position of a removed entry valid when the list is renumbered', async () => {
    const { room, ana, ben, cleo, dev } = await createRoomWithList();
    await listNewGuest(room, 'Eli');
    await runEntryCommand(room, 'removeWaitlistEntry', dev);
    for (let roundIndex = 0; roundIndex < 7; roundIndex += 1) {
      await moveBehind(room, cleo, ana);
      await moveBehind(room, ben, ana);
    }

    await runEntryCommand(room, 'restoreWaitlistEntry', dev);

    expect(await readListNames(room)).toEqual(['Ana', 'Ben', 'Cleo', 'Dev', 'Eli']);
  });

  it('applies both of two simultaneous moves into one gap', async () => {
    const { room, ana, cleo, dev } = await createRoomWithList();

    await Promise.all([moveBehind(room, cleo, ana), moveBehind(room, dev, ana)]);

    expect([
      ['Ana', 'Cleo', 'Dev', 'Ben'],
      ['Ana', 'Dev', 'Cleo', 'Ben'],
    ]).toContainEqual(await readListNames(room));
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it('rejects a neighbor who has left the list', async () => {
    const { room, ana, dev } = await createRoomWithList();
    await runEntryCommand(room, 'removeWaitlistEntry', ana);

    await expect(moveBehind(room, dev, ana)).rejects.toMatchObject({ code: 'waitlistChanged' });
  });

  it('rejects a neighbor on another list', async () => {
    const { room, ana } = await createRoomWithList();
    const eli = await listNewGuest(room, 'Eli', { waitlistKeys: [OMAHA] });

    await expect(moveBehind(room, ana, eli)).rejects.toMatchObject({ code: 'waitlistChanged' });
  });
});

describe('the cost of waitlist commands', () => {
  /** The documents that adding, calling and reordering use on a list that ends with `entryCount`. */
  async function measureUsage(entryCount: number) {
    const room = await createTestRoom();
    const [firstEntry] = await fillList(room.backend, room.venueId, entryCount - 1);
    const lastEntry = await listNewGuest(room);
    const add = room.backend.lastUsage;
    await runEntryCommand(room, 'callWaitlistEntry', lastEntry);
    const call = room.backend.lastUsage;
    await moveBehind(room, lastEntry, firstEntry);
    return { add, call, reorder: room.backend.lastUsage };
  }

  it('is the same with 10 and with 300 entries', async () => {
    expect(await measureUsage(300)).toEqual(await measureUsage(10));
  });
});
