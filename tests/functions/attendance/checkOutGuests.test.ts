import { readDocuments } from '../../support/documents';
import { createTestRoom } from '../../support/testBackend';
import { readListNames } from '../../support/waitlistBackend';
import { listNewGuest } from '../../support/waitlistCommands';

/** Ana waits in the room, and Ben is a call-in. */
async function createClosingRoom() {
  const room = await createTestRoom({ time: '2027-03-02T01:00:00Z' });
  const { owner, venueId } = room;
  const ana = await listNewGuest(room, 'Ana');
  const ben = await listNewGuest(room, 'Ben', { isCallIn: true });
  const guestIds = [ana.guestId, ben.guestId];
  return {
    room,
    anaId: ana.guestId,
    checkOutGuests: () => owner.executeCommand('checkOutGuests', { venueId, guestIds }),
  };
}

describe('checkOutGuests', () => {
  it('closes the open check-ins', async () => {
    const { room, checkOutGuests } = await createClosingRoom();

    await checkOutGuests();

    expect(await readDocuments(room.refs.attendance)).toMatchObject([
      { checkOutAt: room.backend.getTime() },
    ]);
  });

  it('clears the waitlist, call-ins included', async () => {
    const { room, checkOutGuests } = await createClosingRoom();

    await checkOutGuests();

    expect(await readListNames(room)).toEqual([]);
  });

  it('keeps a guest who has sat down', async () => {
    const { room, anaId, checkOutGuests } = await createClosingRoom();
    const seat = { tableId: await room.openTable(), seatNo: 1 };
    await room.owner.executeCommand('seatGuest', {
      venueId: room.venueId,
      guestId: anaId,
      ...seat,
    });

    await checkOutGuests();

    expect((await room.readGuest(anaId)).seat).toMatchObject(seat);
  });

  it('counts no guest who has already left', async () => {
    const { checkOutGuests } = await createClosingRoom();
    await checkOutGuests();

    expect(await checkOutGuests()).toEqual({ checkedOutCount: 0 });
  });

  it('logs one entry for all the guests', async () => {
    const { room, anaId, checkOutGuests } = await createClosingRoom();

    await checkOutGuests();

    const filter = { venueId: room.venueId, guestId: anaId, kind: 'attendance' } as const;
    const { items } = await room.owner.executeQuery('getActivityLog', filter);
    expect(items.map((item) => item.sentence)).toContain('Alex checked out 2 guests');
  });
});
