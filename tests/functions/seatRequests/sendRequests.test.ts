import { MAX_REQUESTS_PER_HOUR } from '@floorcall/domain/seatRequests/rules';
import { HOUR_MS } from '@floorcall/domain/time/types';

import { readDocument } from '../../support/documents';
import { createTestRoom } from '../../support/testBackend';
import { createPlayer, listNewPlayer } from '../../support/waitlistBackend';
import { HOLDEM, OMAHA, requestSeat } from '../../support/waitlistCommands';

async function createRoomWithPlayer() {
  const room = await createTestRoom({ time: '2027-03-02T01:00:00Z' });
  return { room, player: await createPlayer(room) };
}

async function exhaustRequests(room, player) {
  for (let index = 0; index < MAX_REQUESTS_PER_HOUR; index += 1) {
    await requestSeat(room, player, { stakesLabel: `${index + 10}/100` });
  }
}

function cancelRequest(room, player, requestId: string) {
  return player.executeCommand('cancelSeatRequest', { venueId: room.venueId, requestId });
}

describe('createSeatRequest', () => {
  it('creates a pending request under the name of the account', async () => {
    const { room, player } = await createRoomWithPlayer();

    const requestId = await requestSeat(room, player);

    expect(await readDocument(room.refs.seatRequests.doc(requestId))).toMatchObject({
      ...HOLDEM,
      status: 'pending',
      playerAppUserId: player.userId,
      playerName: 'Robin Vale',
    });
  });

  it('rejects a second pending request for a list, however its stakes are written', async () => {
    const { room, player } = await createRoomWithPlayer();
    await requestSeat(room, player);

    await expect(requestSeat(room, player, { stakesLabel: '$1-$2' })).rejects.toMatchObject({
      code: 'seatRequestDuplicate',
    });
  });

  it('creates one of two simultaneous requests for a list', async () => {
    const { room, player } = await createRoomWithPlayer();

    await Promise.allSettled([requestSeat(room, player), requestSeat(room, player)]);

    expect((await room.refs.seatRequests.get()).size).toBe(1);
  });

  it('accepts a request for another list', async () => {
    const { room, player } = await createRoomWithPlayer();
    await requestSeat(room, player);

    await expect(requestSeat(room, player, OMAHA)).resolves.toEqual(expect.any(String));
  });

  it('rejects a request for a list that the player is on', async () => {
    const room = await createTestRoom();
    const { player } = await listNewPlayer(room);

    await expect(requestSeat(room, player)).rejects.toMatchObject({ code: 'playerAlreadyListed' });
  });

  it('rejects the 21st request of an hour, also in another venue', async () => {
    const { room, player } = await createRoomWithPlayer();
    await exhaustRequests(room, player);

    await expect(
      requestSeat(room, player, { venueId: await room.createVenue() }),
    ).rejects.toMatchObject({ code: 'seatRequestLimitReached', parameters: { limit: 20 } });
  });

  it('accepts requests again an hour later', async () => {
    const { room, player } = await createRoomWithPlayer();
    await exhaustRequests(room, player);
    room.backend.advanceTime(HOUR_MS);

    await expect(requestSeat(room, player)).resolves.toEqual(expect.any(String));
  });

  it('rejects a deactivated venue', async () => {
    const { room, player } = await createRoomWithPlayer();
    await room.backend.rootRefs.venues.doc(room.venueId).update({ active: false });

    await expect(requestSeat(room, player)).rejects.toMatchObject({
      code: 'playerVenueUnavailable',
    });
  });

  it('rejects an amount of money', async () => {
    const { room, player } = await createRoomWithPlayer();

    await expect(requestSeat(room, player, { buyInAmount: 200 })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('cancelSeatRequest', () => {
  it('cancels a pending request and drops the name', async () => {
    const { room, player } = await createRoomWithPlayer();
    const requestId = await requestSeat(room, player);

    await cancelRequest(room, player, requestId);

    expect(await readDocument(room.refs.seatRequests.doc(requestId))).toMatchObject({
      status: 'cancelled',
      playerName: null,
    });
  });

  it('treats the request of another player as missing', async () => {
    const { room, player } = await createRoomWithPlayer();
    const requestId = await requestSeat(room, player);

    await expect(cancelRequest(room, await createPlayer(room), requestId)).rejects.toMatchObject({
      code: 'seatRequestNotFound',
    });
  });

  it('rejects a request that staff have answered', async () => {
    const { room, player } = await createRoomWithPlayer();
    const requestId = await requestSeat(room, player);
    await room.owner.executeCommand('declineSeatRequest', { venueId: room.venueId, requestId });

    await expect(cancelRequest(room, player, requestId)).rejects.toMatchObject({
      code: 'seatRequestNotPending',
    });
  });
});
