import { INVITE_LIFETIME_MS } from '@floorcall/domain/memberships/invites';
import { SECOND_MS } from '@floorcall/domain/time/types';

import { addMember } from '../../../dev/backend/account';
import { createAccount, createRoom } from '../../support/room';

import { createTeamRoom } from './teamRoom';

const email = 'noor@example.com';

describe('acceptInvite', () => {
  it('grants the invited role and venues', async () => {
    const room = await createTeamRoom();
    const { acceptInvite, invitee } = await room.inviteAccount({ role: 'supervisor' });

    expect(await room.readMembership(await acceptInvite())).toMatchObject({
      userId: invitee.userId,
      status: 'active',
      role: 'supervisor',
      venueIds: [room.venueId],
      invite: null,
    });
  });

  it('gives the owner of one organization only the invited role in another', async () => {
    const room = await createTeamRoom();
    const { organizationId, venueId } = room;
    const { owner: otherOwner } = await createRoom(room.backend);

    await addMember(room.owner, otherOwner, {
      organizationId,
      role: 'dealer',
      venueIds: [venueId],
    });

    await expect(otherOwner.executeCommand('startShift', { venueId })).resolves.toEqual({});
    await expect(room.getTeam(otherOwner)).rejects.toMatchObject({ code: 'noAccess' });
  });

  it('accepts a code in lowercase with other separators', async () => {
    const { acceptInvite, inviteCode } = await (await createTeamRoom()).inviteAccount();

    await expect(
      acceptInvite(inviteCode.toLowerCase().replaceAll('-', ' ')),
    ).resolves.toBeDefined();
  });

  it('refuses an unknown code', async () => {
    const { acceptInvite } = await (await createTeamRoom()).inviteAccount();

    await expect(acceptInvite('AAAA-AAAA-AAAA-AAAA')).rejects.toMatchObject({
      code: 'inviteNotFound',
    });
  });

  it('refuses a used code', async () => {
    const { acceptInvite } = await (await createTeamRoom()).inviteAccount();
    await acceptInvite();

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'inviteUsed' });
  });

  it('refuses a code after 7 days', async () => {
    const room = await createTeamRoom();
    const { acceptInvite } = await room.inviteAccount();
    room.backend.advanceTime(INVITE_LIFETIME_MS);

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'inviteExpired' });
  });

  it('refuses another address, and keeps the invite', async () => {
    const room = await createTeamRoom();
    const { acceptInvite, inviteCode } = await room.inviteAccount();
    const otherAccount = await createAccount(room.backend);

    await expect(otherAccount.executeCommand('acceptInvite', { inviteCode })).rejects.toMatchObject(
      { code: 'inviteEmailMismatch' },
    );
    await expect(acceptInvite()).resolves.toBeDefined();
  });

  it('never changes an active membership', async () => {
    const room = await createTeamRoom();
    const relayAccount = await room.backend.createAccount({
      email: 'x7k2@privaterelay.appleid.com',
      displayName: 'Noor',
    });
    const acceptInvite = ({ inviteCode }: { inviteCode: string }) =>
      relayAccount.executeCommand('acceptInvite', { inviteCode });
    await acceptInvite(await room.createInvite({ email }));
    const secondInvite = await room.createInvite({ email: 'noor.work@example.com', role: 'owner' });

    await expect(acceptInvite(secondInvite)).rejects.toMatchObject({ code: 'alreadyMember' });
  });

  it('refuses the invite of a manager who lost the venue', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const { acceptInvite } = await room.inviteAccount({}, manager);
    await room.updateMember(manager, 'manager', [room.otherVenueId]);

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'inviteUnauthorized' });
  });

  it('refuses the invite of a manager who was demoted', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const { acceptInvite } = await room.inviteAccount({}, manager);
    await room.updateMember(manager, 'supervisor', [room.venueId]);

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'inviteUnauthorized' });
  });

  it('refuses the invite of a revoked manager, even after they rejoin', async () => {
    const room = await createTeamRoom();
    const manager = await room.addStaff('manager');
    const { acceptInvite } = await room.inviteAccount({}, manager);
    room.backend.advanceTime(SECOND_MS);
    await room.revokeMember(manager);
    await addMember(room.owner, manager, {
      organizationId: room.organizationId,
      role: 'manager',
      venueIds: [room.venueId],
    });

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'inviteUnauthorized' });
  });
});
