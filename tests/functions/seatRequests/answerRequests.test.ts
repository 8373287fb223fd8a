import { readDocument } from '../../support/documents';
import { findInvariantViolations } from '../../support/invariants';
import { createTestRoom } from '../../support/testBackend';
import {
  createPlayer,
  listNewPlayer,
  readEntry,
  readListNames,
} from '../../support/waitlistBackend';
import { acceptRequest, listGuest, OMAHA, requestSeat } from '../../support/waitlistCommands';

/** A first request, and an unlinked guest with the player's name. */
async function createRoomWithRequest() {
  const room = await createTestRoom();
  const player = await createPlayer(room, 'Robin Vale');
  const guestId = await room.createGuest({ firstName: 'Robin', lastName: 'Vale' });
  const requestId = await requestSeat(room, player);
  return {
    room,
    player,
    guestId,
    requestId,
    readRequest: () => readDocument(room.refs.seatRequests.doc(requestId)),
  };
}

describe('acceptSeatRequest', () => {
  it('creates a waiting entry from the player app, not here yet', async () => {
    const { room, guestId, requestId } = await createRoomWithRequest();

    const entry = await acceptRequest(room, requestId, guestId);

    expect(await readEntry(room, entry)).toMatchObject({
      guestId,
      status: 'waiting',
      source: 'playerApp',
      arrivalDeadlineAt: expect.any(Number),
    });
  });

  it('closes the request with its entry and drops the name', async () => {
    const { room, guestId, requestId, readRequest } = await createRoomWithRequest();

    const { entryId } = await acceptRequest(room, requestId, guestId);

    expect(await readRequest()).toMatchObject({ status: 'accepted', entryId, playerName: null });
  });

  it('notifies the player', async () => {
    const { room, guestId, requestId } = await createRoomWithRequest();

    await acceptRequest(room, requestId, guestId);

    expect(room.backend.pushSender.sentMessages).toMatchObject([
      { token: 'player-token', title: 'You’re on the Hold’em 1/2 list' },
    ]);
  });

  it('never links a player by name', async () => {
    const { room, requestId } = await createRoomWithRequest();

    await expect(acceptRequest(room, requestId)).rejects.toMatchObject({ code: 'playerNotLinked' });
  });

  it('uses the linked guest for a later request', async () => {
    const room = await createTestRoom();
    const { player, guestId } = await listNewPlayer(room);

    const entry = await acceptRequest(room, await requestSeat(room, player, OMAHA));

    expect((await readEntry(room, entry)).guestId).toBe(guestId);
  });

  it('keeps the entry of a guest who is already on the list', async () => {
    const { room, guestId, requestId } = await createRoomWithRequest();
    const { entryId } = await listGuest(room, guestId);

    expect(await acceptRequest(room, requestId, guestId)).toEqual({ entryId });
  });

  it('rejects a second guest for a linked player', async () => {
    const room = await createTestRoom();
    const { player } = await listNewPlayer(room);
    const requestId = await requestSeat(room, player, OMAHA);

    await expect(acceptRequest(room, requestId, await room.createGuest())).rejects.toMatchObject({
      code: 'playerLinkedToOtherGuest',
    });
  });

  it('rejects a guest who is linked to another player', async () => {
    const room = await createTestRoom();
    const { guestId } = await listNewPlayer(room);
    const requestId = await requestSeat(room, await createPlayer(room), OMAHA);

    await expect(acceptRequest(room, requestId, guestId)).rejects.toMatchObject({
      code: 'guestLinkedToOtherPlayer',
    });
  });

  it('rejects a self-excluded guest', async () => {
    const { room, guestId, requestId } = await createRoomWithRequest();
    await room.refs.guests
      .doc(guestId)
      .update({ restriction: { type: 'selfExcluded', endDate: null, createdAt: 0 } });

    await expect(acceptRequest(room, requestId, guestId)).rejects.toMatchObject({
      code: 'guestRestricted',
    });
  });

  it('creates one entry when two supervisors accept at once for different guests', async () => {
    const { room, guestId, requestId } = await createRoomWithRequest();
    const otherGuestId = await room.createGuest();

    const outcomes = await Promise.allSettled([
      acceptRequest(room, requestId, guestId),
      acceptRequest(room, requestId, otherGuestId),
    ]);

    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'seatRequestNotPending' } },
    ]);
    expect(await readListNames(room)).toHaveLength(1);
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });
});

describe('declineSeatRequest', () => {
  it('closes the request without an entry', async () => {
    const { room, requestId, readRequest } = await createRoomWithRequest();

    await room.owner.executeCommand('declineSeatRequest', { venueId: room.venueId, requestId });

    expect(await readRequest()).toMatchObject({
      status: 'declined',
      entryId: null,
      playerName: null,
    });
  });

  it('notifies the player', async () => {
    const { room, requestId } = await createRoomWithRequest();

    await room.owner.executeCommand('declineSeatRequest', { venueId: room.venueId, requestId });

    expect(room.backend.pushSender.sentMessages).toMatchObject([
      { token: 'player-token', title: 'Seat request declined' },
    ]);
  });
});

describe('unlinkPlayer', () => {
  async function createUnlinkedPlayer() {
    const { room, player, guestId, requestId } = await createRoomWithRequest();
    await acceptRequest(room, requestId, guestId);
    await room.owner.executeCommand('unlinkPlayer', { venueId: room.venueId, guestId });
    return { room, player, guestId };
  }

  it('refuses a supervisor while the guest is restricted', async () => {
    const { room, guestId, requestId } = await createRoomWithRequest();
    await acceptRequest(room, requestId, guestId);
    const guest = { venueId: room.venueId, guestId };
    await room.owner.executeCommand('restrictGuest', { ...guest, type: 'selfExcluded' });
    const supervisor = await room.addStaff('supervisor');

    await expect(supervisor.executeCommand('unlinkPlayer', guest)).rejects.toMatchObject({
      code: 'restrictedGuestLocked',
    });
  });

  it('hides the guest’s entries from the player', async () => {
    const { room, player } = await createUnlinkedPlayer();

    const { entries } = await player.executeQuery('getPlayerWaitlist', { venueId: room.venueId });

    expect(entries).toEqual([]);
  });

  it('keeps the guest on the list', async () => {
    const { room, guestId } = await createUnlinkedPlayer();

    expect((await room.readGuest(guestId)).activeEntries).toHaveLength(1);
  });

  it('lets the next request be linked to another guest', async () => {
    const { room, player } = await createUnlinkedPlayer();
    const otherGuestId = await room.createGuest();

    await acceptRequest(room, await requestSeat(room, player), otherGuestId);

    expect(await room.readGuest(otherGuestId)).toMatchObject({ playerAppUserId: player.userId });
  });
});
