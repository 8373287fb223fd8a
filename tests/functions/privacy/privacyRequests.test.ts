import { MAX_OPEN_PRIVACY_REQUESTS } from '@floorcall/domain/privacy/rules';
import { DAY_MS } from '@floorcall/domain/time/types';

import type { Account } from '../../../dev/backend/account';
import { getUserRefs } from '../../../functions/src/database/refs';
import { createAccount, createRoom, type Room } from '../../support/room';
import { createTestRoom } from '../../support/testBackend';

async function sendRequest(requester: Account, { organizationId }: Room) {
  const input = { organizationId, type: 'erasure', message: 'Please erase my shifts.' } as const;
  return (await requester.executeCommand('createPrivacyRequest', input)).requestId;
}

function completeRequest({ owner, organizationId }: Room, requestId: string) {
  return owner.executeCommand('completePrivacyRequest', {
    organizationId,
    requestId,
    response: 'Done.',
  });
}

async function listReceivedRequests({ owner, organizationId }: Room) {
  return (await owner.executeQuery('listReceivedPrivacyRequests', { organizationId })).requests;
}

describe('written privacy requests', () => {
  it('reach the owners with the requester and a due date 30 days on', async () => {
    const room = await createTestRoom({ time: '2027-01-10T20:00:00Z' });
    const dealer = await room.addStaff('dealer', { displayName: 'Dana Wolfe' });

    await sendRequest(dealer, room);

    expect(await listReceivedRequests(room)).toMatchObject([
      {
        requesterName: 'Dana Wolfe',
        requesterEmail: dealer.email,
        status: 'open',
        dueAt: room.backend.getTime() + 30 * DAY_MS,
      },
    ]);
  });

  it('show the requester the status and the answer', async () => {
    const room = await createTestRoom();
    const dealer = await room.addStaff('dealer');

    await completeRequest(room, await sendRequest(dealer, room));

    expect((await dealer.executeQuery('listSentPrivacyRequests', {})).requests).toMatchObject([
      { organizationName: 'Harbor Card Rooms', status: 'completed', response: 'Done.' },
    ]);
  });

  it('are listed for the owners with the open ones first', async () => {
    const room = await createTestRoom();
    await completeRequest(room, await sendRequest(room.owner, room));
    await sendRequest(room.owner, room);

    expect(await listReceivedRequests(room)).toMatchObject([
      { status: 'open' },
      { status: 'completed' },
    ]);
  });

  it('can be sent by a player who follows a venue', async () => {
    const room = await createTestRoom();
    const { venueId } = room;
    const player = await createAccount(room.backend, 'Robin Vale');
    await getUserRefs(room.backend.rootRefs, player.userId)
      .followedVenues.doc(venueId)
      .set({ id: venueId, venueId, userId: player.userId, createdAt: 0 });

    await sendRequest(player, room);

    expect(await listReceivedRequests(room)).toMatchObject([{ requesterName: 'Robin Vale' }]);
  });

  it('can be sent by a former member', async () => {
    const room = await createTestRoom();
    const { organizationId } = room;
    const dealer = await room.addStaff('dealer');
    const { membershipId } = dealer;
    await room.owner.executeCommand('revokeMembership', { organizationId, membershipId });

    await sendRequest(dealer, room);

    expect(await listReceivedRequests(room)).toHaveLength(1);
  });

  it('are rejected for an organization that has no record of the requester', async () => {
    const room = await createTestRoom();

    await expect(sendRequest(await createAccount(room.backend), room)).rejects.toMatchObject({
      code: 'privacyRecipientUnknown',
    });
  });

  it('are rejected past the limit of open requests', async () => {
    const room = await createTestRoom();
    for (let index = 0; index < MAX_OPEN_PRIVACY_REQUESTS; index += 1) {
      await sendRequest(room.owner, room);
    }

    await expect(sendRequest(room.owner, room)).rejects.toMatchObject({
      code: 'privacyRequestLimitReached',
    });
  });

  it('are completed only once', async () => {
    const room = await createTestRoom();
    const requestId = await sendRequest(room.owner, room);
    await completeRequest(room, requestId);

    await expect(completeRequest(room, requestId)).rejects.toMatchObject({
      code: 'privacyRequestAlreadyCompleted',
    });
  });

  it('cannot be completed by the owner of another organization', async () => {
    const room = await createTestRoom();
    const requestId = await sendRequest(room.owner, room);

    await expect(completeRequest(await createRoom(room.backend), requestId)).rejects.toMatchObject({
      code: 'privacyRequestNotFound',
    });
  });
});
