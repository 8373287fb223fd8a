import { INVITE_LIFETIME_MS } from '@floorcall/domain/memberships/invites';

import { createTeamRoom } from './teamRoom';

describe('getTeam', () => {
  it('lists a member with name, role, venues and the venue of their shift', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addAssignedDealer();

    expect((await room.getTeam()).members).toContainEqual(
      expect.objectContaining({
        displayName: dealer.displayName,
        email: dealer.email,
        role: 'dealer',
        venueIds: [room.venueId],
        shiftVenueId: room.venueId,
      }),
    );
  });

  it('neither lists nor reads revoked members', async () => {
    const room = await createTeamRoom();
    const initialTeam = await room.getTeam();
    const { readCount } = room.backend.lastUsage;
    await room.revokeMember(await room.addStaff('dealer'));

    expect(await room.getTeam()).toEqual(initialTeam);
    expect(room.backend.lastUsage.readCount).toBe(readCount);
  });

  it('marks an expired invite', async () => {
    const room = await createTeamRoom();
    await room.inviteAccount();
    room.backend.advanceTime(INVITE_LIFETIME_MS);

    expect((await room.getTeam()).invites).toMatchObject([{ status: 'expired' }]);
  });

  it('marks the invite of a revoked manager', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    await room.inviteAccount({}, manager);
    await room.revokeMember(manager);

    expect((await room.getTeam()).invites).toMatchObject([{ status: 'unauthorized' }]);
  });

  it('hides the members and invites of other venues from a manager', async () => {
    const room = await createTeamRoom();
    const venueIds = [room.otherVenueId];
    const manager = await room.addStaff('manager');
    await room.addStaff('dealer', { venueIds });
    await room.inviteAccount({ venueIds });

    const { members, invites } = await room.getTeam(manager);

    expect(members.map((member) => member.role).sort()).toEqual(['manager', 'owner']);
    expect(invites).toEqual([]);
  });

  it('tells a manager that a member has another venue, but not which', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager', { venueIds: [room.otherVenueId] });
    const dealer = await room.addAssignedDealer([room.venueId, room.otherVenueId]);

    const team = await room.getTeam(manager);

    expect(team.members).toContainEqual(
      expect.objectContaining({ userId: dealer.userId, hasOtherVenues: true }),
    );
    expect(JSON.stringify(team)).not.toContain(room.venueId);
  });
});
