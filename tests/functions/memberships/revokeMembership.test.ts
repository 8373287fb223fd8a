import { SECOND_MS } from '@floorcall/domain/time/types';

import { addMember } from '../../../dev/backend/account';
import { readDocuments } from '../../support/documents';
import { createRoom } from '../../support/room';

import { createTeamRoom } from './teamRoom';

describe('revokeMembership', () => {
  it('sets the status and revokedAt', async () => {
    const room = await createTeamRoom();
    const supervisor = await room.addStaff('supervisor');
    room.backend.advanceTime(SECOND_MS);

    await room.revokeMember(supervisor);

    expect(await room.readMembership(supervisor)).toMatchObject({
      status: 'revoked',
      revokedAt: room.backend.getTime(),
    });
  });

  it('revokes the member’s refresh tokens', async () => {
    const room = await createTeamRoom();
    const supervisor = await room.addStaff('supervisor');
    const revokeRefreshTokens = jest.spyOn(room.backend.dependencies.auth, 'revokeRefreshTokens');

    await room.revokeMember(supervisor);

    expect(revokeRefreshTokens).toHaveBeenCalledWith(supervisor.userId);
    expect(room.backend.loggedErrors).toEqual([]);
  });

  it('refuses the member’s next request', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');

    await room.revokeMember(manager);

    await expect(room.getTeam(manager)).rejects.toMatchObject({ code: 'noAccess' });
  });

  it('admits only a new sign-in after a second invite', async () => {
    const room = await createTeamRoom();
    const { backend, organizationId, venueId } = room;
    const manager = await room.addStaff('manager');
    backend.advanceTime(2 * SECOND_MS);
    await room.revokeMember(manager);
    const newSession = {
      ...manager,
      ...backend.createApi({ ...manager.identity, authenticatedAt: backend.getTime() }),
    };

    await addMember(room.owner, newSession, {
      organizationId,
      role: 'manager',
      venueIds: [venueId],
    });

    await expect(room.getTeam(newSession)).resolves.toBeDefined();
    await expect(room.getTeam(manager)).rejects.toMatchObject({ code: 'noAccess' });
  });

  it('ends the shift and frees the table', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addAssignedDealer();

    await room.revokeMember(dealer);

    expect(await room.readOpenShift(dealer)).toBeUndefined();
    expect(await room.readTable(dealer.tableId)).toMatchObject({ dealerUserId: null });
    expect(await room.readSummary()).toMatchObject({ dealerCount: 0 });
  });

  it('keeps a shift in another organization', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addStaff('dealer');
    const { owner, organizationId, venueId } = await createRoom(room.backend);
    await addMember(owner, dealer, { organizationId, role: 'dealer', venueIds: [venueId] });
    await dealer.executeCommand('startShift', { venueId });

    await room.revokeMember(dealer);

    expect(await room.readOpenShift(dealer)).toMatchObject({ venueId });
  });

  it('logs the revocation in each of the member’s venues', async () => {
    const room = await createTeamRoom();
    const venueIds = [room.venueId, room.otherVenueId];
    const dealer = await room.addStaff('dealer', { venueIds });

    await room.revokeMember(dealer);

    for (const venueId of venueIds) {
      const { activityLog } = room.backend.getVenueRefs(venueId);
      expect(
        await readDocuments(activityLog.where('action', '==', 'membershipRevoked')),
      ).toHaveLength(1);
    }
  });

  it('lets a manager remove only their own venues', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const dealer = await room.addStaff('dealer', { venueIds: [room.venueId, room.otherVenueId] });

    await room.revokeMember(dealer, manager);

    expect(await room.readMembership(dealer)).toMatchObject({
      status: 'active',
      venueIds: [room.otherVenueId],
      revokedAt: null,
    });
  });

  it('refuses a manager who revokes a manager', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');

    await expect(room.revokeMember(await room.addStaff('manager'), manager)).rejects.toMatchObject({
      code: 'roleNotAssignable',
    });
  });

  it('refuses the only owner, even with an owner invited', async () => {
    const room = await createTeamRoom();
    await room.inviteAccount({ role: 'owner' });

    await expect(room.revokeMember(room.owner)).rejects.toMatchObject({ code: 'lastOwner' });
  });

  it.each(['each other', 'themselves'])(
    'keeps one owner when two owners revoke %s at once',
    async (subjects) => {
      const room = await createTeamRoom();
      const owners = [room.owner, await room.addStaff('owner')];
      const subjectOwners = subjects === 'themselves' ? owners : [...owners].reverse();

      await Promise.allSettled(
        subjectOwners.map((subject, index) => room.revokeMember(subject, owners[index])),
      );

      const activeMembers = await readDocuments(
        room.backend.rootRefs.memberships.where('status', '==', 'active'),
      );
      expect(activeMembers).toMatchObject([
        { role: 'owner', userId: (await room.readOrganization())?.ownerUserId },
      ]);
    },
  );
});
