import { MINUTE_MS } from '@floorcall/domain/time/types';

import { createTableRoom, getOutcomes } from '../../support/tableRoom';
import { HOLDEM, OMAHA } from '../../support/waitingGuests';

describe('moveGuest', () => {
  it('frees the old seat and takes the new one', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 1);

    await room.execute('moveGuest', { guestId, tableId: otherTableId, seatNo: 5 });

    expect(await room.readSeat(tableId, 1)).toBeUndefined();
    expect((await room.readSeat(otherTableId, 5))?.guestId).toBe(guestId);
  });

  it('leaves the loser of a race for one seat in their old seat', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const guestIds = [
      await room.seatNewGuest(otherTableId, 1),
      await room.seatNewGuest(otherTableId, 2),
    ];

    const outcomes = await getOutcomes(
      guestIds.map((guestId) => room.execute('moveGuest', { guestId, tableId, seatNo: 5 })),
    );

    const oldSeats = [await room.readSeat(otherTableId, 1), await room.readSeat(otherTableId, 2)];
    expect(outcomes).toEqual(['applied', 'seatOccupied']);
    expect(oldSeats.filter(Boolean)).toHaveLength(1);
  });

  it('keeps a player’s must-move turn within their table', async () => {
    const { tableId, ...room } = await createTableRoom();
    const seatedAt = room.backend.getTime();
    const guestId = await room.seatNewGuest(tableId, 1);
    room.backend.advanceTime(MINUTE_MS);

    await room.execute('moveGuest', { guestId, tableId, seatNo: 2 });

    expect((await room.readGuest(guestId))?.seat).toMatchObject({ seatNo: 2, seatedAt });
  });

  it('ends only the entry for the destination’s game', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 1);
    await room.execute('addWaitlistEntries', { guestId, waitlistKeys: [HOLDEM, OMAHA] });

    await room.execute('moveGuest', { guestId, tableId: otherTableId, seatNo: 1 });

    expect((await room.readGuest(guestId))?.activeEntries).toMatchObject([OMAHA]);
  });
});

describe('swapGuests', () => {
  it.each(['tableId', 'otherTableId'] as const)(
    'exchanges the seats of a player at tableId and one at %s',
    async (tableKey) => {
      const room = await createTableRoom();
      const guestId = await room.seatNewGuest(room.tableId, 1);
      const otherGuestId = await room.seatNewGuest(room[tableKey], 2);

      await room.execute('swapGuests', { guestId, otherGuestId });

      expect((await room.readSeat(room.tableId, 1))?.guestId).toBe(otherGuestId);
      expect((await room.readSeat(room[tableKey], 2))?.guestId).toBe(guestId);
      expect((await room.readSummary())?.seatedCount).toBe(2);
    },
  );

  it('ends only the entry for the destination’s game', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 1);
    const otherGuestId = await room.seatNewGuest(await room.openTable(OMAHA), 1);
    await room.execute('addWaitlistEntries', { guestId, waitlistKeys: [HOLDEM, OMAHA] });

    await room.execute('swapGuests', { guestId, otherGuestId });

    expect((await room.readGuest(guestId))?.activeEntries).toMatchObject([HOLDEM]);
  });

  it('logs both players in one entry', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 1);
    const otherGuestId = await room.seatNewGuest(tableId, 2);

    await room.execute('swapGuests', { guestId, otherGuestId });

    expect(await room.readActivity('guestsSwapped')).toMatchObject([
      { guestIds: [guestId, otherGuestId] },
    ]);
  });

  it('rejects a guest who is not seated', async () => {
    const { tableId, ...room } = await createTableRoom();
    const input = {
      guestId: await room.seatNewGuest(tableId, 1),
      otherGuestId: await room.createGuest(),
    };

    await expect(room.execute('swapGuests', input)).rejects.toMatchObject({
      code: 'guestNotSeated',
    });
  });

  it('rejects one guest named twice', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 1);

    await expect(
      room.execute('swapGuests', { guestId, otherGuestId: guestId }),
    ).rejects.toMatchObject({ code: 'swapWithSelf' });
  });

  it('brings no new player to a breaking table', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const input = {
      guestId: await room.seatNewGuest(tableId, 1),
      otherGuestId: await room.seatNewGuest(otherTableId, 1),
    };
    await room.execute('markTableBreaking', { tableId });

    await expect(room.execute('swapGuests', input)).rejects.toMatchObject({
      code: 'tableBreaking',
    });
  });
});
