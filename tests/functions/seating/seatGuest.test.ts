import { readDocuments } from '../../support/documents';
import { createTableRoom, getOutcomes } from '../../support/tableRoom';
import { addWaitingGuest, HOLDEM, OMAHA } from '../../support/waitingGuests';

describe('seatGuest', () => {
  it('puts the guest’s first name, and no other detail, on the seat', async () => {
    const { tableId, ...room } = await createTableRoom();

    await room.seatNewGuest(tableId, 4, { firstName: 'Ana', lastName: 'Zielinski' });

    const seat = await room.readSeat(tableId, 4);
    expect(seat).toMatchObject({ firstName: 'Ana', state: 'occupied' });
    expect(JSON.stringify(seat)).not.toContain('Zielinski');
  });

  it('checks in a guest who is not checked in', async () => {
    const { tableId, ...room } = await createTableRoom();

    const guestId = await room.seatNewGuest(tableId, 4);

    expect(await readDocuments(room.refs.attendance)).toMatchObject([
      { guestId, checkOutAt: null },
    ]);
  });

  it('rejects a second seat for one guest', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 4);

    await expect(
      room.execute('seatGuest', { guestId, tableId: otherTableId, seatNo: 1 }),
    ).rejects.toMatchObject({ code: 'guestAlreadySeated' });
  });

  it('rejects a seat that the table does not have', async () => {
    const { tableId, ...room } = await createTableRoom();

    await expect(room.seatNewGuest(tableId, 10)).rejects.toMatchObject({ code: 'seatOutOfRange' });
  });

  it('rejects a guest of another venue', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.createGuest({ venueId: await room.createVenue() });

    await expect(room.execute('seatGuest', { guestId, tableId, seatNo: 1 })).rejects.toMatchObject({
      code: 'guestNotFound',
    });
  });

  it('gives one seat to a guest who is seated at two tables at once', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const guestId = await room.createGuest();

    const outcomes = await getOutcomes(
      [tableId, otherTableId].map((id) =>
        room.execute('seatGuest', { guestId, tableId: id, seatNo: 1 }),
      ),
    );

    expect(outcomes).toEqual(['applied', 'guestAlreadySeated']);
  });

  it('gives a seat to exactly one of two simultaneous guests', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestIds = [await room.createGuest(), await room.createGuest()];

    const outcomes = await getOutcomes(
      guestIds.map((guestId) => room.execute('seatGuest', { guestId, tableId, seatNo: 5 })),
    );

    expect(outcomes).toEqual(['applied', 'seatOccupied']);
    expect((await room.readSummary())?.seatedCount).toBe(1);
    expect(await readDocuments(room.refs.attendance)).toHaveLength(1);
  });
});

describe('seatGuest from a waitlist', () => {
  it('marks every entry seated, with seatedAt only for the table’s game', async () => {
    const { tableId, ...room } = await createTableRoom();
    const { guestId, entryIds } = await addWaitingGuest(room, {}, [HOLDEM, OMAHA]);

    await room.execute('seatGuest', { guestId, tableId, seatNo: 1 });

    expect(await Promise.all(entryIds.map(room.readEntry))).toMatchObject([
      { status: 'seated', seatedAt: room.backend.getTime() },
      { status: 'seated', seatedAt: null },
    ]);
  });

  it('keeps a retained entry for another game, but never the one for the table’s game', async () => {
    const { tableId, ...room } = await createTableRoom();
    const { guestId, entryIds } = await addWaitingGuest(room, {}, [HOLDEM, OMAHA]);

    await room.execute('seatGuest', { guestId, tableId, seatNo: 1, retainedEntryIds: entryIds });

    expect(await Promise.all(entryIds.map(room.readEntry))).toMatchObject([
      { status: 'seated' },
      { status: 'waiting' },
    ]);
  });

  it('moves a listed guest who is seated elsewhere', async () => {
    const { tableId, ...room } = await createTableRoom();
    const omahaTableId = await room.openTable(OMAHA);
    const guestId = await room.seatNewGuest(omahaTableId, 2);
    await room.execute('addWaitlistEntries', { guestId, waitlistKeys: [HOLDEM] });

    await room.execute('seatGuest', { guestId, tableId, seatNo: 1 });

    expect(await room.readSeat(omahaTableId, 2)).toBeUndefined();
    expect(await room.readActivity('guestMoved')).toHaveLength(1);
  });

  it('keeps the other entries of a guest whom it moves', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(await room.openTable({ game: 'stud' }), 2);
    await room.execute('addWaitlistEntries', { guestId, waitlistKeys: [HOLDEM, OMAHA] });

    await room.execute('seatGuest', { guestId, tableId, seatNo: 1 });

    expect((await room.readGuest(guestId))?.activeEntries).toMatchObject([OMAHA]);
  });

  it('logs how many guests in the room were skipped', async () => {
    const { tableId, ...room } = await createTableRoom();
    await addWaitingGuest(room);
    await room.execute('addWaitlistEntries', {
      guestId: await room.createGuest(),
      waitlistKeys: [HOLDEM],
      isCallIn: true,
    });
    await addWaitingGuest(room, {}, [OMAHA]);
    await addWaitingGuest(room);
    const { guestId } = await addWaitingGuest(room);
    await addWaitingGuest(room);

    await room.execute('seatGuest', { guestId, tableId, seatNo: 1 });

    expect(await room.readActivity('guestSeated')).toMatchObject([
      { details: { skippedCount: 2 } },
    ]);
  });

  it('logs no skip for the guest at the head', async () => {
    const { tableId, ...room } = await createTableRoom();
    const { guestId } = await addWaitingGuest(room);
    await addWaitingGuest(room);

    await room.execute('seatGuest', { guestId, tableId, seatNo: 1 });

    const [activity] = await room.readActivity('guestSeated');
    expect(activity?.details).not.toHaveProperty('skippedCount');
  });
});
