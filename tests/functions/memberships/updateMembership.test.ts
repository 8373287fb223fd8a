import { readDocuments } from '../../support/documents';
import { createRoom } from '../../support/room';

import { createTeamRoom } from './teamRoom';

describe('updateMembership', () => {
  it('changes the role and the venues', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addStaff('dealer');

    await room.updateMember(dealer, 'supervisor', [room.otherVenueId]);

    expect(await room.readMembership(dealer)).toMatchObject({
      role: 'supervisor',
      venueIds: [room.otherVenueId],
    });
  });

  it('logs a change only in the venues that it affects', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addStaff('dealer');

    await room.updateMember(dealer, 'dealer', [room.venueId, room.otherVenueId]);

    const { activityLog } = room.backend.getVenueRefs(room.otherVenueId);
    expect(
      await readDocuments(activityLog.where('action', '==', 'membershipUpdated')),
    ).toMatchObject([{ details: { subjectUserId: dealer.userId } }]);
    expect(await room.readActivity('membershipUpdated')).toEqual([]);
  });

  it('ends the shift and frees the table on a role change', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addAssignedDealer();

    await room.updateMember(dealer, 'supervisor', [room.venueId]);

    expect(await room.readOpenShift(dealer)).toBeUndefined();
    expect(await room.readTable(dealer.tableId)).toMatchObject({ dealerUserId: null });
  });

  it('ends the shift in a lost venue', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addAssignedDealer();

    await room.updateMember(dealer, 'dealer', [room.otherVenueId]);

    expect(await room.readOpenShift(dealer)).toBeUndefined();
  });

  it('keeps the shift when another venue is lost', async () => {
    const room = await createTeamRoom();
    const dealer = await room.addAssignedDealer([room.venueId, room.otherVenueId]);

    await room.updateMember(dealer, 'dealer', [room.venueId]);

    expect(await room.readTable(dealer.tableId)).toMatchObject({ dealerUserId: dealer.userId });
  });

  it('refuses a member of another organization', async () => {
    const room = await createTeamRoom();
    const dealer = await (await createRoom(room.backend)).addStaff('dealer');

    await expect(room.updateMember(dealer, 'supervisor', [room.venueId])).rejects.toMatchObject({
      code: 'memberNotFound',
    });
  });
});

describe('updateMembership by a manager', () => {
  it('retains the member’s other venues', async () => {
    const room = await createTeamRoom();
    const annexId = await room.createVenue({ name: 'The Annex' });
    const manager = await room.addStaff('manager', { venueIds: [room.venueId, annexId] });
    const dealer = await room.addStaff('dealer', { venueIds: [room.venueId, room.otherVenueId] });

    await room.updateMember(dealer, 'dealer', [annexId], manager);

    expect(await room.readMembership(dealer)).toMatchObject({
      venueIds: [room.otherVenueId, annexId],
    });
  });

  it('refuses to change a role that also applies in another venue', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const dealer = await room.addStaff('dealer', { venueIds: [room.venueId, room.otherVenueId] });

    await expect(
      room.updateMember(dealer, 'supervisor', [room.venueId], manager),
    ).rejects.toMatchObject({ code: 'memberHasOtherVenues' });
  });

  it('refuses to grant another venue', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const dealer = await room.addStaff('dealer');

    await expect(
      room.updateMember(dealer, 'dealer', [room.otherVenueId], manager),
    ).rejects.toMatchObject({ code: 'venueNotAssignable' });
  });

  it('refuses to promote to manager', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const dealer = await room.addStaff('dealer');

    await expect(
      room.updateMember(dealer, 'manager', [room.venueId], manager),
    ).rejects.toMatchObject({ code: 'roleNotAssignable' });
  });

  it('refuses to demote an owner', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');

    await expect(
      room.updateMember(room.owner, 'dealer', [room.venueId], manager),
    ).rejects.toMatchObject({ code: 'roleNotAssignable' });
  });

  it('reports a member of another venue as not found', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const dealer = await room.addStaff('dealer', { venueIds: [room.otherVenueId] });

    await expect(
      room.updateMember(dealer, 'dealer', [room.venueId], manager),
    ).rejects.toMatchObject({ code: 'memberNotFound' });
  });
});

describe('ownership', () => {
  it('is shared by making a member an owner', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');

    await room.updateMember(manager, 'owner', [room.venueId]);

    expect(await room.readMembership(manager)).toMatchObject({ role: 'owner', venueIds: [] });
    expect(await room.readOrganization()).toMatchObject({ ownerUserId: room.owner.userId });
  });

  it('cannot be given up by the only owner', async () => {
    const room = await createTeamRoom();

    await expect(room.updateMember(room.owner, 'manager', [room.venueId])).rejects.toMatchObject({
      code: 'lastOwner',
    });
  });

  it('passes ownerUserId on when the first owner steps down', async () => {
    const room = await createTeamRoom();
    const secondOwner = await room.addStaff('owner');

    await room.updateMember(room.owner, 'manager', [room.venueId]);

    expect(await room.readOrganization()).toMatchObject({ ownerUserId: secondOwner.userId });
  });

  it('is handed over in one step, leaving the former owner a manager of every venue', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');

    await room.owner.executeCommand('transferOwnership', {
      organizationId: room.organizationId,
      membershipId: manager.membershipId,
    });

    expect(await room.readMembership(manager)).toMatchObject({ role: 'owner' });
    expect(await room.readOrganization()).toMatchObject({ ownerUserId: manager.userId });
    expect(await room.readMembership(room.owner)).toMatchObject({
      role: 'manager',
      venueIds: expect.arrayContaining([room.venueId, room.otherVenueId]),
    });
  });

  it('logs both role changes of a handover', async () => {
    const { owner, organizationId, addStaff, readActivity } = await createTeamRoom();
    const { membershipId } = await addStaff('manager');

    await owner.executeCommand('transferOwnership', { organizationId, membershipId });

    const roles = (await readActivity('membershipUpdated')).map(({ details }) => details.role);
    expect(roles.sort()).toEqual(['manager', 'owner']);
  });

  it('cannot be handed over to oneself', async () => {
    const { owner, organizationId } = await createTeamRoom();

    await expect(
      owner.executeCommand('transferOwnership', {
        organizationId,
        membershipId: owner.membershipId,
      }),
    ).rejects.toMatchObject({ code: 'ownershipTransferToSelf' });
  });
});
