import { INVITE_LIFETIME_MS, normalizeInviteCode } from '@floorcall/domain/memberships/invites';

import { readDocuments } from '../../support/documents';
import { createRoom } from '../../support/room';

import { createTeamRoom } from './teamRoom';

const email = 'noor@example.com';

describe('the activity log', () => {
  it.each([
    ['reissueInvite', 'inviteReissued'],
    ['cancelInvite', 'inviteCancelled'],
  ] as const)('records %s', async (commandName, action) => {
    const { owner, organizationId, createInvite, readActivity } = await createTeamRoom();
    const { membershipId } = await createInvite({ email });

    await owner.executeCommand(commandName, { organizationId, membershipId });

    expect(await readActivity(action)).toMatchObject([{ targetId: membershipId }]);
  });

  it('records createInvite', async () => {
    const { createInvite, readActivity } = await createTeamRoom();

    const { membershipId } = await createInvite({ email });

    expect(await readActivity('inviteCreated')).toMatchObject([{ targetId: membershipId }]);
  });
});

describe('createInvite', () => {
  it('stores the code nowhere', async () => {
    const room = await createTeamRoom();

    const { inviteCode } = await room.createInvite({ email });

    const collections = await room.backend.dependencies.firestore.listCollections();
    const storedText = JSON.stringify(
      await Promise.all([...collections.map(readDocuments), readDocuments(room.refs.activityLog)]),
    );
    expect(storedText).not.toContain(inviteCode);
    expect(storedText).not.toContain(normalizeInviteCode(inviteCode));
  });

  it.each(['manager', 'owner'] as const)('refuses a manager who invites a %s', async (role) => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');

    await expect(room.createInvite({ email, role }, manager)).rejects.toMatchObject({
      code: 'roleNotAssignable',
    });
  });

  it('refuses a venue that the manager lacks', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');

    await expect(
      room.createInvite({ email, venueIds: [room.otherVenueId] }, manager),
    ).rejects.toMatchObject({ code: 'venueNotAssignable' });
  });

  it('refuses a venue of another organization', async () => {
    const room = await createTeamRoom();
    const otherRoom = await createRoom(room.backend);

    await expect(room.createInvite({ email, venueIds: [otherRoom.venueId] })).rejects.toMatchObject(
      { code: 'venueNotAssignable' },
    );
  });

  it('refuses the address of an active member, in any case', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addStaff('dealer');

    await expect(
      room.createInvite({ email: ` ${dealer.email.toUpperCase()}` }),
    ).rejects.toMatchObject({ code: 'inviteeAlreadyMember' });
  });

  it('replaces an earlier invite to the same address', async () => {
    const room = await createTeamRoom();
    const first = await room.inviteAccount();

    await room.createInvite({ email: first.invitee.email, role: 'supervisor' });

    await expect(first.acceptInvite()).rejects.toMatchObject({ code: 'inviteCancelled' });
    expect((await room.getTeam()).invites).toMatchObject([{ role: 'supervisor' }]);
  });

  it('leaves one valid code when one address is invited twice at once', async () => {
    const room = await createTeamRoom();

    await Promise.all([room.createInvite({ email }), room.createInvite({ email })]);

    expect(
      await readDocuments(room.backend.rootRefs.inviteCodes.where('status', '==', 'pending')),
    ).toHaveLength(1);
  });

  it('does not let a manager replace an invite to another venue', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    await room.createInvite({ email, venueIds: [room.otherVenueId] });

    await expect(room.createInvite({ email }, manager)).rejects.toMatchObject({
      code: 'inviteeAlreadyInvited',
    });
  });

  it('lets a manager replace an expired invite to another venue', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    await room.createInvite({ email, venueIds: [room.otherVenueId] });
    room.backend.advanceTime(INVITE_LIFETIME_MS);

    await room.createInvite({ email }, manager);

    expect((await room.getTeam()).invites).toMatchObject([
      { venueIds: [room.venueId], status: 'pending' },
    ]);
  });
});

describe('reissueInvite', () => {
  it('cancels the earlier code', async () => {
    const { owner, organizationId, inviteAccount } = await createTeamRoom();
    const { membershipId, acceptInvite } = await inviteAccount();

    await owner.executeCommand('reissueInvite', { organizationId, membershipId });

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'inviteCancelled' });
  });

  it('renews an expired invite', async () => {
    const { backend, owner, organizationId, inviteAccount } = await createTeamRoom();
    const { membershipId, acceptInvite } = await inviteAccount();
    backend.advanceTime(INVITE_LIFETIME_MS);

    const { inviteCode } = await owner.executeCommand('reissueInvite', {
      organizationId,
      membershipId,
    });

    await expect(acceptInvite(String(inviteCode))).resolves.toBeDefined();
  });

  it('refuses a manager the code of an owner’s invite', async () => {
    const { addStaff, organizationId, createInvite } = await createTeamRoom();
    const manager = await addStaff('manager');
    const { membershipId } = await createInvite({ email, role: 'owner' });

    await expect(
      manager.executeCommand('reissueInvite', { organizationId, membershipId }),
    ).rejects.toMatchObject({ code: 'roleNotAssignable' });
  });
});

describe('cancelInvite', () => {
  it('voids the code', async () => {
    const { owner, organizationId, inviteAccount } = await createTeamRoom();
    const { membershipId, acceptInvite } = await inviteAccount();

    await owner.executeCommand('cancelInvite', { organizationId, membershipId });

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'inviteCancelled' });
  });

  it('refuses an invite that was accepted', async () => {
    const { owner, organizationId, inviteAccount } = await createTeamRoom();
    const { membershipId, acceptInvite } = await inviteAccount();
    await acceptInvite();

    await expect(
      owner.executeCommand('cancelInvite', { organizationId, membershipId }),
    ).rejects.toMatchObject({ code: 'inviteNotPending' });
  });

  it('refuses a manager an invite that also covers another venue', async () => {
    const { addStaff, organizationId, createInvite, venueId, otherVenueId } =
      await createTeamRoom();
    const manager = await addStaff('manager');
    const { membershipId } = await createInvite({ email, venueIds: [venueId, otherVenueId] });

    await expect(
      manager.executeCommand('cancelInvite', { organizationId, membershipId }),
    ).rejects.toMatchObject({ code: 'venueNotAssignable' });
  });
});
