import type { CommandInput } from '@floorcall/domain/api';
import { getMembershipId } from '@floorcall/domain/memberships/permissions';
import type { Role } from '@floorcall/domain/memberships/types';

import type { Account } from '../../../dev/backend/account';
import { readDocument } from '../../support/documents';
import { createAccount } from '../../support/room';
import { createTestRoom } from '../../support/testBackend';

/** A room with a second venue, and shorthands for the team commands. The owner acts by default. */
export async function createTeamRoom() {
  const room = await createTestRoom();
  const { backend, organizationId, venueId } = room;
  const owner = { ...room.owner, membershipId: getMembershipId(organizationId, room.owner.userId) };
  const otherVenueId = await room.createVenue();
  type Subject = { membershipId: string };

  async function createInvite(
    fields: Partial<CommandInput<'createInvite'>> & { email: string },
    actor: Account = owner,
  ) {
    const input = { organizationId, role: 'dealer' as const, venueIds: [venueId], ...fields };
    const { inviteCode, membershipId } = await actor.executeCommand('createInvite', input);
    return { inviteCode: String(inviteCode), membershipId };
  }

  return {
    ...room,
    owner,
    otherVenueId,
    createInvite,
    /** Creates an account and invites it. */
    async inviteAccount(
      fields: Partial<CommandInput<'createInvite'>> = {},
      actor: Account = owner,
    ) {
      const invitee = await createAccount(backend);
      const invite = await createInvite({ email: invitee.email, ...fields }, actor);
      const acceptInvite = (inviteCode = invite.inviteCode) =>
        invitee.executeCommand('acceptInvite', { inviteCode });
      return { ...invite, invitee, acceptInvite };
    },
    /** A dealer who is on duty at a new table. */
    async addAssignedDealer(venueIds = [venueId]) {
      const dealer = await room.addStaff('dealer', { venueIds });
      const tableId = await room.openTable();
      await dealer.executeCommand('startShift', { venueId });
      await owner.executeCommand('assignDealer', { venueId, tableId, dealerUserId: dealer.userId });
      return { ...dealer, tableId };
    },
    updateMember: (
      { membershipId }: Subject,
      role: Role,
      venueIds: string[],
      actor: Account = owner,
    ) => actor.executeCommand('updateMembership', { organizationId, membershipId, role, venueIds }),
    revokeMember: ({ membershipId }: Subject, actor: Account = owner) =>
      actor.executeCommand('revokeMembership', { organizationId, membershipId }),
    getTeam: (actor: Account = owner) => actor.executeQuery('getTeam', { organizationId }),
    readMembership: ({ membershipId }: Subject) =>
      readDocument(backend.rootRefs.memberships.doc(membershipId)),
    readOrganization: () => readDocument(backend.rootRefs.organizations.doc(organizationId)),
    readOpenShift: ({ userId }: Account) => readDocument(backend.rootRefs.openShifts.doc(userId)),
  };
}
