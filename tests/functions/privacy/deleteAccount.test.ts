import { RECENT_SIGN_IN_MS } from '@floorcall/domain/auth/rules';
import { MINUTE_MS, SECOND_MS } from '@floorcall/domain/time/types';

import { getUserRefs } from '../../../functions/src/database/refs';
import { createContext } from '../../../functions/src/pipeline/context';
import { finishPendingDeletions } from '../../../functions/src/privacy/pendingDeletions';
import { openStaffedTable } from '../../support/dealers';
import { readDocument, readDocuments } from '../../support/documents';
import { createAccount } from '../../support/room';
import { createTestBackend, createTestRoom } from '../../support/testBackend';

describe('deleteAccount', () => {
  it('removes the sign-in', async () => {
    const backend = createTestBackend();
    const account = await createAccount(backend);

    await account.executeCommand('deleteAccount', {});

    await expect(backend.dependencies.auth.getUser(account.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('marks the user deleted and revokes the membership', async () => {
    const room = await createTestRoom();
    const { rootRefs } = room.backend;
    const supervisor = await room.addStaff('supervisor');

    await supervisor.executeCommand('deleteAccount', {});

    expect(await readDocument(rootRefs.users.doc(supervisor.userId))).toMatchObject({
      deletedAt: expect.any(Number),
    });
    expect(await readDocument(rootRefs.memberships.doc(supervisor.membershipId))).toMatchObject({
      status: 'revoked',
    });
  });

  it('ends an open shift and frees the table', async () => {
    const room = await createTestRoom();
    const { dealer, tableId } = await openStaffedTable(room);

    await dealer.executeCommand('deleteAccount', {});

    expect(await room.readTable(tableId)).toMatchObject({ dealerUserId: null });
    expect(await room.readSummary()).toMatchObject({ dealerCount: 0 });
  });

  it('logs the deletion in each venue of the membership', async () => {
    const room = await createTestRoom();
    const supervisor = await room.addStaff('supervisor');

    await supervisor.executeCommand('deleteAccount', {});

    expect(await room.readActivity('accountDeleted')).toMatchObject([
      { targetId: supervisor.userId },
    ]);
  });

  it('deletes devices and followed venues', async () => {
    const { backend, venueId } = await createTestRoom();
    const { userId, executeCommand } = await createAccount(backend);
    const { devices, followedVenues } = getUserRefs(backend.rootRefs, userId);
    await devices.doc('d1').set({ id: 'd1', pushToken: 'token', updatedAt: 0 });
    await followedVenues.doc(venueId).set({ id: venueId, venueId, userId, createdAt: 0 });

    await executeCommand('deleteAccount', {});

    expect(await readDocuments(devices)).toEqual([]);
    expect(await readDocuments(followedVenues)).toEqual([]);
  });

  it('cancels a player’s pending seat request', async () => {
    const room = await createTestRoom();
    await room.openTable();
    const player = await createAccount(room.backend);
    await player.executeCommand('createSeatRequest', {
      venueId: room.venueId,
      game: 'holdem',
      stakesLabel: '1/2',
      playerName: 'Robin',
    });

    await player.executeCommand('deleteAccount', {});

    expect(await readDocuments(room.refs.seatRequests)).toMatchObject([
      { status: 'cancelled', playerName: null },
    ]);
  });

  it('unlinks a player from the venue’s guest record', async () => {
    const room = await createTestRoom();
    const player = await createAccount(room.backend);
    const guestId = await room.createGuest();
    await room.refs.guests.doc(guestId).update({ playerAppUserId: player.userId });

    await player.executeCommand('deleteAccount', {});

    expect(await room.readGuest(guestId)).toMatchObject({ playerAppUserId: null });
  });

  it('rejects a sign-in that is not recent', async () => {
    const backend = createTestBackend();
    const account = await createAccount(backend);
    backend.advanceTime(RECENT_SIGN_IN_MS + SECOND_MS);

    await expect(account.executeCommand('deleteAccount', {})).rejects.toMatchObject({
      code: 'recentSignInRequired',
    });
  });

  it('rejects the token of the deleted account afterwards', async () => {
    const account = await createAccount(createTestBackend());
    await account.executeCommand('deleteAccount', {});

    await expect(
      account.executeCommand('createOrganization', { name: 'Second Life' }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('deleteAccount for an owner', () => {
  it('rejects a sole owner, and names the organization', async () => {
    const room = await createTestRoom();

    await expect(room.owner.executeCommand('deleteAccount', {})).rejects.toMatchObject({
      code: 'soleOwnerNotDeletable',
      parameters: { organizationName: 'Harbor Card Rooms' },
    });
  });

  it('passes the organization to the other owner', async () => {
    const room = await createTestRoom();
    const otherOwner = await room.addStaff('owner');

    await room.owner.executeCommand('deleteAccount', {});

    expect(
      await readDocument(room.backend.rootRefs.organizations.doc(room.organizationId)),
    ).toMatchObject({ ownerUserId: otherOwner.userId });
  });

  it('keeps one of two owners who delete their accounts at once', async () => {
    const room = await createTestRoom();
    const owners = [room.owner, await room.addStaff('owner')];

    const outcomes = await Promise.allSettled(
      owners.map((owner) => owner.executeCommand('deleteAccount', {})),
    );

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('finishPendingDeletions', () => {
  it('finishes an interrupted deletion', async () => {
    const backend = createTestBackend();
    const { auth } = backend.dependencies;
    const account = await createAccount(backend);
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('connection reset'));
    await account.executeCommand('deleteAccount', {});
    await expect(auth.getUser(account.userId)).resolves.toBeDefined();

    backend.advanceTime(MINUTE_MS);
    await backend.runJobs();

    await expect(auth.getUser(account.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('costs one read when nothing is due', async () => {
    const backend = createTestBackend();
    await (await createAccount(backend)).executeCommand('deleteAccount', {});
    backend.advanceTime(MINUTE_MS);
    const context = createContext(backend.dependencies, 'system');

    await finishPendingDeletions(context);

    expect(context.usage).toEqual({ readCount: 1, writeCount: 0 });
  });
});
